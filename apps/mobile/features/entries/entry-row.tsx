import { useTranslation } from "react-i18next";

import { Illustration } from "@/components/ui/illustration";
import { ListRow } from "@/components/ui/list-row";
import { StatusPill } from "@/components/ui/status-pill";
import { Text } from "@/components/ui/text";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { EntryResponse } from "@/lib/api/types";
import { getFirstName, joinDetails } from "@/lib/text-format";

export function EntryRow({ entry }: { entry: EntryResponse }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const estateTime = useEstateTime();
  const start = estateTime.formatTime(entry.inAt);
  const timeText = entry.outAt
    ? t("time.range", { start, end: estateTime.formatWindowEnd(entry.inAt, entry.outAt) })
    : t("entries.inAt", { time: start });
  const detailText = joinDetails(role === "manager" && entry.unitLabel, entry.plate);

  return (
    <ListRow
      leading={<Illustration name={entry.visitorKind} />}
      title={entry.visitorName}
      subtitle={joinDetails(
        timeText,
        t(`entries.methods.${entry.method}`),
        t("entries.guard", { name: getFirstName(entry.guardName) }),
      )}
      trailing={entry.outAt === null && <StatusPill label={t("entries.inside")} tone="success" />}
    >
      {detailText !== "" && <Text variant="secondary">{detailText}</Text>}
    </ListRow>
  );
}
