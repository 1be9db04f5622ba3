import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Illustration } from "@/components/ui/illustration";
import { StatusPill } from "@/components/ui/status-pill";
import { Text } from "@/components/ui/text";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useNow } from "@/hooks/use-now";

export function ClosingTime({ closesAt, isClosed }: { closesAt: string; isClosed: boolean }) {
  const { t } = useTranslation();
  const time = useEstateTime().formatDateTime(closesAt);
  return (
    <Text variant="secondary">
      {t(isClosed ? "polls.closedTime" : "polls.closingTime", { time })}
    </Text>
  );
}

function VotePill({ isClosed, hasVoted }: { isClosed: boolean; hasVoted: boolean }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  if (isClosed || role === "manager")
    return <StatusPill label={t("polls.seeResults")} tone="info" />;
  if (hasVoted) return <StatusPill label={t("polls.voted")} tone="success" />;
  return <StatusPill label={t("polls.voteNow")} tone="accent" />;
}

/** Marks a topic in the forum's list as a poll. */
export function PollSummary({ closesAt, hasVoted }: { closesAt: string; hasVoted: boolean }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isClosed = useNow() >= Date.parse(closesAt);
  return (
    <View
      className={`mt-2 gap-x-3 gap-y-1 rounded-input bg-background p-3 ${isLargeText ? "items-start" : "flex-row items-center"}`}
    >
      {!isLargeText && <Illustration name="ballot" size={36} />}
      <View className={isLargeText ? "self-stretch" : "flex-1"}>
        <Text variant="label" color="foreground">
          {t("forum.kinds.poll")}
        </Text>
        <ClosingTime closesAt={closesAt} isClosed={isClosed} />
      </View>
      <VotePill isClosed={isClosed} hasVoted={hasVoted} />
    </View>
  );
}
