import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Screen } from "@/components/screen";
import { ScrollBody } from "@/components/scroll-body";
import { TabHeader } from "@/features/shell/tab-header";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useMoney } from "@/hooks/use-money";
import type { ServiceCountsResponse } from "@/lib/api/types";

import { useHomeQuery, useServiceCountsQuery } from "./queries";
import { ServiceTile } from "./service-tile";

/** Each tile works without its figure, so this screen has no loading or error state. */
export function ServicesScreen() {
  const { t } = useTranslation();
  const { rulesUpdatedAt } = useCurrentUser().estate;
  const estateTime = useEstateTime();
  const money = useMoney();
  const homeQuery = useHomeQuery();
  const countsQuery = useServiceCountsQuery();
  const outstandingMinor = homeQuery.data?.balance.outstandingAmountMinor;

  function formatCount(field: keyof ServiceCountsResponse): string {
    return t(`services.${field}`, { count: countsQuery.data?.[field] ?? 0 });
  }

  return (
    <Screen header={<TabHeader title={t("tabs.services")} />}>
      <ScrollBody onRefresh={() => Promise.all([homeQuery.refetch(), countsQuery.refetch()])}>
        <View className="flex-row flex-wrap gap-3">
          <ServiceTile
            width="full"
            href="/payments"
            illustration="card"
            title={t("payments.title")}
            subtitle={
              outstandingMinor
                ? t("services.outstanding", { amount: money.formatAmount(outstandingMinor) })
                : t("services.payments")
            }
          />
          <ServiceTile
            href="/maintenance-requests"
            illustration="tools"
            title={t("maintenance.title")}
            subtitle={formatCount("maintenanceRequestCount")}
          />
          <ServiceTile
            href="/workers"
            illustration="worker"
            title={t("workers.title")}
            subtitle={formatCount("workerCount")}
          />
          <ServiceTile
            href="/amenities"
            illustration="pool"
            title={t("amenities.title")}
            subtitle={t("bookings.bookSlot")}
          />
          <ServiceTile
            href="/parcels"
            illustration="delivery"
            title={t("parcels.title")}
            subtitle={formatCount("heldParcelCount")}
          />
          <ServiceTile
            href="/vehicles"
            illustration="vehicle"
            title={t("vehicles.title")}
            subtitle={formatCount("vehicleCount")}
          />
          <ServiceTile
            href="/rules"
            illustration="rules"
            title={t("rules.title")}
            subtitle={
              rulesUpdatedAt
                ? t("services.rulesUpdated", { date: estateTime.formatDate(rulesUpdatedAt) })
                : t("rules.emptyTitle")
            }
          />
          <ServiceTile
            href="/household-staff"
            illustration="broom"
            title={t("householdStaff.title")}
            subtitle={t("services.householdStaff")}
          />
          <ServiceTile
            href="/emergency-alerts"
            illustration="alarm"
            title={t("emergencyAlerts.title")}
            subtitle={t("services.emergencyAlerts")}
          />
        </View>
      </ScrollBody>
    </Screen>
  );
}
