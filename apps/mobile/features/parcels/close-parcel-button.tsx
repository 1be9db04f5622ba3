import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ReasonSheet } from "@/components/ui/reason-sheet";
import { useDisclosure } from "@/hooks/use-disclosure";

import { useCloseParcelMutation } from "./queries";

export function CloseParcelButton({ parcelId }: { parcelId: string }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const closeMutation = useCloseParcelMutation(parcelId);
  return (
    <>
      <Button label={t("parcels.close")} variant="secondary" onPress={sheet.open} />
      {sheet.isOpen && (
        <ReasonSheet
          title={t("parcels.close")}
          description={t("parcels.closeDescription")}
          confirmLabel={t("parcels.confirmClose")}
          isBusy={closeMutation.isPending}
          onConfirm={(reason) => closeMutation.mutate(reason)}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
