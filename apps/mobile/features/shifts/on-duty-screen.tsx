import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { EstateCallButtons } from "@/components/estate-call-buttons";
import { PagedList } from "@/components/paged-list";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { Avatar } from "@/components/ui/avatar";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { ShiftResponse } from "@/lib/api/types";

import { useActiveShiftsQuery } from "./queries";

function GuardRow({ shift }: { shift: ShiftResponse }) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const canMessage = useCurrentUser().role !== "guard";
  return (
    <ListRow
      leading={<Avatar name={shift.guardName} tone="success" />}
      title={shift.guardName}
      subtitle={t("shifts.onDutySince", { time: estateTime.formatTime(shift.createdAt) })}
      trailing={
        canMessage && (
          <IconButton
            icon="chat-bubble-outline"
            variant="accent"
            label={t("shifts.messageGuard", { name: shift.guardName })}
            onPress={() => router.push(`/conversations/with/${shift.guardId}`)}
          />
        )
      }
    />
  );
}

export function OnDutyScreen() {
  const { t } = useTranslation();
  const shiftsQuery = useActiveShiftsQuery();
  return (
    <Screen header={<StackHeader title={t("shifts.onDutyTitle")} />} footer={<EstateCallButtons />}>
      <PagedList
        query={shiftsQuery}
        renderItem={(shift) => <GuardRow shift={shift} />}
        emptyState={
          <EmptyState
            illustration="shield"
            title={t("shifts.nobodyTitle")}
            description={t("shifts.nobodyDescription")}
          />
        }
      />
    </Screen>
  );
}
