import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { QueryBody } from "@/components/query-body";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { RulesResponse } from "@/lib/api/types";

import { useRulesQuery } from "./queries";
import { RuleSectionCards } from "./rule-section-cards";

function PublishedRules({ rules, onEdit }: { rules: RulesResponse; onEdit?: () => void }) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  if (rules.sections.length === 0) {
    return (
      <EmptyState
        illustration="rules"
        title={t("rules.emptyTitle")}
        description={t(onEdit ? "rules.editorEmptyDescription" : "rules.emptyDescription")}
        actionLabel={t("rules.write")}
        onAction={onEdit}
      />
    );
  }
  return (
    <>
      {rules.updatedAt !== null && (
        <Text variant="secondary">
          {t("rules.updated", { date: estateTime.formatDate(rules.updatedAt) })}
        </Text>
      )}
      <RuleSectionCards sections={rules.sections} />
    </>
  );
}

export function RulesScreen() {
  const { t } = useTranslation();
  const rulesQuery = useRulesQuery();
  const onEdit = useCurrentUser().role === "manager" ? () => router.push("/rules/edit") : undefined;
  const editButton = onEdit && <IconButton icon="edit" label={t("rules.edit")} onPress={onEdit} />;
  return (
    <Screen header={<StackHeader title={t("rules.title")} trailing={editButton} />}>
      <QueryBody query={rulesQuery}>
        {(rules) => <PublishedRules rules={rules} onEdit={onEdit} />}
      </QueryBody>
    </Screen>
  );
}
