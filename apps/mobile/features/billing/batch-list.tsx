import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PagedList } from "@/components/paged-list";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { StatusPill } from "@/components/ui/status-pill";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useMoney } from "@/hooks/use-money";
import type { ChargeBatchResponse } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";

import { CollectionProgress, getBatchCollection } from "./collection-card";
import { useBatchesQuery } from "./queries";

function BatchRow({ batch }: { batch: ChargeBatchResponse }) {
  const { t } = useTranslation();
  const amount = useMoney().formatAmount(batch.amountMinor);
  const dueText = t("charges.due", { date: useEstateTime().formatDate(batch.dueDate) });
  return (
    <ListRow
      title={batch.title}
      subtitle={joinDetails(amount, batch.unitLabel ?? t("billing.scopes.allUnits"), dueText)}
      trailing={
        batch.voidReason !== null && (
          <StatusPill tone="neutral" label={t("charges.statuses.void")} />
        )
      }
      onPress={() => router.push(`/charge-batches/${batch.id}`)}
    >
      <View className="pt-2.5">
        <CollectionProgress collection={getBatchCollection(batch)} />
      </View>
    </ListRow>
  );
}

export function BatchList({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useBatchesQuery()}
      header={header}
      renderItem={(batch) => <BatchRow batch={batch} />}
      emptyState={
        <EmptyState
          illustration="receipt"
          title={t("billing.noChargesTitle")}
          description={t("billing.noBatchesDescription")}
          actionLabel={t("billing.issueFirst")}
          onAction={() => router.push("/charge-batches/new")}
        />
      }
    />
  );
}
