import { useTranslation } from "react-i18next";

import { Button } from "./button";
import { Sheet, type SheetProps } from "./sheet";
import { Text } from "./text";

export interface ConfirmSheetProps extends SheetProps {
  /** Says what will happen. */
  description: string;
  confirmLabel: string;
  confirmVariant?: "danger" | "primary" | "success";
  closeLabel?: string;
  isBusy?: boolean;
  onConfirm: () => void;
}

export function ConfirmSheet({
  title,
  description,
  confirmLabel,
  confirmVariant = "danger",
  closeLabel,
  isBusy,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text className="mb-1">{description}</Text>
      {children}
      <Button label={confirmLabel} variant={confirmVariant} isBusy={isBusy} onPress={onConfirm} />
      <Button label={closeLabel ?? t("common.notNow")} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
