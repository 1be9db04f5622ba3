import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ConfirmButton } from "@/components/confirm-button";
import { Button, ButtonRow } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { EntryRequestResponse } from "@/lib/api/types";
import { formatCountdown } from "@/lib/estate-time";
import { joinDetails } from "@/lib/text-format";

import { CountdownRing } from "./countdown-ring";
import { useCancelRequestMutation } from "./queries";
import { getRemainingMs, isCallable } from "./request-state";

interface WaitingCardProps {
  request: EntryRequestResponse;
  now: number;
  onOpen: () => void;
}

/** The guard's card for a pending request. */
export function WaitingCard({ request, now, onOpen }: WaitingCardProps) {
  const { t } = useTranslation();
  const cancelMutation = useCancelRequestMutation(request.id);
  const { visitorName, unitLabel } = request;
  return (
    <Card>
      <Touchable onPress={onOpen} className="flex-row items-center gap-3">
        <CountdownRing request={request} now={now} size="small">
          <Text variant="rowTitle" role="timer" maxFontSizeMultiplier={1.2}>
            {formatCountdown(getRemainingMs(request, now))}
          </Text>
        </CountdownRing>
        <View className="flex-1">
          <Text variant="rowTitle">{visitorName}</Text>
          <Text variant="secondary">
            {joinDetails(t(`visitorKinds.${request.visitorKind}`), unitLabel, request.plate)}
          </Text>
        </View>
      </Touchable>
      <ButtonRow>
        <ConfirmButton
          label={t("entryRequests.cancel")}
          accessibilityLabel={t("entryRequests.cancelNamed", { name: visitorName })}
          variant="secondary"
          title={t("entryRequests.cancelTitle")}
          description={t("entryRequests.cancelDescription", { name: visitorName, unit: unitLabel })}
          confirmLabel={t("entryRequests.cancelConfirm")}
          closeLabel={t("entryRequests.keepWaiting")}
          mutation={cancelMutation}
        />
        {isCallable(request, now) && (
          <Button
            label={t("entryRequests.call", { name: unitLabel })}
            icon="call"
            size="small"
            onPress={onOpen}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
