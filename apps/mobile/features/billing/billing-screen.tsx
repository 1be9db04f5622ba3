import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";

import { Screen } from "@/components/screen";
import { Button } from "@/components/ui/button";
import { ChipGroup } from "@/components/ui/chip-group";
import { IconButton } from "@/components/ui/icon-button";
import { CardsSkeleton } from "@/components/ui/skeleton";
import { PaymentList } from "@/features/payments/payment-list";
import { TabHeader } from "@/features/shell/tab-header";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useEstateTime } from "@/hooks/use-estate-time";
import { joinDetails } from "@/lib/text-format";

import { BatchList } from "./batch-list";
import { CollectionCard } from "./collection-card";
import { DebtorList, DebtorSearchSheet } from "./debtor-list";
import { ExportSheet } from "./export-sheet";
import { useBillingSummaryQuery } from "./queries";
import { ReviewList } from "./review-list";
import { ScheduleList } from "./schedule-list";

const sectionSchema = z.enum(["debtors", "review", "batches", "schedules", "payments"]);
const SECTION_LISTS = {
  debtors: DebtorList,
  review: ReviewList,
  batches: BatchList,
  schedules: ScheduleList,
  payments: PaymentList,
};

function BillingActions() {
  const { t } = useTranslation();
  const exportSheet = useDisclosure();
  const searchSheet = useDisclosure();
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <View className="grow">
        <Button
          label={t("billing.newCharge")}
          icon="add"
          size="small"
          onPress={() => router.push("/charge-batches/new")}
        />
      </View>
      <View className="grow">
        <Button
          label={t("billing.export")}
          icon="file-download"
          variant="secondary"
          size="small"
          onPress={exportSheet.open}
        />
      </View>
      <IconButton icon="search" label={t("billing.findDebtor")} onPress={searchSheet.open} />
      {exportSheet.isOpen && <ExportSheet onClose={exportSheet.close} />}
      {searchSheet.isOpen && <DebtorSearchSheet onClose={searchSheet.close} />}
    </View>
  );
}

export function BillingScreen() {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const section = sectionSchema.catch("debtors").parse(useLocalSearchParams().section);
  const { data: summary, isLoading } = useBillingSummaryQuery();
  const reviewCount = summary?.needsManagerCount ?? 0;
  const SectionList = SECTION_LISTS[section];
  const options = sectionSchema.options.map((value) => ({
    value,
    label: joinDetails(
      t(`billing.sections.${value}`),
      value === "review" && reviewCount > 0 && String(reviewCount),
    ),
  }));

  return (
    <Screen header={<TabHeader title={t("billing.title")} />}>
      <SectionList
        header={
          <>
            {isLoading && <CardsSkeleton heights={[136]} />}
            {summary && (
              <CollectionCard
                caption={t("billing.collectedForMonth", {
                  month: estateTime.formatPattern(summary.currentMonth.month, "MMMM"),
                })}
                collection={summary.currentMonth}
              />
            )}
            <BillingActions />
            <ChipGroup
              label={t("billing.title")}
              options={options}
              value={section}
              onChange={(value) => router.setParams({ section: value })}
            />
          </>
        }
      />
    </Screen>
  );
}
