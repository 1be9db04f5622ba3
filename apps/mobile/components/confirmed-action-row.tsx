import type { PropsWithChildren } from "react";

import type { ApiMutation } from "@/hooks/use-api-mutation";
import { useDisclosure } from "@/hooks/use-disclosure";
import type { Tone } from "@/lib/theme";

import { ConfirmSheet, type ConfirmSheetProps } from "./ui/confirm-sheet";
import type { IconName } from "./ui/icon";
import { MenuRow } from "./ui/list-row";

interface ConfirmedActionRowProps<Result> extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  confirmation: Pick<ConfirmSheetProps, "title" | "description" | "confirmLabel">;
  mutation: ApiMutation<Result>;
}

/** A menu row that sends `mutation` after a confirmation. Its children appear in the sheet. */
export function ConfirmedActionRow<Result>({
  confirmation,
  mutation,
  children,
  ...rowProps
}: ConfirmedActionRowProps<Result>) {
  const sheet = useDisclosure();
  return (
    <>
      <MenuRow
        {...rowProps}
        onPress={() => {
          mutation.reset();
          sheet.open();
        }}
      />
      {sheet.isOpen && !mutation.isSuccess && (
        <ConfirmSheet
          {...confirmation}
          isBusy={mutation.isPending}
          onConfirm={mutation.mutate}
          onClose={sheet.close}
        >
          {children}
        </ConfirmSheet>
      )}
    </>
  );
}
