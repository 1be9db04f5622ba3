import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { Screen } from "@/components/screen";
import { EmptyState } from "@/components/ui/empty-state";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { TabHeader } from "@/features/shell/tab-header";
import { useEstateTime } from "@/hooks/use-estate-time";
import { joinDetails } from "@/lib/text-format";

import { useMaintenanceRequestsQuery } from "./queries";
import { RequestRow } from "./request-row";

const SECTIONS = ["current", "finished"] as const;

export function AssignedRequestsScreen() {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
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
        renderItem={(request) => (
          <RequestRow
            request={request}
            subtitle={joinDetails(request.unitLabel, estateTime.formatAge(request.createdAt))}
          />
        )}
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
