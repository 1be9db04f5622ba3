import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PagedList } from "@/components/paged-list";
import { EmptyState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useMoney } from "@/hooks/use-money";
import type { DebtorResponse } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";

import { formatHouseholdName } from "./household-name";
import { useDebtorsQuery } from "./queries";

const MAX_BADGE_LABEL_LENGTH = 4;

function DebtorRow({ debtor }: { debtor: DebtorResponse }) {
  const { t } = useTranslation();
  const money = useMoney();
  const estateTime = useEstateTime();
  const overdueDayCount = -estateTime.getDayOffset(debtor.earliestDueDate);
  const dueText =
    overdueDayCount > 0
      ? t("charges.daysOverdue", { count: overdueDayCount })
      : t("charges.due", { date: estateTime.formatDate(debtor.earliestDueDate) });
  const isLargeText = useIsLargeText();
  const isLabelInBadge = !isLargeText && debtor.unitLabel.length <= MAX_BADGE_LABEL_LENGTH;
  return (
    <Touchable
      className="flex-row items-center gap-3 px-4 py-3.5"
      onPress={() => router.push(`/statements/${debtor.id}`)}
    >
      {!isLargeText && (
        <View className="h-11 w-11 items-center justify-center rounded-full bg-surface-raised">
          {isLabelInBadge ? (
            <Text variant="label" maxFontSizeMultiplier={1}>
              {debtor.unitLabel}
            </Text>
          ) : (
            <Icon name="home" color="foreground-secondary" />
          )}
        </View>
      )}
      <View className="flex-1">
        <View className="flex-row flex-wrap gap-x-3">
          <Text variant="rowTitle" numberOfLines={2} className="max-w-full">
            {joinDetails(!isLabelInBadge && debtor.unitLabel, formatHouseholdName(debtor, 1))}
          </Text>
          <Text
            variant="rowTitle"
            color={overdueDayCount > 0 ? "danger" : undefined}
            className={isLargeText ? "" : "ml-auto"}
          >
            {money.formatAmount(debtor.outstandingAmountMinor)}
          </Text>
        </View>
        <Text variant="secondary">
          {joinDetails(t("charges.count", { count: debtor.outstandingCount }), dueText)}
        </Text>
      </View>
    </Touchable>
  );
}

interface DebtorListProps {
  header?: ReactNode;
  searchTerm?: string;
}

export function DebtorList({ header, searchTerm = "" }: DebtorListProps) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useDebtorsQuery(searchTerm)}
      header={header}
      renderItem={(debtor) => <DebtorRow debtor={debtor} />}
      emptyState={
        searchTerm ? (
          <EmptyState
            illustration="search"
            title={t("common.noMatchesTitle")}
            description={t("billing.noDebtorMatches")}
          />
        ) : (
          <EmptyState
            illustration="check"
            title={t("billing.noDebtorsTitle")}
            description={t("billing.noDebtorsDescription")}
          />
        )
      }
    />
  );
}
