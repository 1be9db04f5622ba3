import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ConfirmedActionRow } from "@/components/confirmed-action-row";
import { RowGroup } from "@/components/ui/card";
import { MenuRow } from "@/components/ui/list-row";
import { GroupTitle } from "@/components/ui/section-title";
import { LastMemberWarning } from "@/features/units/household-debt";
import type { UserResponse } from "@/lib/api/types";

import { useRemoveUserMutation, useSuspendUserMutation } from "./queries";

export function MembershipActions({ user }: { user: UserResponse }) {
  const { t } = useTranslation();
  const suspendMutation = useSuspendUserMutation(user);
  const removeMutation = useRemoveUserMutation(user);
  const { id, name, role, status, unitId, unitLabel } = user;
  return (
    <>
      <GroupTitle title={t("people.manage")} />
      <RowGroup>
        <MenuRow
          icon="edit"
          title={t("people.edit")}
          onPress={() => router.push(`/users/${id}/edit`)}
        />
        {unitId !== null && (
          <MenuRow
            icon="home"
            title={t("people.openUnit", { label: unitLabel })}
            onPress={() => router.navigate(`/units/${unitId}`)}
          />
        )}
        {unitId !== null && (
          <MenuRow
            icon="swap-horiz"
            title={t("people.move")}
            onPress={() => router.push(`/users/${id}/unit/edit`)}
          />
        )}
        {status === "verified" && (
          <ConfirmedActionRow
            icon="block"
            tone="warning"
            title={t("people.suspend")}
            subtitle={t("people.suspendHint")}
            confirmation={{
              title: t("people.suspendTitle", { name }),
              description: t(`people.suspendDescriptions.${role}`),
              confirmLabel: t("people.suspend"),
            }}
            mutation={suspendMutation}
          />
        )}
        <ConfirmedActionRow
          icon="person-remove"
          tone="danger"
          title={t("people.remove")}
          subtitle={t("people.removeHint")}
          confirmation={{
            title: t("people.removeTitle", { name }),
            description: t(`people.removeDescriptions.${role}`),
            confirmLabel: t("people.confirmRemove"),
          }}
          mutation={removeMutation}
        >
          {unitId !== null && <LastMemberWarning unitId={unitId} />}
        </ConfirmedActionRow>
      </RowGroup>
    </>
  );
}
