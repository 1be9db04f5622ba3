import { router, useLocalSearchParams } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { QueryFallback } from "@/components/query-body";
import { Screen } from "@/components/screen";
import { ScrollBody } from "@/components/scroll-body";
import { StackHeader } from "@/components/stack-header";
import { EmptyState } from "@/components/ui/empty-state";
import { CardsSkeleton } from "@/components/ui/skeleton";
import { useDeviceServices } from "@/hooks/use-device-services";
import { closeScreen } from "@/lib/navigation";

import { useCloseCheckoutMutation, usePaymentQuery } from "./queries";

/** Every exit asks the server to verify the payment. Leaving for a banking app is not an exit. */
export function CheckoutScreen() {
  const { t } = useTranslation();
  const { CheckoutView } = useDeviceServices();
  const { paymentId } = useLocalSearchParams<{ paymentId: string }>();
  const paymentQuery = usePaymentQuery(paymentId);
  const { checkoutUrl, returnUrl } = paymentQuery.data ?? {};
  const {
    mutate: closeCheckout,
    data: closedPayment,
    isIdle: isOpen,
    isError: hasCloseFailed,
  } = useCloseCheckoutMutation(paymentId);

  usePreventRemove(isOpen, () => closeCheckout());

  // A webhook or the timeout can end the checkout while its page is still shown.
  useEffect(() => {
    if (isOpen && checkoutUrl === null) closeCheckout();
  }, [isOpen, checkoutUrl, closeCheckout]);

  useEffect(() => {
    if (closedPayment?.status === "abandoned") closeScreen();
    else if (closedPayment) router.replace(`/payments/${closedPayment.id}`);
  }, [closedPayment]);

  return (
    <Screen header={<StackHeader title={t("checkout.title")} navigation="close" />}>
      {isOpen && checkoutUrl && returnUrl ? (
        <CheckoutView url={checkoutUrl} returnUrl={returnUrl} onReturn={closeCheckout} />
      ) : (
        <ScrollBody>
          {isOpen ? (
            <QueryFallback query={paymentQuery} skeleton={<CardsSkeleton heights={[320]} />} />
          ) : (
            <EmptyState
              illustration={hasCloseFailed ? "antenna" : "hourglass"}
              title={t("payments.stateTitles.confirming")}
              description={t(hasCloseFailed ? "checkout.unreachable" : "checkout.checking")}
              actionLabel={hasCloseFailed ? t("common.retry") : undefined}
              onAction={closeCheckout}
            />
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}
