import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AccentGradient } from "@/components/ui/accent-gradient";
import { Illustration } from "@/components/ui/illustration";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useMoney } from "@/hooks/use-money";
import type { BalanceResponse } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";

import { LargeAmount } from "./large-amount";

const MAX_AMOUNT_LENGTH_BESIDE_ILLUSTRATION = 13;

interface BalanceBannerProps {
  unitLabel: string;
  balance: BalanceResponse;
}

export function BalanceBanner({ unitLabel, balance }: BalanceBannerProps) {
  const { t } = useTranslation();
  const { outstandingAmountMinor, outstandingCount, overdueCount } = balance;
  const amountLength = useMoney().formatAmount(outstandingAmountMinor).length;
  const hasIllustration =
    !useIsLargeText() && amountLength <= MAX_AMOUNT_LENGTH_BESIDE_ILLUSTRATION;
  const countText = joinDetails(
    t("charges.count", { count: outstandingCount }),
    overdueCount > 0 && t("payments.overdueCount", { count: overdueCount }),
  );
  return (
    <AccentGradient className="flex-row items-center gap-2 rounded-card p-5">
      <View className="flex-1">
        <Text variant="label" color="accent-foreground">
          {t("payments.unitOwes", { unit: unitLabel })}
        </Text>
        <LargeAmount
          amountMinor={outstandingAmountMinor}
          variant="display"
          color="accent-foreground"
        />
        <Text variant="label" color="accent-foreground">
          {outstandingCount > 0 ? countText : t("payments.nothingDue")}
        </Text>
      </View>
      {hasIllustration && <Illustration name="card" size={60} />}
    </AccentGradient>
  );
}
