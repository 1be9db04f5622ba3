import { useTranslation } from "react-i18next";

import { QueryContent } from "@/components/query-body";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { CardsSkeleton } from "@/components/ui/skeleton";
import { useEstateSettingsQuery } from "@/features/estate-settings/queries";
import { useCopyText } from "@/hooks/use-copy-text";
import { usePhoneCall } from "@/hooks/use-phone-call";

export function BankDetailsCard() {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const callPhone = usePhoneCall();
  return (
    <QueryContent query={useEstateSettingsQuery()} skeleton={<CardsSkeleton heights={[178]} />}>
      {({ bankName, bankAccountName, bankAccountNumber, officePhone }) =>
        bankAccountNumber === null ? (
          <Banner
            tone="info"
            icon="account-balance"
            message={t("transfers.noBankDetails")}
            actionLabel={t("transfers.callOffice")}
            onAction={officePhone ? () => callPhone(officePhone) : undefined}
          />
        ) : (
          <Card>
            <DetailRow label={t("estateSettings.bankName")} value={bankName} />
            <DetailRow label={t("estateSettings.bankAccountName")} value={bankAccountName} />
            <DetailRow label={t("estateSettings.bankAccountNumber")} value={bankAccountNumber} />
            <Button
              label={t("transfers.copyAccountNumber")}
              icon="content-copy"
              variant="secondary"
              size="small"
              onPress={() => copyText(bankAccountNumber)}
            />
          </Card>
        )
      }
    </QueryContent>
  );
}
