import { useTranslation } from "react-i18next";

import { QueryBody } from "@/components/query-body";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Text } from "@/components/ui/text";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { RulesResponse } from "@/lib/api/types";

import { useRulesQuery } from "./queries";

function RuleSections({ rules }: { rules: RulesResponse }) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  if (rules.sections.length === 0) {
    return (
      <EmptyState
        illustration="rules"
        title={t("rules.emptyTitle")}
        description={t("rules.emptyDescription")}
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
      {rules.sections.map((section, index) => (
        <Card key={section.id}>
          <Text variant="heading" role="heading">
            <Text variant="heading" color="accent-text">
              {index + 1}.{" "}
            </Text>
            {section.title}
          </Text>
          <Text selectable>{section.body}</Text>
        </Card>
      ))}
    </>
  );
}

export function RulesScreen() {
  const { t } = useTranslation();
  const rulesQuery = useRulesQuery();
  return (
    <Screen header={<StackHeader title={t("rules.title")} />}>
      <QueryBody query={rulesQuery}>{(rules) => <RuleSections rules={rules} />}</QueryBody>
    </Screen>
  );
}
