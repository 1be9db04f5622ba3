import { useTranslation } from "react-i18next";

import { ProfileCard } from "@/components/profile-card";
import { QueryBody } from "@/components/query-body";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { DetailRow } from "@/components/ui/detail-row";
import { GroupTitle } from "@/components/ui/section-title";
import { CardsSkeleton } from "@/components/ui/skeleton";
import { StatusPill } from "@/components/ui/status-pill";
import { Text } from "@/components/ui/text";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useDisclosure } from "@/hooks/use-disclosure";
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
  const confirmation = useDisclosure();
  const endMutation = useEndShiftMutation();
  return (
    <>
      <Button label={t("shifts.end")} variant="secondary" onPress={confirmation.open} />
      {confirmation.isOpen && (
        <ConfirmSheet
          title={t("shifts.endTitle")}
          description={t("shifts.endDescription")}
          confirmLabel={t("shifts.end")}
          confirmVariant="primary"
          closeLabel={t("shifts.stayOnDuty")}
          isBusy={endMutation.isPending}
          onConfirm={() => endMutation.mutate(shiftId)}
          onClose={confirmation.close}
        >
          <HandoverSummary />
        </ConfirmSheet>
      )}
    </>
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
