import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./button";
import { Text } from "./text";

export interface ConfirmContentProps extends PropsWithChildren {
  /** Says what will happen. */
  description: string;
  confirmLabel: string;
  confirmVariant?: "danger" | "primary" | "success";
  closeLabel?: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** The inside of a confirmation sheet, for a sheet that is already open. */
export function ConfirmContent({
  description,
  confirmLabel,
  confirmVariant = "danger",
  closeLabel,
  isBusy,
  onConfirm,
  onClose,
  children,
}: ConfirmContentProps) {
  const { t } = useTranslation();
  return (
    <>
      <Text className="mb-1">{description}</Text>
      {children}
      <Button label={confirmLabel} variant={confirmVariant} isBusy={isBusy} onPress={onConfirm} />
      <Button label={closeLabel ?? t("common.notNow")} variant="secondary" onPress={onClose} />
    </>
  );
}
