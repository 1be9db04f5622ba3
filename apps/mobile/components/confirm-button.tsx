import type { ApiMutation } from "@/hooks/use-api-mutation";
import { useDisclosure } from "@/hooks/use-disclosure";

import { Button, type ButtonProps } from "./ui/button";
import { ConfirmSheet, type ConfirmSheetProps } from "./ui/confirm-sheet";

interface ConfirmButtonProps<Result>
  extends
    Pick<ButtonProps, "label" | "accessibilityLabel" | "variant" | "size">,
    Pick<
      ConfirmSheetProps,
      "title" | "description" | "confirmVariant" | "closeLabel" | "children"
    > {
  confirmLabel?: string;
  mutation: ApiMutation<Result>;
}

/** A button that sends `mutation` after a confirmation. Its children appear in the sheet. */
export function ConfirmButton<Result>({
  label,
  accessibilityLabel,
  variant = "dangerLink",
  size = "small",
  confirmLabel = label,
  mutation,
  ...sheetProps
}: ConfirmButtonProps<Result>) {
  const sheet = useDisclosure();
  return (
    <>
      <Button
        label={label}
        accessibilityLabel={accessibilityLabel}
        variant={variant}
        size={size}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ConfirmSheet
          {...sheetProps}
          confirmLabel={confirmLabel}
          isBusy={mutation.isPending}
          onConfirm={() => mutation.mutate(undefined, { onSuccess: sheet.close })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
