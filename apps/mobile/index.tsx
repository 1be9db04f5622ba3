import "./global.css";
import "@/native/intl-polyfills";

import { installCrashHandler } from "@/native/crash-reporter";
import { nativeDeviceServices } from "@/native/device-services";
import { registerApp } from "@/providers/register-app";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL was unset at build time; expected the server's address");
}

installCrashHandler();
registerApp({ apiUrl, deviceServices: nativeDeviceServices });
