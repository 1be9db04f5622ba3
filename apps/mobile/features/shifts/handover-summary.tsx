import { useTranslation } from "react-i18next";

import { IconBadge } from "@/components/ui/avatar";
import { Banner } from "@/components/ui/banner";
import { RowGroup } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { RowsSkeleton } from "@/components/ui/skeleton";
import { useUnsyncedCount } from "@/features/gate-offline/local-queries";

import { useHandoverQuery } from "./queries";

/** The unsynced count is local, so it is shown also when the server's counts are unavailable. */
export function HandoverSummary() {
  const { t } = useTranslation();
  const { data: handover, isLoading } = useHandoverQuery();
  const unsyncedCount = useUnsyncedCount();

  if (isLoading) return <RowsSkeleton rowCount={3} />;
  return (
    <>
      {!handover && (
        <Banner tone="warning" icon="cloud-off" message={t("shifts.handoverUnavailable")} />
      )}
      <RowGroup>
        {handover && handover.alertCount > 0 && (
          <ListRow
            leading={<IconBadge icon="sos" tone="danger" />}
            title={t("shifts.alertCount", { count: handover.alertCount })}
          />
        )}
        {handover && (
          <ListRow
            leading={<IconBadge icon="groups" />}
            title={t("shifts.visitorCount", { count: handover.visitorCount })}
          />
        )}
        {handover && (
          <ListRow
            leading={<IconBadge icon="inventory-2" />}
            title={t("shifts.parcelCount", { count: handover.parcelCount })}
          />
        )}
        {unsyncedCount > 0 ? (
          <ListRow
            leading={<IconBadge icon="cloud-upload" tone="warning" />}
            title={t("shifts.unsyncedCount", { count: unsyncedCount })}
            subtitle={t("shifts.unsyncedHint")}
          />
        ) : (
          <ListRow
            leading={<IconBadge icon="cloud-done" tone="success" />}
            title={t("shifts.allSynced")}
          />
        )}
      </RowGroup>
    </>
  );
}
