import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { StatusPill } from "@/components/ui/status-pill";
import { Text } from "@/components/ui/text";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useMoney } from "@/hooks/use-money";
import type { ListPaymentsData, PaymentResponse } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";

import { AmountColumn } from "./amount-column";
import { getPaymentState, PAYMENT_STATE_STYLES } from "./payment-state";
import { usePaymentsQuery } from "./queries";

export function PaymentRow({ payment }: { payment: PaymentResponse }) {
  const { t } = useTranslation();
  const isManager = useCurrentUser().role === "manager";
  const day = useEstateTime().formatDay(payment.createdAt);
  const money = useMoney(payment);
  const state = getPaymentState(payment);
  return (
    <ListRow
      title={joinDetails(isManager && payment.unitLabel, payment.chargeTitle)}
      subtitle={joinDetails(day, t(`payments.methods.${payment.method}`))}
      onPress={() => router.push(`/payments/${payment.id}`)}
      trailing={
        <AmountColumn amountText={money.formatAmount(payment.amountMinor)}>
          <StatusPill
            tone={PAYMENT_STATE_STYLES[state].tone}
            label={t(`payments.states.${state}`)}
          />
        </AmountColumn>
      }
    >
      <Text variant="caption">{payment.reference}</Text>
    </ListRow>
  );
}

interface PaymentListProps {
  filters?: ListPaymentsData["query"];
  header?: ReactNode;
}

export function PaymentList({ filters, header }: PaymentListProps) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={usePaymentsQuery(filters)}
      header={header}
      renderItem={(payment) => <PaymentRow payment={payment} />}
      emptyState={
        <EmptyState
          illustration="receipt"
          title={t("payments.noHistoryTitle")}
          description={t("payments.noHistoryDescription")}
        />
      }
    />
  );
}
