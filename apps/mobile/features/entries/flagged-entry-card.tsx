import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { Illustration } from "@/components/ui/illustration";
import { ListRow } from "@/components/ui/list-row";
import { StatusPill } from "@/components/ui/status-pill";
import { Text } from "@/components/ui/text";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { EntryResponse, FlagReason } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";

import { getOtherUploaderName } from "./entry-uploader";
import { useReviewEntryMutation } from "./queries";

function getConflictLabelKey(flagReason: FlagReason) {
  if (flagReason === "cancelled") return "invites.statuses.cancelled";
  return flagReason === "clockChanged" ? "flaggedEntries.correctedTime" : "flaggedEntries.otherUse";
}

export function FlaggedEntryCard({ entry }: { entry: EntryResponse }) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const reviewMutation = useReviewEntryMutation();
  const { flagReason, conflictAt, conflictGuardName, reviewedAt } = entry;
  const uploaderName = getOtherUploaderName(entry);
  if (flagReason === null) return null;

  return (
    <Card>
      {/* The margins cancel the row's padding, which the card already has. */}
      <View className="-mx-4 -my-3.5">
        <ListRow
          leading={<Illustration name={entry.visitorKind} />}
          title={entry.visitorName}
          subtitle={joinDetails(entry.unitLabel, entry.plate)}
          trailing={
            <StatusPill
              label={t(`flaggedEntries.reasons.${flagReason}`)}
              tone={reviewedAt ? "neutral" : "danger"}
            />
          }
        />
      </View>
      <Text>{t(`flaggedEntries.explanations.${flagReason}`, { reason: entry.reason })}</Text>
      <View className="gap-2">
        <DetailRow
          label={t("flaggedEntries.admitted")}
          value={estateTime.formatDateTime(entry.inAt)}
        />
        <DetailRow label={t("roles.guard")} value={entry.guardName} />
        {uploaderName !== null && (
          <DetailRow label={t("flaggedEntries.uploader")} value={uploaderName} />
        )}
        {conflictAt !== null && (
          <DetailRow
            label={t(getConflictLabelKey(flagReason))}
            value={estateTime.formatDateTime(conflictAt)}
          />
        )}
        {conflictGuardName !== null && (
          <DetailRow label={t("flaggedEntries.otherGuard")} value={conflictGuardName} />
        )}
        {reviewedAt !== null && (
          <DetailRow
            label={t("flaggedEntries.sections.reviewed")}
            value={estateTime.formatDateTime(reviewedAt)}
          />
        )}
      </View>
      {reviewedAt === null && (
        <Button
          label={t("flaggedEntries.review")}
          accessibilityLabel={t("flaggedEntries.reviewNamed", { name: entry.visitorName })}
          icon="done"
          variant="secondary"
          size="small"
          isBusy={reviewMutation.isPending}
          onPress={() => reviewMutation.mutate(entry.id)}
        />
      )}
    </Card>
  );
}
