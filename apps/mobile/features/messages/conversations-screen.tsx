import { useTranslation } from "react-i18next";

import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { TabHeader } from "@/features/shell/tab-header";

import { ConversationList } from "./conversation-list";

export function ConversationsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t("conversations.title")} />}>
      <ConversationList />
    </Screen>
  );
}

export function ConversationsTabScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t("conversations.title")} />}>
      <ConversationList />
    </Screen>
  );
}
