import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Screen } from "@/components/screen";
import { ScrollBody } from "@/components/scroll-body";
import { useRulesUpdatedAt } from "@/features/rules/queries";
import { TabHeader } from "@/features/shell/tab-header";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useMoney } from "@/hooks/use-money";

import { useHomeQuery, useServiceCountsQuery } from "./queries";
import { ServiceTile } from "./service-tile";

const SERVICES = [
  { name: "payments", href: "/payments", illustration: "card", width: "full" },
  { name: "maintenance", href: "/maintenance-requests", illustration: "tools" },
  { name: "workers", href: "/workers", illustration: "worker" },
  { name: "amenities", href: "/amenities", illustration: "pool" },
  { name: "parcels", href: "/parcels", illustration: "delivery" },
  { name: "vehicles", href: "/vehicles", illustration: "vehicle" },
  { name: "rules", href: "/rules", illustration: "rules" },
  { name: "householdStaff", href: "/household-staff", illustration: "broom" },
  { name: "emergencyAlerts", href: "/emergency-alerts", illustration: "alarm" },
] as const;

/** Has no loading or error state. An unknown count shows the text for 0, a plain hint. */
export function ServicesScreen() {
  const { t } = useTranslation();
  const rulesUpdatedAt = useRulesUpdatedAt();
  const estateTime = useEstateTime();
  const money = useMoney();
  const homeQuery = useHomeQuery();
  const countsQuery = useServiceCountsQuery();
  const outstandingMinor = homeQuery.data?.balance.outstandingAmountMinor;
  const counts = countsQuery.data;
  const subtitles = {
    payments: outstandingMinor
      ? t("services.outstanding", { amount: money.formatAmount(outstandingMinor) })
      : t("services.payments"),
    maintenance: t("services.maintenanceRequestCount", {
      count: counts?.maintenanceRequestCount ?? 0,
    }),
    workers: t("services.workerCount", { count: counts?.workerCount ?? 0 }),
    amenities: t("bookings.bookSlot"),
    parcels: t("services.heldParcelCount", { count: counts?.heldParcelCount ?? 0 }),
    vehicles: t("services.vehicleCount", { count: counts?.vehicleCount ?? 0 }),
    rules: rulesUpdatedAt
      ? t("services.rulesUpdated", { date: estateTime.formatDate(rulesUpdatedAt) })
      : t("rules.emptyTitle"),
    householdStaff: t("services.householdStaff"),
    emergencyAlerts: t("services.emergencyAlerts"),
  };

  return (
    <Screen header={<TabHeader title={t("tabs.services")} />}>
      <ScrollBody onRefresh={() => Promise.all([homeQuery.refetch(), countsQuery.refetch()])}>
        <View className="flex-row flex-wrap gap-3">
          {SERVICES.map(({ name, ...tile }) => (
            <ServiceTile
              key={name}
              {...tile}
              title={t(`${name}.title`)}
              subtitle={subtitles[name]}
            />
          ))}
        </View>
      </ScrollBody>
    </Screen>
  );
}
