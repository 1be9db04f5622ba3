import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { Illustration } from "@/components/ui/illustration";
import { ListRow } from "@/components/ui/list-row";
import { StatusPill } from "@/components/ui/status-pill";
import { Text } from "@/components/ui/text";
import { openInviteFormFor } from "@/features/invites/invite-form";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { EntryResponse } from "@/lib/api/types";
import { getFirstName, joinDetails } from "@/lib/text-format";

import { getOtherUploaderName } from "./entry-uploader";
import { getPresence } from "./presence";

function InviteAgainButton({
  entry: { visitorKind, visitorName, plate },
}: {
  entry: EntryResponse;
}) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="person-add-alt"
      variant="plain"
      label={t("invites.inviteAgainNamed", { name: visitorName })}
      onPress={() =>
        openInviteFormFor({ visitorKind, guestName: visitorName, guestPhone: null, plate })
      }
    />
  );
}

export function EntryRow({ entry }: { entry: EntryResponse }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const estateTime = useEstateTime();
  const start = estateTime.formatTime(entry.inAt);
  const timeText = entry.outAt
    ? t("time.range", { start, end: estateTime.formatWindowEnd(entry.inAt, entry.outAt) })
    : t("entries.inAt", { time: start });
  const presence = getPresence(entry, estateTime.getNow().getTime());
  const isInside = presence === "inside" || presence === "overstaying";
  const uploaderName = getOtherUploaderName(entry);
  const detailText = joinDetails(
    entry.reason,
    uploaderName !== null && t("entries.uploader", { name: getFirstName(uploaderName) }),
    presence === "exitNotRecorded" && t("entries.exitNotRecorded"),
  );

  return (
    <ListRow
      leading={<Illustration name={entry.visitorKind} />}
      title={entry.visitorName}
      subtitle={joinDetails(role === "manager" && entry.unitLabel, timeText, entry.plate)}
      trailing={
        isInside ? (
          <StatusPill label={t("entries.inside")} tone="success" />
        ) : (
          role === "resident" && <InviteAgainButton entry={entry} />
        )
      }
    >
      <Text variant="secondary">
        {joinDetails(
          t(`entries.methods.${entry.method}`),
          t("entries.guard", { name: getFirstName(entry.guardName) }),
        )}
      </Text>
      {detailText !== "" && <Text variant="secondary">{detailText}</Text>}
    </ListRow>
  );
}
