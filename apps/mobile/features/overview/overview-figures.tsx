import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StatTile } from "@/components/ui/stat-tile";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useMoney } from "@/hooks/use-money";
import type { MonthlyCollection, OverviewResponse } from "@/lib/api/types";

import { BarChart } from "./bar-chart";

/** Rounds down, so that 100 means that everything is paid. Null means that nothing was billed. */
function getCollectedPercentage(collection: MonthlyCollection | undefined): number | null {
  if (!collection?.billedAmountMinor) return null;
  const { collectedAmountMinor, billedAmountMinor } = collection;
  return Number((BigInt(collectedAmountMinor) * 100n) / BigInt(billedAmountMinor));
}

function formatCollectedPercentage(collection: MonthlyCollection | undefined): string {
  const percentage = getCollectedPercentage(collection);
  return percentage === null ? "–" : `${percentage}%`;
}

export function OverviewCounts({ overview }: { overview: OverviewResponse }) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const month = estateTime.formatPattern(estateTime.getNow(), "MMM");
  return (
    <>
      <View className="flex-row gap-3">
        <StatTile
          label={t("tabs.onPremises")}
          value={String(overview.onPremisesCount)}
          icon="groups"
          onPress={() => router.push("/visitor-log")}
        />
        <StatTile
          label={t("overview.visitorsToday")}
          value={String(overview.dailyVisitors.at(-1)?.visitorCount ?? 0)}
          icon="badge"
          onPress={() => router.push("/visitor-log")}
        />
      </View>
      <View className="flex-row gap-3">
        <StatTile
          label={t("overview.openRequests")}
          value={String(overview.maintenanceRequestCount)}
          icon="handyman"
          onPress={() => router.navigate("/maintenance-board")}
        />
        <StatTile
          label={t("overview.collected", { month })}
          value={formatCollectedPercentage(overview.monthlyCollections.at(-1))}
          icon="payments"
          onPress={() => router.navigate("/billing")}
        />
      </View>
    </>
  );
}

export function OverviewCharts({ overview }: { overview: OverviewResponse }) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const money = useMoney();
  const { dailyVisitors, monthlyCollections } = overview;
  const totalMinor = monthlyCollections.reduce((sum, month) => sum + month.collectedAmountMinor, 0);
  return (
    <>
      <BarChart
        title={t("overview.visitorsChart")}
        bars={dailyVisitors.map(({ day, visitorCount }) => ({
          label: estateTime.formatPattern(day, "EEE"),
          value: visitorCount,
          valueText: String(visitorCount),
        }))}
      />
      <BarChart
        title={t("overview.collectionsChart")}
        caption={t("overview.collectionsTotal", { amount: money.formatAmount(totalMinor) })}
        bars={monthlyCollections.map((collection) => ({
          label: estateTime.formatPattern(collection.month, "MMM"),
          value: getCollectedPercentage(collection) ?? 0,
          valueText: formatCollectedPercentage(collection),
        }))}
      />
    </>
  );
}
