import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import type { PollResponse, TurnoutResponse } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";

export function PollResults({ poll, turnout }: { poll: PollResponse; turnout: TurnoutResponse }) {
  const { t } = useTranslation();
  const { voterCount, eligibleCount } = turnout;
  const highestCount = Math.max(...poll.options.map((option) => option.voteCount ?? 0));

  return (
    <>
      {poll.options.map((option) => {
        const voteCount = option.voteCount ?? 0;
        const fraction = voterCount === 0 ? 0 : voteCount / voterCount;
        return (
          <View key={option.id} className="gap-1">
            <View className="flex-row items-center gap-2">
              <Text variant="emphasis" className="shrink">
                {option.label}
              </Text>
              {option.isSelected && <Icon name="check-circle" size={18} color="accent-text" />}
              <Text variant="rowTitle" className="ml-auto">
                {t("polls.percentage", { value: Math.round(fraction * 100) })}
              </Text>
            </View>
            <ProgressBar
              label={option.label}
              fraction={fraction}
              color={voteCount === highestCount ? "accent" : "border-strong"}
            />
            <Text variant="caption">
              {joinDetails(
                t("polls.voteCount", { count: voteCount }),
                option.isSelected && t(`polls.ownChoice.${poll.voterType}`),
              )}
            </Text>
          </View>
        );
      })}
      <View className="flex-row items-center gap-2 border-t border-border pt-3">
        <Icon name="how-to-vote" size={20} color="foreground-muted" />
        <Text variant="label" className="flex-1">
          {t(`polls.turnout.${poll.voterType}`, { voterCount, count: eligibleCount })}
        </Text>
      </View>
    </>
  );
}
