import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useThemeColors } from "@/hooks/use-theme";
import { TONE_COLORS } from "@/lib/theme";

import { OUTCOME_STYLES } from "./outcome-styles";
import type { Outcome } from "./request-state";

const CONTENT_CLASSES = "flex-row items-center gap-3 px-4 py-3.5";

export interface OutcomeCardProps {
  outcome: Outcome;
  description: string;
  footnote?: string;
  onPress?: () => void;
  onDismiss?: () => void;
}

export function OutcomeCard({
  outcome,
  description,
  footnote,
  onPress,
  onDismiss,
}: OutcomeCardProps) {
  const { t } = useTranslation();
  const { tone, icon, fillColor } = OUTCOME_STYLES[outcome];
  const backgroundColor = useThemeColors()[fillColor ?? TONE_COLORS[tone].background];
  const color = fillColor ? "fill-foreground" : TONE_COLORS[tone].foreground;
  const content = (
    <>
      <Icon name={icon} size={44} color={color} />
      <View className="flex-1">
        <Text variant="heading" color={color} className="pr-7">
          {t(`entryRequests.outcomes.${outcome}`)}
        </Text>
        <Text variant="label" color={color}>
          {description}
        </Text>
        {footnote ? (
          <Text variant="label" color={color} className="underline">
            {footnote}
          </Text>
        ) : null}
      </View>
    </>
  );
  return (
    <View role="alert" className="rounded-card" style={{ backgroundColor }}>
      {onPress ? (
        <Touchable onPress={onPress} className={CONTENT_CLASSES}>
          {content}
        </Touchable>
      ) : (
        <View className={CONTENT_CLASSES}>{content}</View>
      )}
      {onDismiss && (
        <Touchable
          aria-label={t("entryRequests.dismiss")}
          onPress={onDismiss}
          containerStyle={{ position: "absolute", top: 0, right: 0 }}
          className="h-12 w-12 items-center justify-center"
        >
          <Icon name="close" color={color} />
        </Touchable>
      )}
    </View>
  );
}
