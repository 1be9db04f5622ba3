import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";

import { type ExportType, useExportMutation } from "./queries";

interface ExportSheetProps {
  /** Limits the export to one household. */
  householdId?: string;
  onClose: () => void;
}

function ExportButton({
  exportType,
  householdId,
  onClose,
}: ExportSheetProps & { exportType: ExportType }) {
  const { t } = useTranslation();
  const exportMutation = useExportMutation(exportType, householdId);
  return (
    <Button
      label={t(`billing.recordTypes.${exportType}`)}
      icon="file-download"
      variant="secondary"
      isBusy={exportMutation.isPending}
      // iOS presents the share sheet from this sheet, so it closes only afterwards.
      onPress={() => exportMutation.mutate(undefined, { onSuccess: onClose })}
    />
  );
}

export function ExportSheet(props: ExportSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("billing.export")} onClose={props.onClose}>
      <Text>{t("billing.exportDescription")}</Text>
      <ExportButton exportType="charges" {...props} />
      <ExportButton exportType="payments" {...props} />
    </Sheet>
  );
}
