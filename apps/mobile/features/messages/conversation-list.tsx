import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useDisclosure } from "@/hooks/use-disclosure";
import { flattenPages } from "@/lib/api/paging";

import { ConversationRow } from "./conversation-row";
import { useConversationsQuery } from "./queries";
import { RecipientSheet } from "./recipient-sheet";

export function ConversationList() {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const conversationsQuery = useConversationsQuery();
  const recipientSheet = useDisclosure();
  const hasConversations = flattenPages(conversationsQuery.data).length > 0;
  return (
    <>
      <PagedList
        query={conversationsQuery}
        header={
          hasConversations && (
            <Button
              label={t("conversations.new")}
              icon="edit"
              variant="secondary"
              onPress={recipientSheet.open}
            />
          )
        }
        renderItem={(conversation) => <ConversationRow conversation={conversation} />}
        emptyState={
          <EmptyState
            illustration="chat"
            title={t("conversations.emptyTitle")}
            description={t(`conversations.emptyDescriptions.${role}`)}
            actionLabel={t("conversations.new")}
            onAction={recipientSheet.open}
          />
        }
      />
      {recipientSheet.isOpen && <RecipientSheet onClose={recipientSheet.close} />}
    </>
  );
}
