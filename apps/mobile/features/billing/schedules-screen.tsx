import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useMoney } from "@/hooks/use-money";
import { flattenPages } from "@/lib/api/paging";
import type { ChargeScheduleResponse } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";

import { useCancelScheduleMutation, useSchedulesQuery } from "./queries";

function CancelScheduleButton({ schedule }: { schedule: ChargeScheduleResponse }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const cancelMutation = useCancelScheduleMutation(schedule.id);
  return (
    <>
      <Button
        label={t("billing.stop")}
        accessibilityLabel={t("billing.stopSchedule", { title: schedule.title })}
        variant="secondary"
        size="small"
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ConfirmSheet
          title={t("billing.stopTitle")}
          description={t("billing.stopDescription", { title: schedule.title })}
          confirmLabel={t("billing.stop")}
          isBusy={cancelMutation.isPending}
          onConfirm={cancelMutation.mutate}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

function ScheduleRow({ schedule }: { schedule: ChargeScheduleResponse }) {
  const { t } = useTranslation();
  const amount = useMoney().formatAmount(schedule.amountMinor);
  const date = useEstateTime().formatDate(schedule.nextDueDate);
  return (
    <ListRow
      title={schedule.title}
      subtitle={joinDetails(amount, schedule.unitLabel ?? t("billing.scopes.allUnits"))}
      trailing={<CancelScheduleButton schedule={schedule} />}
    >
      <Text variant="secondary">
        {joinDetails(
          t(`billing.recurrences.${schedule.recurrence}`),
          t("billing.nextDue", { date }),
        )}
      </Text>
    </ListRow>
  );
}

function openScheduleForm(): void {
  router.push("/charge-batches/new?recurrence=monthly");
}

export function SchedulesScreen() {
  const { t } = useTranslation();
  const schedulesQuery = useSchedulesQuery();
  const hasSchedules = flattenPages(schedulesQuery.data).length > 0;
  return (
    <Screen
      header={<StackHeader title={t("billing.menu.schedules")} />}
      footer={
        hasSchedules && (
          <Button label={t("billing.addSchedule")} icon="add" onPress={openScheduleForm} />
        )
      }
    >
      <PagedList
        query={schedulesQuery}
        renderItem={(schedule) => <ScheduleRow key={schedule.id} schedule={schedule} />}
        emptyState={
          <EmptyState
            illustration="calendar"
            title={t("billing.noSchedulesTitle")}
            description={t("billing.noSchedulesDescription")}
            actionLabel={t("billing.addSchedule")}
            onAction={openScheduleForm}
          />
        }
      />
    </Screen>
  );
}
