import { ConfirmContent, type ConfirmContentProps } from "./confirm-content";
import { Sheet } from "./sheet";

export interface ConfirmSheetProps extends ConfirmContentProps {
  title: string;
}

export function ConfirmSheet({ title, ...props }: ConfirmSheetProps) {
  return (
    <Sheet title={title} onClose={props.onClose}>
      <ConfirmContent {...props} />
    </Sheet>
  );
}
