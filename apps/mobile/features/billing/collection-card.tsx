import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { LargeAmount } from "@/features/payments/large-amount";
import { useMoney } from "@/hooks/use-money";
import type { ChargeBatchResponse, MonthlyCollection } from "@/lib/api/types";

type Collection = Omit<MonthlyCollection, "month">;

export function getBatchCollection(batch: ChargeBatchResponse): Collection {
  const billedCount = batch.chargeCount - batch.voidCount;
  return {
    billedCount,
    billedAmountMinor: billedCount * batch.amountMinor,
    collectedCount: batch.paidCount,
    collectedAmountMinor: batch.paidCount * batch.amountMinor,
  };
}

export function CollectionProgress({ collection }: { collection: Collection }) {
  const { t } = useTranslation();
  const money = useMoney();
  const { billedCount, billedAmountMinor, collectedCount, collectedAmountMinor } = collection;
  const remainingAmountMinor = billedAmountMinor - collectedAmountMinor;
  if (billedCount === 0) return <Text variant="secondary">{t("billing.nothingToCollect")}</Text>;
  return (
    <View className="gap-2">
      <ProgressBar
        label={t("billing.collected")}
        fraction={collectedAmountMinor / billedAmountMinor}
      />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="secondary">
          {t("billing.paidCount", { paidCount: collectedCount, count: billedCount })}
        </Text>
        <Text variant="secondary">
          {remainingAmountMinor > 0
            ? t("billing.remaining", { amount: money.formatAmount(remainingAmountMinor) })
            : t("billing.allCollected")}
        </Text>
      </View>
    </View>
  );
}

interface CollectionCardProps extends PropsWithChildren {
  caption: string;
  collection: Collection;
}

export function CollectionCard({ caption, collection, children }: CollectionCardProps) {
  return (
    <Card>
      <View className="gap-1.5">
        <Text variant="secondary">{caption}</Text>
        <LargeAmount amountMinor={collection.collectedAmountMinor} />
        <CollectionProgress collection={collection} />
      </View>
      {children}
    </Card>
  );
}
