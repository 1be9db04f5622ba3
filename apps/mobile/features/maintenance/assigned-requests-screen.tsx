import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { Screen } from "@/components/screen";
import { RowGroup } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { TabHeader } from "@/features/shell/tab-header";
import { ContactRow } from "@/features/workers/contact-row";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { MaintenanceRequestResponse } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";

import { useMaintenanceRequestsQuery } from "./queries";
import { RequestRow } from "./request-row";

const SECTIONS = ["current", "finished"] as const;

function AssignedRequestCard({ request }: { request: MaintenanceRequestResponse }) {
  const { t } = useTranslation();
  const subtitle = joinDetails(
    t(`maintenance.categories.${request.category}`),
    useEstateTime().formatAge(request.createdAt),
  );
  return (
    <RowGroup>
      <RequestRow request={request} subtitle={subtitle} />
      <ContactRow
        name={request.reporterName}
        subtitle={request.unitLabel}
        phone={request.reporterPhone}
      />
    </RowGroup>
  );
}

export function AssignedRequestsScreen() {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>("current");
  const isFinished = section === "finished";
  const requestsQuery = useMaintenanceRequestsQuery({ isFinished });
  const options = SECTIONS.map((value) => ({
    value,
    label: t(`maintenance.jobs.sections.${value}`),
  }));

  return (
    <Screen
      header={<TabHeader title={t("maintenance.jobs.title")} />}
      toolbar={
        <SegmentedControl
          label={t("maintenance.jobs.title")}
          options={options}
          value={section}
          onChange={setSection}
        />
      }
    >
      <PagedList
        key={section}
        query={requestsQuery}
        layout="cards"
        renderItem={(request) => <AssignedRequestCard request={request} />}
        emptyState={
          <EmptyState
            illustration="worker"
            title={t(`maintenance.jobs.emptyTitles.${section}`)}
            description={t(`maintenance.jobs.emptyDescriptions.${section}`)}
            actionLabel={t(`maintenance.jobs.emptyActions.${section}`)}
            onAction={() => setSection(isFinished ? "current" : "finished")}
          />
        }
      />
    </Screen>
  );
}
