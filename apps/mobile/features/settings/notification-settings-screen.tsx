import { useTranslation } from "react-i18next";

import { QueryBody } from "@/components/query-body";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { RowGroup } from "@/components/ui/card";
import { RowsSkeleton } from "@/components/ui/skeleton";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import type { NotificationSetting } from "@/lib/api/types";

import { useNotificationSettingMutation, useNotificationSettingsQuery } from "./queries";

function CategorySwitch({ category, isEnabled }: NotificationSetting) {
  const { t } = useTranslation();
  const mutation = useNotificationSettingMutation();
  return (
    <SwitchRow
      title={t(`notificationSettings.categories.${category}.title`)}
      subtitle={t(`notificationSettings.categories.${category}.description`)}
      value={mutation.isPending ? mutation.variables.isEnabled : isEnabled}
      onChange={(value) => mutation.mutate({ category, isEnabled: value })}
    />
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t("notificationSettings.title")} />}>
      <QueryBody query={useNotificationSettingsQuery()} skeleton={<RowsSkeleton />}>
        {({ categories }) => (
          <>
            <Text variant="secondary">{t("notificationSettings.introduction")}</Text>
            <RowGroup>
              {categories.map((setting) => (
                <CategorySwitch key={setting.category} {...setting} />
              ))}
            </RowGroup>
          </>
        )}
      </QueryBody>
    </Screen>
  );
}
