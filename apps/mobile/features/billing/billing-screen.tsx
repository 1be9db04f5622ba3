import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Screen } from "@/components/screen";
import { ChipGroup } from "@/components/ui/chip-group";
import { CardsSkeleton } from "@/components/ui/skeleton";
import { TabHeader } from "@/features/shell/tab-header";
import { useEstateTime } from "@/hooks/use-estate-time";
import { joinDetails } from "@/lib/text-format";

import { BatchList } from "./batch-list";
import { BillingActions } from "./billing-actions";
import { CollectionCard } from "./collection-card";
import { DebtorList } from "./debtor-list";
import { useBillingSummaryQuery } from "./queries";
import { ReviewList } from "./review-list";

const sectionSchema = z.enum(["debtors", "review", "batches"]);
const SECTION_LISTS = {
  debtors: DebtorList,
  review: ReviewList,
  batches: BatchList,
};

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
