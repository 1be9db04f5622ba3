import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CopyableCode } from "@/components/copyable-code";
import { Ticket } from "@/components/ticket";
import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { Illustration } from "@/components/ui/illustration";
import { Text } from "@/components/ui/text";
import { PhotoGallery } from "@/features/photos/photo-gallery";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { ParcelResponse } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";

import { ParcelStatusPill } from "./parcel-status-pill";

function ParcelDetails({ parcel }: { parcel: ParcelResponse }) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const { status, createdAt, releasedAt, closingReason } = parcel;
  return (
    <>
      <DetailRow label={t("common.status")} value={<ParcelStatusPill status={status} />} />
      <DetailRow label={t("parcels.arrived")} value={estateTime.formatDateTime(createdAt)} />
      <DetailRow label={t("parcels.receivedBy")} value={parcel.guardName} />
      {status !== "held" && releasedAt !== null && (
        <>
          <DetailRow
            label={t(`parcels.statuses.${status}`)}
            value={estateTime.formatDateTime(releasedAt)}
          />
          <DetailRow label={t(`parcels.releasedBy.${status}`)} value={parcel.releaserName} />
        </>
      )}
      {closingReason !== null && <DetailRow label={t("common.reason")} value={closingReason} />}
      <PhotoGallery photoIds={parcel.photoIds} />
    </>
  );
}

function CollectionCode({ code }: { code: string }) {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-1 py-3">
      <Text variant="overline">{t("parcels.collectionCode")}</Text>
      <CopyableCode code={code} copyLabel={t("parcels.copyCode")} />
      <Text className="text-center">{t("parcels.codeHint")}</Text>
    </View>
  );
}

export function ParcelTicket({ parcel }: { parcel: ParcelResponse }) {
  const { t } = useTranslation();
  return (
    <Ticket
      caption={joinDetails(t("parcels.parcel"), parcel.unitLabel)}
      title={parcel.description ?? t("parcels.parcel")}
      illustration="delivery"
      details={<ParcelDetails parcel={parcel} />}
    >
      {parcel.code === null ? (
        <Text className="pb-3 text-center">{t("parcels.codeEnded")}</Text>
      ) : (
        <CollectionCode code={parcel.code} />
      )}
    </Ticket>
  );
}

export function StaffParcelCard({ parcel }: { parcel: ParcelResponse }) {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="title">{parcel.unitLabel}</Text>
          {parcel.description !== null && <Text>{parcel.description}</Text>}
        </View>
        <Illustration name="delivery" size={56} />
      </View>
      <ParcelDetails parcel={parcel} />
    </Card>
  );
}
