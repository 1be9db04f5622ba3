import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconBadge } from "@/components/ui/avatar";
import { Card, RowGroup } from "@/components/ui/card";
import { Illustration } from "@/components/ui/illustration";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { PhotoGallery } from "@/features/photos/photo-gallery";
import { ContactRow } from "@/features/workers/contact-row";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { MaintenanceRequestResponse, MaintenanceStatus } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";

import { CATEGORY_ILLUSTRATIONS, formatDescription, MAINTENANCE_STATUSES } from "./request-format";

/** A longer description is set as a paragraph under the category's name. */
const MAX_TITLE_LENGTH = 70;

function StatusSteps({ status }: { status: MaintenanceStatus }) {
  const { t } = useTranslation();
  const currentIndex = MAINTENANCE_STATUSES.indexOf(status);
  const label = t("maintenance.progress", {
    number: currentIndex + 1,
    total: MAINTENANCE_STATUSES.length,
    status: t(`maintenance.statuses.${status}`),
  });
  return (
    <View accessible role="img" aria-label={label} className="flex-row gap-1">
      {MAINTENANCE_STATUSES.map((step, index) => (
        <View key={step} className="flex-1 gap-1">
          <View
            className={`h-1.5 rounded-full ${index <= currentIndex ? "bg-accent" : "bg-surface-raised"}`}
          />
          <Text variant={step === status ? "pill" : "caption"} maxFontSizeMultiplier={1}>
            {t(step === "inProgress" ? "maintenance.started" : `maintenance.statuses.${step}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function RequestSummary({ request }: { request: MaintenanceRequestResponse }) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const description = formatDescription(request);
  const isParagraph = description.length > MAX_TITLE_LENGTH;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Illustration name={CATEGORY_ILLUSTRATIONS[request.category]} size={44} />
        <View className="flex-1">
          <Text variant="rowTitle">
            {isParagraph ? t(`maintenance.categories.${request.category}`) : description}
          </Text>
          <Text variant="secondary">
            {joinDetails(request.unitLabel, estateTime.formatDateTime(request.createdAt))}
          </Text>
        </View>
      </View>
      {isParagraph && <Text selectable>{description}</Text>}
      <StatusSteps status={request.status} />
      <PhotoGallery photoIds={request.photoIds} />
    </Card>
  );
}

/** The other parties of the request. */
export function RequestContacts({ request }: { request: MaintenanceRequestResponse }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  return (
    <RowGroup>
      {role !== "resident" && (
        <ContactRow
          name={request.reporterName}
          subtitle={joinDetails(t("roles.resident"), request.unitLabel)}
          phone={request.reporterPhone}
        />
      )}
      {role !== "worker" && request.workerName !== null && (
        <ContactRow
          name={request.workerName}
          subtitle={t(request.workerTrade ? `trades.${request.workerTrade}` : "roles.worker")}
          phone={request.workerPhone}
          // The server withholds the phone number of a worker who is no longer verified.
          hasVerifiedBadge={request.workerPhone !== null}
        />
      )}
      {role === "resident" && request.status === "open" && (
        <ListRow
          leading={<IconBadge icon="hourglass-top" tone="warning" />}
          title={t("maintenance.waitingForWorker")}
          subtitle={t("maintenance.waitingDescription")}
        />
      )}
    </RowGroup>
  );
}
