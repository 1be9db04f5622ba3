import { useTranslation } from "react-i18next";

import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";

import { ConversationList } from "./conversation-list";

export function ConversationsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t("conversations.title")} />}>
      <ConversationList />
    </Screen>
  );
}
