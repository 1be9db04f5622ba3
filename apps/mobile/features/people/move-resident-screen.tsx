import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { FormLoader } from "@/components/form-loader";
import { FormScreen } from "@/components/form-screen";
import { ProfileCard } from "@/components/profile-card";
import { LastMemberWarning } from "@/features/units/household-debt";
import { UnitPickerField } from "@/features/units/unit-picker-field";
import { useUnitAssignment } from "@/features/units/use-unit-assignment";
import type { UnitResponse, UserResponse } from "@/lib/api/types";
import { closeScreen } from "@/lib/navigation";

import { useMoveResidentMutation, useUserQuery } from "./queries";

function MoveResidentForm({ resident }: { resident: UserResponse }) {
  const { t } = useTranslation();
  const [unit, setUnit] = useState<UnitResponse | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const moveMutation = useMoveResidentMutation(resident, { onSuccess: closeScreen });
  const assignment = useUnitAssignment(moveMutation.mutate);
  const isValid = unit !== null && unit.id !== resident.unitId;

  return (
    <FormScreen
      title={t("people.move")}
      submitLabel={t("people.submitMove")}
      onSubmit={() => (isValid ? assignment.assignUnit(unit.id) : setIsSubmitted(true))}
      isDirty={false}
      mutation={{ ...moveMutation, isPending: assignment.isPending || moveMutation.isPending }}
    >
      <ProfileCard user={resident} />
      <UnitPickerField
        label={t("people.newUnit")}
        hint={t("people.moveDescription")}
        error={isSubmitted && !isValid ? t("people.otherUnitRequired") : undefined}
        unitLabel={unit?.label ?? ""}
        onSelect={setUnit}
      />
      {resident.unitId !== null && <LastMemberWarning unitId={resident.unitId} />}
      {assignment.vacancySheet}
    </FormScreen>
  );
}

export function MoveResidentScreen() {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return (
    <FormLoader title={t("people.move")} query={useUserQuery(userId)}>
      {(resident) => <MoveResidentForm resident={resident} />}
    </FormLoader>
  );
}
