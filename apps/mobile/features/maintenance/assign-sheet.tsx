import { Fragment, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QueryContent } from "@/components/query-body";
import { ScrollBody } from "@/components/scroll-body";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { GroupTitle } from "@/components/ui/section-title";
import { SheetFrame } from "@/components/ui/sheet";
import { RowsSkeleton } from "@/components/ui/skeleton";
import { openWorkerForm } from "@/features/workers/navigation";
import type { CandidateWorkerList, CandidateWorkerResponse } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";

import type { ActionSheetProps } from "./action-sheets";
import { useCandidateWorkersQuery, useRequestActionMutation } from "./queries";
import { RadioRow } from "./radio-row";
import { formatAssignLabel } from "./request-format";

export function AssignSheet({ request, onClose }: ActionSheetProps) {
  const { t } = useTranslation();
  const candidatesQuery = useCandidateWorkersQuery(request.id);
  const mutation = useRequestActionMutation(request.id, onClose, t("workers.assigned"));
  const [workerId, setWorkerId] = useState<string | null>(null);

  function renderWorker(worker: CandidateWorkerResponse): ReactNode {
    const isCurrentWorker = worker.id === request.workerId;
    const workload = isCurrentWorker
      ? t("workers.current")
      : t("workers.jobCount", { count: worker.unfinishedRequestCount });
    return (
      <RadioRow
        key={worker.id}
        leading={<Avatar name={worker.name} />}
        title={worker.name}
        subtitle={joinDetails(t(`trades.${worker.trade}`), workload)}
        isSelected={worker.id === workerId}
        isDisabled={isCurrentWorker}
        onSelect={() => setWorkerId(worker.id)}
      />
    );
  }

  function renderCandidates({ items }: CandidateWorkerList): ReactNode {
    if (items.length === 0) return <NoWorkersState onClose={onClose} />;
    const groups = [
      { name: "matchingTrade", workers: items.filter(({ trade }) => trade === request.category) },
      { name: "otherTrades", workers: items.filter(({ trade }) => trade !== request.category) },
    ] as const;
    return groups
      .filter(({ workers }) => workers.length > 0)
      .map(({ name, workers }) => (
        <Fragment key={name}>
          <GroupTitle title={t(`workers.${name}`)} />
          <RowGroup>{workers.map(renderWorker)}</RowGroup>
        </Fragment>
      ));
  }

  return (
    <SheetFrame title={formatAssignLabel(request)} onClose={onClose}>
      <ScrollBody>
        <QueryContent query={candidatesQuery} skeleton={<RowsSkeleton rowCount={3} />}>
          {renderCandidates}
        </QueryContent>
      </ScrollBody>
      {Boolean(candidatesQuery.data?.items.length) && (
        <View className="px-5 pb-5 pt-2">
          <Button
            label={t("maintenance.actions.assign")}
            isDisabled={workerId === null}
            isBusy={mutation.isPending}
            onPress={() => workerId && mutation.mutate({ action: "assign", workerId })}
          />
        </View>
      )}
    </SheetFrame>
  );
}

function NoWorkersState({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="worker"
      title={t("workers.emptyTitle")}
      description={t("workers.emptyManagerDescription")}
      actionLabel={t("workers.add")}
      onAction={() => {
        onClose();
        openWorkerForm();
      }}
    />
  );
}
