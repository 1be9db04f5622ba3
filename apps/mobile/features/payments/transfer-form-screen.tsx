import { zodResolver } from "@hookform/resolvers/zod";
import { router, useLocalSearchParams } from "expo-router";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormLoader } from "@/components/form-loader";
import { FormScreen } from "@/components/form-screen";
import { GroupTitle } from "@/components/ui/section-title";
import { FormTextField } from "@/components/ui/text-field";
import { PhotoField } from "@/features/photos/photo-field";
import { usePhotoDrafts } from "@/features/photos/use-photo-drafts";
import { useRecordId } from "@/hooks/use-record-id";
import type { ChargeResponse } from "@/lib/api/types";
import { createFieldErrorHandler } from "@/lib/form-errors";
import { i18n } from "@/lib/i18n";

import { BankDetailsCard } from "./bank-details-card";
import { ChargeSummary } from "./charge-summary";
import { externalReferenceSchema } from "./external-reference";
import { useChargeQuery, useReportTransferMutation } from "./queries";

const transferSchema = z.object({
  externalReference: externalReferenceSchema.min(1, i18n.t("transfers.referenceRequired")),
});

function TransferForm({ charge }: { charge: ChargeResponse }) {
  const { t } = useTranslation();
  const paymentId = useRecordId();
  const photoDrafts = usePhotoDrafts();
  const form = useForm({
    resolver: zodResolver(transferSchema),
    defaultValues: { externalReference: "" },
  });
  const reportMutation = useReportTransferMutation(photoDrafts, {
    onSuccess: (payment) => router.replace(`/payments/${payment.id}`),
    handleError: createFieldErrorHandler(form),
  });
  return (
    <FormScreen
      title={t("transfers.title")}
      submitLabel={t("transfers.submit")}
      onSubmit={form.handleSubmit((values) =>
        reportMutation.mutate({ ...values, id: paymentId, chargeId: charge.id }),
      )}
      isDirty={form.formState.isDirty || photoDrafts.files.length > 0}
      mutation={reportMutation}
    >
      <ChargeSummary charge={charge} />
      <GroupTitle title={t("transfers.sendStep")} />
      <BankDetailsCard />
      <GroupTitle title={t("transfers.reportStep")} />
      <FormTextField
        control={form.control}
        name="externalReference"
        icon="tag"
        autoCapitalize="characters"
        autoCorrect={false}
        label={t("receipt.transferReference")}
        hint={t("transfers.referenceHint")}
      />
      <PhotoField label={t("transfers.photo")} drafts={photoDrafts} maxCount={1} />
    </FormScreen>
  );
}

export function TransferFormScreen() {
  const { t } = useTranslation();
  const { chargeId } = useLocalSearchParams<{ chargeId: string }>();
  return (
    <FormLoader title={t("transfers.title")} query={useChargeQuery(chargeId)}>
      {(charge) => <TransferForm charge={charge} />}
    </FormLoader>
  );
}
