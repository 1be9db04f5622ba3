import { useTranslation } from "react-i18next";

import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { PaymentList } from "@/features/payments/payment-list";

export function EstatePaymentsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t("billing.menu.payments")} />}>
      <PaymentList />
    </Screen>
  );
}
