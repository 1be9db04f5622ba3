import { zodResolver } from "@hookform/resolvers/zod";
import { endOfMonth } from "date-fns/endOfMonth";
import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/form-screen";
import { FormTextField } from "@/components/ui/text-field";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useMoney } from "@/hooks/use-money";
import { useRecordId } from "@/hooks/use-record-id";

import { BatchConfirmSheet } from "./batch-confirm-sheet";
import { DueDateFields, KindField, ScopeFields } from "./batch-fields";
import {
  type BatchDraft,
  type BatchFormValues,
  batchPrefillSchema,
  buildBatchSchema,
} from "./batch-form";
import { useCreateBatchMutation } from "./queries";

export function BatchFormScreen() {
  const { t } = useTranslation();
  const { currency } = useCurrentUser().estate;
  const money = useMoney();
  const estateTime = useEstateTime();
  const batchId = useRecordId();
  const prefill = batchPrefillSchema.parse(useLocalSearchParams());
  const [draft, setDraft] = useState<BatchDraft | null>(null);
  const form = useForm<BatchFormValues, unknown, BatchDraft>({
    resolver: zodResolver(buildBatchSchema(money, estateTime.toIsoDate(estateTime.getNow()))),
    defaultValues: {
      ...prefill,
      scope: prefill.unitId ? "unit" : "allUnits",
      kind: "dues",
      title: "",
      amount: "",
      dueDate: estateTime.toIsoDate(endOfMonth(estateTime.getNow())),
    },
  });
  const createMutation = useCreateBatchMutation({
    onSuccess: (batch) => {
      setDraft(null);
      router.replace(`/charge-batches/${batch.id}`);
    },
  });

  return (
    <FormScreen
      title={t("billing.newCharge")}
      submitLabel={t("common.continue")}
      onSubmit={form.handleSubmit((values) => setDraft(values))}
      isDirty={form.formState.isDirty}
      mutation={createMutation}
    >
      <KindField form={form} />
      <FormTextField
        control={form.control}
        name="title"
        icon="receipt-long"
        label={t("billing.chargeTitle")}
        placeholder={t("billing.chargeTitleExample")}
      />
      <FormTextField
        control={form.control}
        name="amount"
        icon="payments"
        inputMode="decimal"
        label={t("billing.amount", { currency })}
      />
      <ScopeFields form={form} />
      <DueDateFields form={form} />
      {draft && (
        <BatchConfirmSheet
          draft={draft}
          unitLabel={form.getValues("unitLabel")}
          isBusy={createMutation.isPending}
          onConfirm={() => createMutation.mutate({ ...draft, id: batchId })}
          onClose={() => setDraft(null)}
        />
      )}
    </FormScreen>
  );
}
