import "@expo/metro-runtime";
import "./global.css";

import { Platform } from "react-native";

import type { AppConfiguration } from "@/providers/app-root";
import { registerApp } from "@/providers/register-app";

/* eslint-disable @typescript-eslint/no-require-imports -- each module loads only on its platform */
const { configuration } = (Platform.OS === "web" ? require("./browser") : require("./phone")) as {
  configuration: AppConfiguration;
};

registerApp(configuration);
