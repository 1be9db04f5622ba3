import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card, RowGroup } from "@/components/ui/card";
import { Illustration } from "@/components/ui/illustration";
import { Chevron, ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useMoney } from "@/hooks/use-money";
import type { BalanceResponse } from "@/lib/api/types";

import { LargeAmount } from "./large-amount";

function openPayments(): void {
  router.push("/payments");
}

/** The household's outstanding total, for Home. */
export function BalanceCard({ balance }: { balance: BalanceResponse }) {
  const { t } = useTranslation();
  const money = useMoney();
  const isLargeText = useIsLargeText();
  if (balance.outstandingCount === 0) {
    return (
      <RowGroup>
        <ListRow
          leading={<Illustration name="receipt" />}
          title={t("payments.paidUpTitle")}
          subtitle={t("payments.seeHistory")}
          trailing={<Chevron />}
          onPress={() => router.push("/payments?section=history")}
        />
      </RowGroup>
    );
  }
  return (
    <Card className={isLargeText ? "" : "flex-row items-center"}>
      <View className={isLargeText ? "" : "flex-1"}>
        <Text variant="secondary">
          {t("payments.unpaidCount", { count: balance.outstandingCount })}
        </Text>
        <LargeAmount amountMinor={balance.outstandingAmountMinor} />
        {balance.overdueCount > 0 && (
          <Text variant="label" color="danger">
            {t("payments.overdueAmount", {
              amount: money.formatAmount(balance.overdueAmountMinor),
            })}
          </Text>
        )}
        {balance.pendingCount > 0 && (
          <Text variant="secondary">
            {t("payments.pendingCount", { count: balance.pendingCount })}
          </Text>
        )}
      </View>
      {balance.pendingCount < balance.outstandingCount ? (
        <Button label={t("payments.pay")} size="small" onPress={openPayments} />
      ) : (
        <Button
          label={t("payments.view")}
          size="small"
          variant="secondary"
          onPress={openPayments}
        />
      )}
    </Card>
  );
}
