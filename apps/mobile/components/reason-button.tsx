import type { ApiMutation } from "@/hooks/use-api-mutation";
import { useDisclosure } from "@/hooks/use-disclosure";

import { Button, type ButtonProps } from "./ui/button";
import type { ConfirmSheetProps } from "./ui/confirm-sheet";
import { ReasonSheet } from "./ui/reason-sheet";

interface ReasonButtonProps<Result>
  extends
    Pick<ButtonProps, "label" | "variant">,
    Pick<ConfirmSheetProps, "title" | "description" | "confirmVariant"> {
  fieldLabel?: string;
  mutation: ApiMutation<Result, string>;
}

/** A button that asks for a written reason, and passes it to `mutation`. */
export function ReasonButton<Result>({
  label,
  variant = "dangerLink",
  mutation,
  ...sheetProps
}: ReasonButtonProps<Result>) {
  const sheet = useDisclosure();
  return (
    <>
      <Button label={label} variant={variant} size="small" onPress={sheet.open} />
      {sheet.isOpen && (
        <ReasonSheet
          {...sheetProps}
          confirmLabel={label}
          isBusy={mutation.isPending}
          onConfirm={(reason) => mutation.mutate(reason, { onSuccess: sheet.close })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
