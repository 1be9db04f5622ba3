import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Button, ButtonRow } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { Icon } from "@/components/ui/icon";
import { ReasonSheet } from "@/components/ui/reason-sheet";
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

export function ApplicantCard({ applicant }: { applicant: ApplicantResponse }) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const unitPicker = useDisclosure();
  const rejection = useDisclosure();
  const [chosenUnit, setChosenUnit] = useState<UnitResponse | null>(null);
  const verifyMutation = useVerifyUserMutation(applicant);
  const rejectMutation = useRejectUserMutation(applicant, { onSuccess: rejection.close });
  const { name, role } = applicant;
  const assignment = useUnitAssignment(verifyMutation.mutate);
  const unit = chosenUnit ?? applicant.matchingUnit;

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
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={name} />
        <View className="flex-1">
          <Text variant="rowTitle">{name}</Text>
          <Text variant="secondary">
            {joinDetails(t(`roles.${role}`), estateTime.formatAge(applicant.createdAt))}
          </Text>
        </View>
      </View>
      <View className="gap-2">
        <ContactDetails user={applicant} />
        {applicant.trade && (
          <DetailRow label={t("fields.trade")} value={t(`trades.${applicant.trade}`)} />
        )}
        {role === "resident" && (
          <>
            <DetailRow label={t("people.requestedUnit")} value={applicant.requestedUnitLabel} />
            <Touchable
              aria-label={t("people.chooseUnitFor", { name })}
              onPress={unitPicker.open}
              containerStyle={{ marginVertical: -11 }}
              className="min-h-11 flex-row items-center gap-1.5"
            >
              <Text variant="secondary">{t("people.matchingUnit")}</Text>
              <Text
                variant="rowTitle"
                color={unit ? "foreground" : "accent-text"}
                className="flex-1 text-right"
              >
                {unit?.label ?? t("units.choose")}
              </Text>
              <Icon name="edit" size={18} color="accent-text" />
            </Touchable>
            {unit && (
              <DetailRow
                label={t("people.currentMembers")}
                value={unit.memberNames.join(", ") || t("people.nobody")}
              />
            )}
          </>
        )}
      </View>
      <ButtonRow>
        <Button
          label={t("people.reject")}
          accessibilityLabel={t("people.rejectNamed", { name })}
          variant="secondary"
          size="small"
          onPress={rejection.open}
        />
        <Button
          label={t("people.verify")}
          accessibilityLabel={t("people.verifyNamed", { name })}
          variant="success"
          size="small"
          isBusy={assignment.isPending || verifyMutation.isPending}
          onPress={verifyApplicant}
        />
      </ButtonRow>
      {assignment.vacancySheet}
      {unitPicker.isOpen && (
        <UnitPickerSheet
          onClose={unitPicker.close}
          onSelect={(selectedUnit) => {
            setChosenUnit(selectedUnit);
            unitPicker.close();
          }}
        />
      )}
      {rejection.isOpen && (
        <ReasonSheet
          title={t("people.rejectNamed", { name })}
          description={t("people.rejectDescription")}
          confirmLabel={t("people.reject")}
          isBusy={rejectMutation.isPending}
          onConfirm={rejectMutation.mutate}
          onClose={rejection.close}
        />
      )}
    </Card>
  );
}
