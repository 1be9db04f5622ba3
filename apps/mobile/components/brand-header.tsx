import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import logo from "@/assets/images/logo.png";

import { Text } from "./ui/text";

export function BrandHeader() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 px-5 py-4">
      <View aria-hidden>
        <Image source={logo} style={{ width: 40, height: 40 }} />
      </View>
      <Text variant="heading">{t("common.appName")}</Text>
    </View>
  );
}
