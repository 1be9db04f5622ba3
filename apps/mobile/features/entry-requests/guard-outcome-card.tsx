import { useTranslation } from "react-i18next";

import { useEstateTime } from "@/hooks/use-estate-time";
import type { EntryRequestResponse } from "@/lib/api/types";
import { getFirstName, joinDetails } from "@/lib/text-format";

import { OutcomeCard, type OutcomeCardProps } from "./outcome-card";
import { getOutcome, getResolutionTime } from "./request-state";

interface GuardOutcomeCardProps extends Omit<OutcomeCardProps, "outcome" | "description"> {
  request: EntryRequestResponse;
  now: number;
}

/** Names the visitor and the unit, because a guard can be waiting for several answers. */
export function GuardOutcomeCard({ request, now, ...cardProps }: GuardOutcomeCardProps) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const attribution =
    request.answeredByName &&
    t("entryRequests.answeredBy", {
      name: getFirstName(request.answeredByName),
      age: estateTime.formatAge(getResolutionTime(request)).toLowerCase(),
    });
  return (
    <OutcomeCard
      outcome={getOutcome(request, now)}
      description={joinDetails(request.visitorName, request.unitLabel, attribution)}
      {...cardProps}
    />
  );
}
