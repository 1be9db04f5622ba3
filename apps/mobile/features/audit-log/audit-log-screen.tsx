import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { FilterChips } from "@/components/ui/chip-group";
import { EmptyState } from "@/components/ui/empty-state";
import { useEstateTime } from "@/hooks/use-estate-time";

import { AuditEventRow } from "./audit-event-row";
import { useAuditEventsQuery } from "./queries";

const FILTERS = ["all", "people", "security", "billing", "moderation"] as const;

export function AuditLogScreen() {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>("all");
  const eventsQuery = useAuditEventsQuery(filter === "all" ? undefined : filter);
  return (
    <Screen
      header={<StackHeader title={t("auditLog.title")} />}
      toolbar={
        <FilterChips
          label={t("auditLog.filter")}
          options={FILTERS.map((value) => ({ value, label: t(`auditLog.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <PagedList
        query={eventsQuery}
        getSectionTitle={(event) => estateTime.formatDay(event.createdAt)}
        renderItem={(event) => <AuditEventRow event={event} />}
        emptyState={
          <EmptyState
            illustration="clipboard"
            title={t("auditLog.emptyTitle")}
            description={t("auditLog.emptyDescription")}
            actionLabel={t("common.showAll")}
            onAction={filter === "all" ? undefined : () => setFilter("all")}
          />
        }
      />
    </Screen>
  );
}
