import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { ReasonButton } from "@/components/reason-button";
import { StackHeader } from "@/components/stack-header";
import { EmptyState } from "@/components/ui/empty-state";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { ChargeRow } from "@/features/payments/charge-row";
import { useChargesQuery } from "@/features/payments/queries";
import { joinDetails } from "@/lib/text-format";

import { CollectionCard, getBatchCollection } from "./collection-card";
import { useBatchQuery, useVoidBatchMutation } from "./queries";
import { RecordListScreen } from "./record-list-screen";
import { VoidReasonBanner } from "./void-reason-banner";

const SECTIONS = ["outstanding", "paid", "void"] as const;

export function BatchScreen() {
  const { t } = useTranslation();
  const { batchId } = useLocalSearchParams<{ batchId: string }>();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>("outstanding");
  const batchQuery = useBatchQuery(batchId);
  const chargesQuery = useChargesQuery(
    section === "outstanding" ? { batchId, isOutstanding: true } : { batchId, status: section },
  );
  const voidMutation = useVoidBatchMutation(batchId);
  return (
    <RecordListScreen
      query={batchQuery}
      header={<StackHeader title={batchQuery.data?.title ?? t("billing.charge")} />}
      renderFooter={({ outstandingCount }) =>
        outstandingCount > 0 && (
          <ReasonButton
            label={t("billing.voidBatch", { count: outstandingCount })}
            title={t("billing.voidBatchTitle")}
            description={t("billing.voidBatchDescription")}
            mutation={voidMutation}
          />
        )
      }
    >
      {(batch) => (
        <PagedList
          query={chargesQuery}
          header={
            <>
              <CollectionCard
                caption={t("billing.collected")}
                collection={getBatchCollection(batch)}
              >
                <VoidReasonBanner reason={batch.voidReason} />
              </CollectionCard>
              <SegmentedControl
                label={t("common.status")}
                options={SECTIONS.map((value) => ({
                  value,
                  label: joinDetails(
                    t(`billing.batchSections.${value}`),
                    String(batch[`${value}Count`]),
                  ),
                }))}
                value={section}
                onChange={setSection}
              />
            </>
          }
          renderItem={(charge) => (
            <ChargeRow
              charge={charge}
              title={charge.unitLabel}
              onSelect={({ id }) => router.push(`/charges/${id}`)}
            />
          )}
          emptyState={
            <EmptyState
              illustration="receipt"
              title={t("billing.noUnitsHere")}
              description={t(`billing.emptyBatchSections.${section}`)}
            />
          }
        />
      )}
    </RecordListScreen>
  );
}
