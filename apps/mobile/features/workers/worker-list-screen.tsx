import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { TRADES } from "@/components/trade-field";
import { FilterChips, type Option } from "@/components/ui/chip-group";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { useCurrentUser } from "@/hooks/use-current-user";
import type { Trade } from "@/lib/api/types";

import { ContactRow } from "./contact-row";
import { openWorkerForm } from "./navigation";
import { useWorkersQuery } from "./queries";

export function WorkerListScreen() {
  const { t } = useTranslation();
  const isManager = useCurrentUser().role === "manager";
  const [trade, setTrade] = useState<Trade | "all">("all");
  const workersQuery = useWorkersQuery(trade === "all" ? undefined : trade);
  const options: Option<Trade | "all">[] = [
    { value: "all", label: t("workers.allTrades") },
    ...TRADES.map((value) => ({ value, label: t(`maintenance.categories.${value}`) })),
  ];

  return (
    <Screen
      header={
        <StackHeader
          title={t("workers.title")}
          trailing={
            isManager && (
              <IconButton
                icon="add"
                variant="accent"
                label={t("workers.add")}
                onPress={openWorkerForm}
              />
            )
          }
        />
      }
      toolbar={
        <FilterChips
          label={t("fields.trade")}
          options={options}
          value={trade}
          onChange={setTrade}
        />
      }
    >
      <PagedList
        query={workersQuery}
        renderItem={(worker) => (
          <ContactRow
            name={worker.name}
            subtitle={t(`trades.${worker.trade}`)}
            phone={worker.phone}
            hasVerifiedBadge
            onPress={isManager ? () => router.push(`/users/${worker.id}`) : undefined}
          />
        )}
        emptyState={
          <EmptyState
            illustration="worker"
            title={t("workers.emptyTitle")}
            description={t(
              isManager ? "workers.emptyManagerDescription" : "workers.emptyResidentDescription",
            )}
            actionLabel={t(isManager ? "workers.add" : "maintenance.report")}
            onAction={isManager ? openWorkerForm : () => router.push("/maintenance-requests/new")}
          />
        }
      />
    </Screen>
  );
}
