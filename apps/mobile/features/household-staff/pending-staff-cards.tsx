import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { NextPageStatus } from "@/components/next-page-status";
import { Button, ButtonRow } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Illustration } from "@/components/ui/illustration";
import { ReasonSheet } from "@/components/ui/reason-sheet";
import { Text } from "@/components/ui/text";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useEstateTime } from "@/hooks/use-estate-time";
import { flattenPages, type PagedQuery } from "@/lib/api/paging";
import type { HouseholdStaffSummary } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";

import { useApproveStaffMutation, useRejectStaffMutation } from "./queries";
import { StaffDetails } from "./staff-details";
import { OCCUPATION_ILLUSTRATIONS } from "./staff-format";

function PendingStaffCard({ staff }: { staff: HouseholdStaffSummary }) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const rejection = useDisclosure();
  const approveMutation = useApproveStaffMutation(staff);
  const rejectMutation = useRejectStaffMutation(staff, { onSuccess: rejection.close });
  const { name, occupation } = staff;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Illustration name={OCCUPATION_ILLUSTRATIONS[occupation]} size={44} />
        <View className="flex-1">
          <Text variant="rowTitle">{name}</Text>
          <Text variant="secondary">
            {joinDetails(
              t("householdStaff.title"),
              t(`householdStaff.occupations.${occupation}`),
              estateTime.formatAge(staff.createdAt),
            )}
          </Text>
        </View>
      </View>
      <View className="gap-2">
        <StaffDetails staff={staff} />
      </View>
      <ButtonRow>
        <Button
          label={t("householdStaff.reject")}
          accessibilityLabel={t("householdStaff.rejectNamed", { name })}
          variant="secondary"
          size="small"
          onPress={rejection.open}
        />
        <Button
          label={t("householdStaff.approve")}
          accessibilityLabel={t("householdStaff.approveNamed", { name })}
          variant="success"
          size="small"
          isBusy={approveMutation.isPending}
          onPress={approveMutation.mutate}
        />
      </ButtonRow>
      {rejection.isOpen && (
        <ReasonSheet
          title={t("householdStaff.rejectNamed", { name })}
          description={t("householdStaff.rejectDescription")}
          confirmLabel={t("householdStaff.reject")}
          isBusy={rejectMutation.isPending}
          onConfirm={rejectMutation.mutate}
          onClose={rejection.close}
        />
      )}
    </Card>
  );
}

/** The registrations in the manager's verification queue. `query` is `usePendingStaffQuery()`. */
export function PendingStaffCards({ query }: { query: PagedQuery<HouseholdStaffSummary> }) {
  return (
    <>
      {flattenPages(query.data).map((staff) => (
        <PendingStaffCard key={staff.id} staff={staff} />
      ))}
      {query.hasNextPage && <NextPageStatus query={query} />}
    </>
  );
}
