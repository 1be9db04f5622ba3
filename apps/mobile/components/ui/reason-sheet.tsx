import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { i18n } from "@/lib/i18n";
import { buildRequiredText, MAX_REASON_LENGTH } from "@/lib/validation";

import { ConfirmSheet, type ConfirmSheetProps } from "./confirm-sheet";
import { FormTextField } from "./text-field";

const reasonSchema = z.object({
  reason: buildRequiredText(MAX_REASON_LENGTH, i18n.t("validation.reasonRequired")),
});

interface ReasonSheetProps extends Omit<ConfirmSheetProps, "onConfirm" | "children"> {
  fieldLabel?: string;
  onConfirm: (reason: string) => void;
}

/** A confirmation that requires a written reason. */
export function ReasonSheet({ fieldLabel, onConfirm, ...props }: ReasonSheetProps) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(reasonSchema), defaultValues: { reason: "" } });
  return (
    <ConfirmSheet {...props} onConfirm={form.handleSubmit(({ reason }) => onConfirm(reason))}>
      <FormTextField
        control={form.control}
        name="reason"
        label={fieldLabel ?? t("common.reason")}
        multiline
      />
    </ConfirmSheet>
  );
}
