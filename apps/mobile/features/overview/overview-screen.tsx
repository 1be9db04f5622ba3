import { QueryBody } from "@/components/query-body";
import { Screen } from "@/components/screen";
import { CardsSkeleton } from "@/components/ui/skeleton";
import { PushDeniedBanner } from "@/features/notifications/push-denied-banner";
import { GreetingHeader } from "@/features/shell/tab-header";
import type { OverviewResponse } from "@/lib/api/types";

import { OverviewCharts, OverviewCounts } from "./overview-figures";
import { useOverviewQuery } from "./queries";
import { QueueList } from "./queue-list";
import { SetupChecklist } from "./setup-checklist";

function OverviewContent({ overview }: { overview: OverviewResponse }) {
  const { setup, queues, dailyVisitors } = overview;
  const hasFigures = setup === null || dailyVisitors.some((day) => day.visitorCount > 0);
  const hasQueuedItems = Object.values(queues).some((count) => count > 0);
  return (
    <>
      <PushDeniedBanner />
      {hasFigures && <OverviewCounts overview={overview} />}
      {(setup === null || hasQueuedItems) && <QueueList counts={queues} />}
      {setup && <SetupChecklist progress={setup} />}
      {hasFigures && <OverviewCharts overview={overview} />}
    </>
  );
}

export function OverviewScreen() {
  const overviewQuery = useOverviewQuery();
  return (
    <Screen header={<GreetingHeader />}>
      <QueryBody query={overviewQuery} skeleton={<CardsSkeleton heights={[190, 220, 150]} />}>
        {(overview) => <OverviewContent overview={overview} />}
      </QueryBody>
    </Screen>
  );
}
