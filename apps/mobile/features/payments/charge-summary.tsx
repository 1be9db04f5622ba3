import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { StatusPill } from "@/components/ui/status-pill";
import { Text } from "@/components/ui/text";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import type { ChargeResponse, ChargeStatus } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";
import type { Tone } from "@/lib/theme";

import { LargeAmount } from "./large-amount";

const STATUS_TONES: Record<ChargeStatus, Tone> = {
  unpaid: "warning",
  pending: "warning",
  paid: "success",
  void: "neutral",
};

const LAYOUTS = {
  sideBySide: { heading: "flex-row items-center", amount: "flex-row items-center", text: "flex-1" },
  stacked: { heading: "items-start", amount: "", text: "self-stretch" },
};

export function isOutstanding({ status }: ChargeResponse): boolean {
  return status === "unpaid" || status === "pending";
}

/** Counts from the due date, so that a cached charge also turns overdue at midnight. */
export function useOverdueDayCount(charge: ChargeResponse): number {
  const dayOffset = useEstateTime().getDayOffset(charge.dueDate);
  return isOutstanding(charge) && dayOffset < 0 ? -dayOffset : 0;
}

export function ChargeStatusPill({ charge }: { charge: ChargeResponse }) {
  const { t } = useTranslation();
  const overdueDayCount = useOverdueDayCount(charge);
  if (overdueDayCount > 0 && charge.status === "unpaid")
    return (
      <StatusPill tone="danger" label={t("charges.daysOverdue", { count: overdueDayCount })} />
    );
  return (
    <StatusPill tone={STATUS_TONES[charge.status]} label={t(`charges.statuses.${charge.status}`)} />
  );
}

interface ChargeSummaryProps extends PropsWithChildren {
  charge: ChargeResponse;
  /** Shown beside the amount, or below it with large text. */
  action?: ReactNode;
}

export function ChargeSummary({ charge, action, children }: ChargeSummaryProps) {
  const { t } = useTranslation();
  const date = useEstateTime().formatDate(charge.dueDate);
  const isOverdue = useOverdueDayCount(charge) > 0;
  const dueText = t(isOverdue ? "charges.wasDue" : "charges.due", { date });
  const classes = useIsLargeText() ? LAYOUTS.stacked : LAYOUTS.sideBySide;
  return (
    <Card>
      <View className={`gap-3 ${classes.heading}`}>
        <View className={classes.text}>
          <Text variant="rowTitle">{charge.title}</Text>
          <Text variant="secondary">{joinDetails(t(`charges.kinds.${charge.kind}`), dueText)}</Text>
        </View>
        <ChargeStatusPill charge={charge} />
      </View>
      <View className={`gap-3 ${classes.amount}`}>
        <View className={classes.text}>
          <LargeAmount amountMinor={charge.amountMinor} color={isOverdue ? "danger" : undefined} />
        </View>
        {action}
      </View>
      {children}
    </Card>
  );
}
