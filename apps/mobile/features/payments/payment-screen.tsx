import { router, useLocalSearchParams } from "expo-router";
import { type RefObject, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import { QueryBody } from "@/components/query-body";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { Button } from "@/components/ui/button";
import { Card, RowGroup } from "@/components/ui/card";
import { Field } from "@/components/ui/field";
import { MenuRow } from "@/components/ui/list-row";
import { CardsSkeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { PhotoGallery } from "@/features/photos/photo-gallery";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useSharing } from "@/hooks/use-sharing";
import type { PaymentResponse } from "@/lib/api/types";

import { ManagerPaymentActions } from "./manager-payment-actions";
import { getPaymentState } from "./payment-state";
import { PaymentTicket } from "./payment-ticket";
import { usePaymentQuery, useVerifyPaymentMutation } from "./queries";

interface PaymentActionsProps {
  payment: PaymentResponse;
  ticketRef: RefObject<View | null>;
}

function PaymentActions({ payment, ticketRef }: PaymentActionsProps) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const sharing = useSharing();
  const verifyMutation = useVerifyPaymentMutation(payment.id);
  const state = getPaymentState(payment);
  const isAwaitingGateway = state === "confirming" || state === "open";
  const hasEndedUnpaid = payment.status !== "initiated" && payment.status !== "success";
  return (
    <>
      {state === "paid" && (
        <Button
          label={t("receipt.share")}
          icon="share"
          onPress={() => sharing.shareViewImage(ticketRef)}
        />
      )}
      {isAwaitingGateway && verifyMutation.data?.status === "initiated" && (
        <Text variant="secondary" role="alert" className="pb-1 text-center">
          {t("payments.stillWaiting")}
        </Text>
      )}
      {isAwaitingGateway && (
        <Button
          label={t("payments.checkAgain")}
          icon="refresh"
          isBusy={verifyMutation.isPending}
          onPress={verifyMutation.mutate}
        />
      )}
      {role === "resident" && hasEndedUnpaid && (
        <Button
          label={t("payments.seeOutstanding")}
          onPress={() => router.dismissTo("/payments")}
        />
      )}
      {role === "manager" && <ManagerPaymentActions payment={payment} />}
    </>
  );
}

export function PaymentScreen() {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { paymentId } = useLocalSearchParams<{ paymentId: string }>();
  const paymentQuery = usePaymentQuery(paymentId);
  const ticketRef = useRef<View>(null);
  return (
    <Screen
      header={<StackHeader title={t("receipt.title")} />}
      footer={
        paymentQuery.data && <PaymentActions payment={paymentQuery.data} ticketRef={ticketRef} />
      }
    >
      <QueryBody query={paymentQuery} skeleton={<CardsSkeleton heights={[480]} />}>
        {(payment) => (
          <>
            {payment.managerNote !== null && (
              <Card>
                <Field label={t("receipt.officeNote")}>
                  <Text variant="emphasis">{payment.managerNote}</Text>
                </Field>
              </Card>
            )}
            <PaymentTicket ref={ticketRef} payment={payment} />
            {payment.photoIds.length > 0 && (
              <Field label={t("receipt.proof")}>
                <PhotoGallery photoIds={payment.photoIds} />
              </Field>
            )}
            {role === "manager" && (
              <RowGroup>
                <MenuRow
                  icon="request-quote"
                  title={t("billing.openCharge")}
                  onPress={() => router.push(`/charges/${payment.chargeId}`)}
                />
              </RowGroup>
            )}
          </>
        )}
      </QueryBody>
    </Screen>
  );
}
