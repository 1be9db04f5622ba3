import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { RowGroup } from "@/components/ui/card";
import { MenuRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { useDisclosure } from "@/hooks/use-disclosure";
import type { ChargeResponse } from "@/lib/api/types";

import { ChargeRow } from "./charge-row";

/** Opens the transfer form, after asking for the charge when several are unpaid. */
export function TransferPrompt({ charges }: { charges: ChargeResponse[] }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const unpaidCharges = charges.filter(({ status }) => status === "unpaid");
  const [firstCharge] = unpaidCharges;
  if (!firstCharge) return null;

  function openTransferForm(charge: ChargeResponse): void {
    sheet.close();
    router.push(`/transfers/new?chargeId=${charge.id}`);
  }

  return (
    <>
      <RowGroup>
        <MenuRow
          icon="account-balance"
          tone="info"
          title={t("transfers.title")}
          subtitle={t("transfers.promptHint")}
          onPress={unpaidCharges.length > 1 ? sheet.open : () => openTransferForm(firstCharge)}
        />
      </RowGroup>
      {sheet.isOpen && (
        <Sheet title={t("transfers.chooseCharge")} onClose={sheet.close}>
          <RowGroup>
            {unpaidCharges.map((charge) => (
              <ChargeRow key={charge.id} charge={charge} onSelect={openTransferForm} />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
