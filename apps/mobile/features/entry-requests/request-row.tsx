import { useTranslation } from "react-i18next";

import { Illustration } from "@/components/ui/illustration";
import { ListRow } from "@/components/ui/list-row";
import { StatusPill } from "@/components/ui/status-pill";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { EntryRequestResponse } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";

import { OUTCOME_STYLES } from "./outcome-styles";
import { getOutcome } from "./request-state";

interface RequestRowProps {
  request: EntryRequestResponse;
  now: number;
  onPress: () => void;
}

export function RequestRow({ request, now, onPress }: RequestRowProps) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const outcome = getOutcome(request, now);
  return (
    <ListRow
      leading={<Illustration name={request.visitorKind} />}
      title={request.visitorName}
      subtitle={joinDetails(request.unitLabel, estateTime.formatRecentTime(request.createdAt))}
      trailing={
        <StatusPill
          label={t(`entryRequests.outcomes.${outcome}`)}
          tone={OUTCOME_STYLES[outcome].tone}
        />
      }
      onPress={onPress}
    />
  );
}
