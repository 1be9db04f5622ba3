import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Illustration } from "@/components/ui/illustration";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useNow } from "@/hooks/use-now";
import type { EntryRequestResponse } from "@/lib/api/types";
import { formatCountdown } from "@/lib/estate-time";
import { joinDetails } from "@/lib/text-format";

import { AnswerButtons } from "./answer-buttons";
import { CountdownRing } from "./countdown-ring";
import { getPromptPath } from "./navigation";
import { COUNTDOWN_INTERVAL_MS, getRemainingMs, isPending } from "./request-state";

/** The resident's card on Home. It disappears when the request times out. */
export function PendingRequestCard({ request }: { request: EntryRequestResponse }) {
  const { t } = useTranslation();
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  if (!isPending(request, now)) return null;

  const time = formatCountdown(getRemainingMs(request, now));
  return (
    <Card className="border border-accent">
      <Touchable
        onPress={() => router.push(getPromptPath(request.id))}
        className="flex-row items-center gap-3"
      >
        <CountdownRing request={request} now={now} size="small">
          <Illustration name={request.visitorKind} size={30} />
        </CountdownRing>
        <View className="flex-1">
          <Text variant="rowTitle">{t("entryRequests.atGate", { name: request.visitorName })}</Text>
          <Text variant="secondary">
            {joinDetails(
              t(`visitorKinds.${request.visitorKind}`),
              t("entryRequests.timeLeft", { time }),
            )}
          </Text>
        </View>
      </Touchable>
      <AnswerButtons request={request} layout="card" />
    </Card>
  );
}
