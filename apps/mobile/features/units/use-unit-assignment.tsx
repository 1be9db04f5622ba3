import { type ReactNode, useState } from "react";

import type { UnitAssignment, UnitDetailResponse } from "@/lib/api/types";

import { useUnitLookupMutation } from "./queries";
import { VacancyChargesSheet } from "./vacancy-charges-sheet";

interface UnitAssignmentFlow {
  assignUnit: (unitId: string) => void;
  isPending: boolean;
  /** The caller renders it. */
  vacancySheet: ReactNode;
}

/** Calls `onAssign` for a unit, after asking who owes any charges from the unit's vacancy. */
export function useUnitAssignment(
  onAssign: (assignment: UnitAssignment) => void,
): UnitAssignmentFlow {
  const [vacantUnit, setVacantUnit] = useState<UnitDetailResponse | null>(null);
  const lookupMutation = useUnitLookupMutation({
    onSuccess: (unit) =>
      unit.vacancyCharges.length > 0 ? setVacantUnit(unit) : onAssign({ unitId: unit.id }),
  });
  return {
    assignUnit: lookupMutation.mutate,
    isPending: lookupMutation.isPending,
    vacancySheet: vacantUnit && (
      <VacancyChargesSheet
        unit={vacantUnit}
        onClose={() => setVacantUnit(null)}
        onSelect={(inheritsVacancyCharges) => {
          setVacantUnit(null);
          onAssign({ unitId: vacantUnit.id, inheritsVacancyCharges });
        }}
      />
    ),
  };
}
