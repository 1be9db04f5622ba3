import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { Text } from "@/components/ui/text";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { EntryRequestResponse } from "@/lib/api/types";

export function RequestDetails({ request }: { request: EntryRequestResponse }) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  return (
    <Card>
      {request.note ? (
        <View className="rounded-input bg-surface-raised p-3">
          <Text variant="emphasis">{t("entryRequests.quotedNote", { note: request.note })}</Text>
        </View>
      ) : null}
      <DetailRow
        label={t("entryRequests.visit")}
        value={t(`visitorKinds.${request.visitorKind}`)}
      />
      {request.plate ? <DetailRow label={t("fields.vehicle")} value={request.plate} /> : null}
      <DetailRow label={t("entryRequests.guard")} value={request.guardName} />
      {request.status !== "pending" && (
        <DetailRow
          label={t("entryRequests.askedAt")}
          value={estateTime.formatDateTime(request.createdAt)}
        />
      )}
    </Card>
  );
}
