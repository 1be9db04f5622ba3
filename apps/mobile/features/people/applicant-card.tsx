import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ApprovalCard } from "@/components/approval-card";
import { Avatar } from "@/components/ui/avatar";
import { DetailRow } from "@/components/ui/detail-row";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { UnitPickerSheet } from "@/features/units/unit-picker-sheet";
import { useUnitAssignment } from "@/features/units/use-unit-assignment";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { ApplicantResponse, UnitResponse } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";

import { ContactDetails } from "./contact-details";
import { useRejectUserMutation, useVerifyUserMutation } from "./queries";

interface UnitDetailsProps {
  applicant: ApplicantResponse;
  unit: UnitResponse | null;
  onEdit: () => void;
}

function UnitDetails({ applicant: { name, requestedUnitLabel }, unit, onEdit }: UnitDetailsProps) {
  const { t } = useTranslation();
  return (
    <>
      <DetailRow label={t("people.requestedUnit")} value={requestedUnitLabel} />
      <DetailRow
        label={t("people.matchingUnit")}
        value={
          <Touchable
            aria-label={t("people.chooseUnitFor", { name })}
            onPress={onEdit}
            // The margin cancels the padding, so the 44-point target does not add row height.
            containerStyle={{ marginVertical: -11, maxWidth: "100%" }}
            className="min-w-11 flex-row items-center gap-1.5 py-[11px]"
          >
            <Text variant="rowTitle" color={unit ? "foreground" : "accent-text"} className="shrink">
              {unit?.label ?? t("units.choose")}
            </Text>
            <Icon name="edit" size={18} color="accent-text" />
          </Touchable>
        }
      />
      {unit && (
        <DetailRow
          label={t("people.currentMembers")}
          value={unit.memberNames.join(", ") || t("people.nobody")}
        />
      )}
    </>
  );
}

export function ApplicantCard({ applicant }: { applicant: ApplicantResponse }) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const unitPicker = useDisclosure();
  const [selectedUnit, setSelectedUnit] = useState<UnitResponse | null>(null);
  const verifyMutation = useVerifyUserMutation(applicant);
  const rejectMutation = useRejectUserMutation(applicant);
  const assignment = useUnitAssignment(verifyMutation.mutate);
  const { name, role, trade } = applicant;
  const unit = selectedUnit ?? applicant.matchingUnit;

  function verifyApplicant(): void {
    if (role !== "resident") {
      verifyMutation.mutate({});
    } else if (unit) {
      assignment.assignUnit(unit.id);
    } else {
      unitPicker.open();
    }
  }

  return (
    <ApprovalCard
      leading={<Avatar name={name} />}
      name={name}
      subtitle={joinDetails(t(`roles.${role}`), estateTime.formatAge(applicant.createdAt))}
      approveLabel={t("people.verify")}
      isApproving={assignment.isPending || verifyMutation.isPending}
      onApprove={verifyApplicant}
      rejectDescription={t("people.rejectDescription")}
      rejectMutation={rejectMutation}
    >
      <ContactDetails user={applicant} />
      {trade && <DetailRow label={t("fields.trade")} value={t(`trades.${trade}`)} />}
      {role === "resident" && (
        <UnitDetails applicant={applicant} unit={unit} onEdit={unitPicker.open} />
      )}
      {assignment.vacancySheet}
      {unitPicker.isOpen && (
        <UnitPickerSheet onSelect={setSelectedUnit} onClose={unitPicker.close} />
      )}
    </ApprovalCard>
  );
}
