import { useTranslation } from "react-i18next";

import { ConfirmedActionRow } from "@/components/confirmed-action-row";
import { QueryContent } from "@/components/query-body";
import { Screen } from "@/components/screen";
import { ScrollBody } from "@/components/scroll-body";
import { StackHeader } from "@/components/stack-header";
import { IconBadge } from "@/components/ui/avatar";
import { RowGroup } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { GroupTitle } from "@/components/ui/section-title";
import { RowsSkeleton } from "@/components/ui/skeleton";

import { EntryRetentionRow } from "./entry-retention-row";
import { useDeleteAccountMutation, useRetentionPolicyQuery } from "./queries";

const DATA_CATEGORIES = [
  { name: "profile", icon: "person" },
  { name: "household", icon: "home" },
  { name: "messages", icon: "forum" },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const policyQuery = useRetentionPolicyQuery();
  const deleteMutation = useDeleteAccountMutation();
  return (
    <Screen header={<StackHeader title={t("privacy.title")} />}>
      <ScrollBody onRefresh={policyQuery.refetch}>
        <GroupTitle title={t("privacy.visibilityTitle")} />
        <RowGroup>
          {DATA_CATEGORIES.map(({ name, icon }) => (
            <ListRow
              key={name}
              leading={<IconBadge icon={icon} />}
              title={t(`privacy.categories.${name}.title`)}
              subtitle={t(`privacy.categories.${name}.description`)}
            />
          ))}
        </RowGroup>
        <GroupTitle title={t("privacy.retentionTitle")} />
        <QueryContent query={policyQuery} skeleton={<RowsSkeleton rowCount={2} />}>
          {({ visitorDataRetentionDays, entryRetentionDays }) => (
            <RowGroup>
              <ListRow
                leading={<IconBadge icon="auto-delete" tone="info" />}
                title={t("privacy.visitorData")}
                subtitle={t("privacy.erasedAfter", {
                  period: t("privacy.days", { count: visitorDataRetentionDays }),
                })}
              />
              <EntryRetentionRow dayCount={entryRetentionDays} />
            </RowGroup>
          )}
        </QueryContent>
        <RowGroup>
          <ConfirmedActionRow
            icon="delete-outline"
            tone="danger"
            title={t("privacy.delete")}
            subtitle={t("privacy.deleteHint")}
            confirmation={{
              title: t("privacy.deleteTitle"),
              description: t("privacy.deleteDescription"),
              confirmLabel: t("privacy.confirmDelete"),
            }}
            mutation={deleteMutation}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
