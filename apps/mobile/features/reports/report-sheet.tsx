import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { ChipGroup } from "@/components/ui/chip-group";
import { ConfirmContent } from "@/components/ui/confirm-content";
import { Sheet } from "@/components/ui/sheet";
import { FormTextField } from "@/components/ui/text-field";
import { useRecordId } from "@/hooks/use-record-id";
import type { ReportTargetRequest } from "@/lib/api/types";
import { i18n } from "@/lib/i18n";
import { buildRequiredText, MAX_REASON_LENGTH } from "@/lib/validation";
import { presentToast } from "@/stores/toast-store";

import { useCreateReportMutation } from "./queries";

const REASON_PRESETS = ["spam", "abuse", "falseClaim", "privacy"] as const;

const reportSchema = z.object({
  reason: buildRequiredText(MAX_REASON_LENGTH, i18n.t("reports.reasonRequired")),
});

interface ReportFormProps extends ReportTargetRequest {
  onClose: () => void;
}

export function ReportSheet(props: ReportFormProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t(`reports.titles.${props.targetType}`)} onClose={props.onClose}>
      <ReportForm {...props} />
    </Sheet>
  );
}

export function ReportForm({ targetType, targetId, onClose }: ReportFormProps) {
  const { t } = useTranslation();
  const reportId = useRecordId();
  const form = useForm({ resolver: zodResolver(reportSchema), defaultValues: { reason: "" } });
  const reasonText = useWatch({ control: form.control, name: "reason" });
  const reportMutation = useCreateReportMutation({
    onSuccess: (report) => {
      const message = t(report.resolved ? "reports.alreadyReviewed" : "reports.sent");
      presentToast({ tone: "success", message });
      onClose();
    },
  });
  const presetLabels = REASON_PRESETS.map((preset) => t(`reports.presets.${preset}`));

  return (
    <ConfirmContent
      description={t(
        targetType === "directMessage" ? "reports.messageDescription" : "reports.postDescription",
      )}
      confirmLabel={t("reports.send")}
      isBusy={reportMutation.isPending}
      onConfirm={form.handleSubmit(({ reason }) =>
        reportMutation.mutate({ id: reportId, targetType, targetId, reason }),
      )}
      onClose={onClose}
    >
      <ChipGroup
        label={t("reports.presetsLabel")}
        options={presetLabels.map((label) => ({ value: label, label }))}
        value={reasonText}
        onChange={(label) => form.setValue("reason", label, { shouldValidate: true })}
      />
      <FormTextField
        control={form.control}
        name="reason"
        label={t("common.reason")}
        placeholder={t("reports.reasonPlaceholder")}
      />
    </ConfirmContent>
  );
}
