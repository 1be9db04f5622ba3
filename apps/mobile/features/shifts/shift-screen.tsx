import { useTranslation } from "react-i18next";

import { ConfirmButton } from "@/components/confirm-button";
import { ProfileCard } from "@/components/profile-card";
import { QueryBody } from "@/components/query-body";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { GroupTitle } from "@/components/ui/section-title";
import { CardsSkeleton } from "@/components/ui/skeleton";
import { StatusPill } from "@/components/ui/status-pill";
import { Text } from "@/components/ui/text";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useRecordId } from "@/hooks/use-record-id";
import type { ShiftResponse } from "@/lib/api/types";

import { HandoverSummary } from "./handover-summary";
import { useCurrentShiftQuery, useEndShiftMutation, useStartShiftMutation } from "./queries";

function StartShiftButton() {
  const { t } = useTranslation();
  const shiftId = useRecordId();
  const startMutation = useStartShiftMutation();
  return (
    <Button
      label={t("shifts.start")}
      isBusy={startMutation.isPending}
      onPress={() => startMutation.mutate(shiftId)}
    />
  );
}

function EndShiftButton({ shiftId }: { shiftId: string }) {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      label={t("shifts.end")}
      variant="secondary"
      size="medium"
      title={t("shifts.endTitle")}
      description={t("shifts.endDescription")}
      confirmVariant="primary"
      closeLabel={t("shifts.stayOnDuty")}
      mutation={useEndShiftMutation(shiftId)}
    >
      <HandoverSummary />
    </ConfirmButton>
  );
}

function ShiftCard({ shift }: { shift: ShiftResponse | null }) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const status = shift ? "onDuty" : "offDuty";
  return (
    <Card>
      <DetailRow
        label={t("common.status")}
        value={<StatusPill label={t(`shifts.${status}`)} tone={shift ? "success" : "neutral"} />}
      />
      {shift && (
        <>
          <DetailRow
            label={t("shifts.started")}
            value={estateTime.formatDateTime(shift.createdAt)}
          />
          <DetailRow
            label={t("shifts.expires")}
            value={estateTime.formatDateTime(shift.expiresAt)}
          />
        </>
      )}
      <Text variant="secondary">{t(`shifts.${status}Hint`)}</Text>
    </Card>
  );
}

export function ShiftScreen() {
  const { t } = useTranslation();
  const guard = useCurrentUser();
  const shiftQuery = useCurrentShiftQuery();
  const currentShift = shiftQuery.data;
  return (
    <Screen
      header={<StackHeader title={t("shifts.title")} />}
      footer={
        currentShift ? (
          <EndShiftButton shiftId={currentShift.id} />
        ) : (
          currentShift === null && <StartShiftButton />
        )
      }
    >
      <QueryBody query={shiftQuery} skeleton={<CardsSkeleton heights={[96, 150, 220]} />}>
        {(shift) => (
          <>
            <ProfileCard user={guard} />
            <ShiftCard shift={shift} />
            <GroupTitle title={t("shifts.handover")} />
            <HandoverSummary />
          </>
        )}
      </QueryBody>
    </Screen>
  );
}
