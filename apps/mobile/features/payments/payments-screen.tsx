import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { PagedList } from "@/components/paged-list";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { EmptyState } from "@/components/ui/empty-state";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { CardsSkeleton } from "@/components/ui/skeleton";
import { useCurrentUser } from "@/hooks/use-current-user";
import { flattenPages } from "@/lib/api/paging";

import { BalanceBanner } from "./balance-banner";
import { ChargeCard } from "./charge-card";
import { PaymentList } from "./payment-list";
import { useBalanceQuery, useChargesQuery } from "./queries";
import { TransferPrompt } from "./transfer-prompt";

const sectionSchema = z.enum(["outstanding", "history"]);

function selectSection(section: z.infer<typeof sectionSchema>): void {
  router.setParams({ section });
}

export function PaymentsScreen() {
  const { t } = useTranslation();
  const { unitLabel } = useCurrentUser();
  const section = sectionSchema.catch("outstanding").parse(useLocalSearchParams().section);
  const balanceQuery = useBalanceQuery();
  const chargesQuery = useChargesQuery({ isOutstanding: true });
  const charges = flattenPages(chargesQuery.data);

  const header = (
    <>
      {balanceQuery.isLoading && <CardsSkeleton heights={[126]} />}
      {balanceQuery.data && (
        <BalanceBanner unitLabel={unitLabel ?? ""} balance={balanceQuery.data} />
      )}
      <SegmentedControl
        label={t("payments.title")}
        options={sectionSchema.options.map((value) => ({
          value,
          label: t(`payments.sections.${value}`),
        }))}
        value={section}
        onChange={selectSection}
      />
    </>
  );

  return (
    <Screen header={<StackHeader title={t("payments.title")} />}>
      {section === "history" ? (
        <PaymentList header={header} />
      ) : (
        <PagedList
          query={chargesQuery}
          layout="cards"
          header={header}
          renderItem={(charge) => (
            <>
              <ChargeCard key={charge.id} charge={charge} />
              {charge.id === charges.at(-1)?.id && <TransferPrompt charges={charges} />}
            </>
          )}
          emptyState={
            <EmptyState
              illustration="check"
              title={t("payments.paidUpTitle")}
              description={t("payments.paidUpDescription")}
              actionLabel={t("payments.seeHistory")}
              onAction={() => selectSection("history")}
            />
          }
        />
      )}
    </Screen>
  );
}
