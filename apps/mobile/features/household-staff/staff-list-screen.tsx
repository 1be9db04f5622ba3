import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Illustration } from "@/components/ui/illustration";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import type { HouseholdStaffResponse } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";

import { useCacheStaff, useHouseholdStaffListQuery } from "./queries";
import { formatHours, formatWeekdays, OCCUPATION_ILLUSTRATIONS } from "./staff-format";
import { StaffStatusPill } from "./staff-status-pill";

function StaffRow({ staff }: { staff: HouseholdStaffResponse }) {
  const { t } = useTranslation();
  const cacheStaff = useCacheStaff();
  return (
    <ListRow
      leading={<Illustration name={OCCUPATION_ILLUSTRATIONS[staff.occupation]} />}
      title={staff.name}
      subtitle={joinDetails(
        t(`householdStaff.occupations.${staff.occupation}`),
        formatWeekdays(staff.weekdays),
      )}
      trailing={<StaffStatusPill status={staff.status} />}
      onPress={() => {
        cacheStaff(staff);
        router.push(`/household-staff/${staff.id}`);
      }}
    >
      <Text variant="secondary">{formatHours(staff)}</Text>
    </ListRow>
  );
}

export function StaffListScreen() {
  const { t } = useTranslation();
  const staffQuery = useHouseholdStaffListQuery();
  return (
    <Screen
      header={<StackHeader title={t("householdStaff.title")} />}
      footer={
        <Button
          label={t("householdStaff.formTitle")}
          icon="add"
          onPress={() => router.push("/household-staff/new")}
        />
      }
    >
      <PagedList
        query={staffQuery}
        renderItem={(staff) => <StaffRow staff={staff} />}
        emptyState={
          <EmptyState
            illustration="broom"
            title={t("householdStaff.emptyTitle")}
            description={t("householdStaff.emptyDescription")}
          />
        }
      />
    </Screen>
  );
}
