import { useTranslation } from "react-i18next";

import { ApprovalCard } from "@/components/approval-card";
import { NextPageStatus } from "@/components/next-page-status";
import { Illustration } from "@/components/ui/illustration";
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
  const approveMutation = useApproveStaffMutation(staff);
  const rejectMutation = useRejectStaffMutation(staff);
  return (
    <ApprovalCard
      leading={<Illustration name={OCCUPATION_ILLUSTRATIONS[staff.occupation]} size={44} />}
      name={staff.name}
      subtitle={joinDetails(
        t("householdStaff.title"),
        t(`householdStaff.occupations.${staff.occupation}`),
        estateTime.formatAge(staff.createdAt),
      )}
      approveLabel={t("householdStaff.approve")}
      isApproving={approveMutation.isPending}
      onApprove={approveMutation.mutate}
      rejectDescription={t("householdStaff.rejectDescription")}
      rejectMutation={rejectMutation}
    >
      <StaffDetails staff={staff} />
    </ApprovalCard>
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
