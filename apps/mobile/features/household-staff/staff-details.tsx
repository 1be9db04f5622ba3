import { useTranslation } from "react-i18next";

import { DetailRow } from "@/components/ui/detail-row";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { HouseholdStaffSummary } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";

import { formatHours, formatWeekdays } from "./staff-format";

export function StaffDetails({ staff }: { staff: HouseholdStaffSummary }) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  return (
    <>
      <DetailRow
        label={t("householdStaff.employer")}
        value={joinDetails(staff.hostName, staff.unitLabel)}
      />
      <DetailRow label={t("householdStaff.days")} value={formatWeekdays(staff.weekdays)} />
      <DetailRow label={t("householdStaff.hours")} value={formatHours(staff)} />
      <DetailRow label={t("householdStaff.endDate")} value={estateTime.formatDate(staff.endDate)} />
    </>
  );
}
