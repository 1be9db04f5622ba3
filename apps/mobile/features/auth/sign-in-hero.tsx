import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Defs, RadialGradient, Rect, Stop, Svg } from "react-native-svg";

import { Illustration } from "@/components/ui/illustration";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useThemeColors } from "@/hooks/use-theme";

const HEIGHT_FRACTION = 0.3;
// The rest of the screen needs this height to show the field without scrolling.
const RESERVED_HEIGHT = 530;

function HeroPicture() {
  const colors = useThemeColors();
  const windowHeight = useWindowDimensions().height;
  const availableHeight = Math.max(0, windowHeight - RESERVED_HEIGHT);
  const height = Math.min(windowHeight * HEIGHT_FRACTION, availableHeight);
  return (
    <View aria-hidden className="items-center justify-center" style={{ height }}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="glow">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.32} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#glow)" />
      </Svg>
      <Illustration name="estate" size={height * 0.7} />
    </View>
  );
}

export function SignInHero() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isKeyboardVisible) return null;

  return (
    <View className="gap-3 pb-5">
      {!isLargeText && <HeroPicture />}
      <Text variant="display" role="heading">
        {t("signIn.headline")}
      </Text>
      <Text>{t("signIn.tagline")}</Text>
    </View>
  );
}
