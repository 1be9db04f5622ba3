import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { ChipGroup } from "@/components/ui/chip-group";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { FormTextField } from "@/components/ui/text-field";
import { externalReferenceSchema } from "@/features/payments/external-reference";
import { useMoney } from "@/hooks/use-money";
import { useRecordId } from "@/hooks/use-record-id";
import type { ChargeResponse } from "@/lib/api/types";

import { useRecordPaymentMutation } from "./queries";

const METHODS = ["cash", "bankTransfer"] as const;
const paymentSchema = z.object({
  method: z.enum(METHODS),
  externalReference: externalReferenceSchema.transform((text) => text || null),
});

interface RecordPaymentSheetProps {
  charge: ChargeResponse;
  onClose: () => void;
}

export function RecordPaymentSheet({ charge, onClose }: RecordPaymentSheetProps) {
  const { t } = useTranslation();
  const paymentId = useRecordId();
  const amount = useMoney().formatAmount(charge.amountMinor);
  const { control, handleSubmit } = useForm<
    z.input<typeof paymentSchema>,
    unknown,
    z.output<typeof paymentSchema>
  >({
    resolver: zodResolver(paymentSchema),
    defaultValues: { method: "cash", externalReference: "" },
  });
  const method = useController({ control, name: "method" });
  const recordMutation = useRecordPaymentMutation({ onSuccess: onClose });
  return (
    <ConfirmSheet
      title={t("billing.recordPayment")}
      description={t("billing.recordDescription", { amount, unit: charge.unitLabel })}
      confirmLabel={t("billing.markPaid")}
      confirmVariant="success"
      isBusy={recordMutation.isPending}
      onConfirm={handleSubmit((values) =>
        recordMutation.mutate({ ...values, id: paymentId, chargeId: charge.id }),
      )}
      onClose={onClose}
    >
      <ChipGroup
        label={t("receipt.method")}
        options={METHODS.map((value) => ({ value, label: t(`payments.methods.${value}`) }))}
        value={method.field.value}
        onChange={method.field.onChange}
      />
      <FormTextField
        control={control}
        name="externalReference"
        icon="tag"
        autoCorrect={false}
        label={t("billing.optionalReference")}
      />
    </ConfirmSheet>
  );
}
