import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ConfirmedActionRow } from "@/components/confirmed-action-row";
import { QueryBody } from "@/components/query-body";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { Card, RowGroup } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Illustration } from "@/components/ui/illustration";
import { MenuRow } from "@/components/ui/list-row";
import { GroupTitle } from "@/components/ui/section-title";
import { CardsSkeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { UserRow } from "@/features/people/user-row";
import { useMoney } from "@/hooks/use-money";
import type { UnitDetailResponse } from "@/lib/api/types";

import { HouseholdDebtBanner } from "./household-debt";
import { useMoveOutMutation, useUnitQuery } from "./queries";

interface UnitProps {
  unit: UnitDetailResponse;
}

function UnitSummary({ unit: { id, label, members } }: UnitProps) {
  const { t } = useTranslation();
  return (
    <Card className="flex-row items-center">
      <Illustration name="estate" size={64} />
      <View className="flex-1">
        <Text variant="title">{label}</Text>
        <Text variant="secondary">
          {members.length > 0
            ? t("units.residentCount", { count: members.length })
            : t("units.vacant")}
        </Text>
      </View>
      <IconButton
        icon="edit"
        variant="plain"
        label={t("units.rename")}
        onPress={() => router.push({ pathname: `/units/${id}/edit`, params: { label } })}
      />
    </Card>
  );
}

function BalanceRow({ unit: { balance, householdId } }: UnitProps) {
  const { t } = useTranslation();
  const amount = useMoney().formatAmount(balance.outstandingAmountMinor);
  const hasDebt = balance.outstandingCount > 0;
  return (
    <MenuRow
      icon="account-balance-wallet"
      tone={hasDebt ? "warning" : "success"}
      title={hasDebt ? t("units.owes", { amount }) : t("units.owesNothing")}
      subtitle={t("units.seeStatement")}
      onPress={() => router.push(`/statements/${householdId}`)}
    />
  );
}

function MoveOutRow({ unit }: UnitProps) {
  const { t } = useTranslation();
  const name = unit.members[0]?.name;
  return (
    <ConfirmedActionRow
      icon="local-shipping"
      tone="danger"
      title={t("moveOut.action")}
      subtitle={t("moveOut.hint")}
      confirmation={{
        title: t("moveOut.title", { label: unit.label }),
        description: t("moveOut.description", { name, count: unit.members.length }),
        confirmLabel: t("moveOut.confirm"),
      }}
      mutation={useMoveOutMutation(unit)}
    >
      <HouseholdDebtBanner unit={unit} />
    </ConfirmedActionRow>
  );
}

export function UnitScreen() {
  const { t } = useTranslation();
  const { unitId } = useLocalSearchParams<{ unitId: string }>();
  return (
    <Screen header={<StackHeader title={t("fields.unit")} />}>
      <QueryBody query={useUnitQuery(unitId)} skeleton={<CardsSkeleton heights={[96, 220, 72]} />}>
        {(unit) => (
          <>
            <UnitSummary unit={unit} />
            <GroupTitle title={t("units.household")} />
            <RowGroup>
              {unit.members.map((member) => (
                <UserRow key={member.id} user={member} />
              ))}
              <MenuRow
                icon="person-add"
                title={t("people.addTitles.resident")}
                onPress={() =>
                  router.push({
                    pathname: "/users/new",
                    params: { role: "resident", unitId, unitLabel: unit.label },
                  })
                }
              />
            </RowGroup>
            <RowGroup>
              <BalanceRow unit={unit} />
              {unit.members.length > 0 && <MoveOutRow unit={unit} />}
            </RowGroup>
          </>
        )}
      </QueryBody>
    </Screen>
  );
}
