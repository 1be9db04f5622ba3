import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { isQueryRejected, QueryFallback } from "@/components/query-body";
import { Screen } from "@/components/screen";
import { ScrollBody } from "@/components/scroll-body";
import { StackHeader } from "@/components/stack-header";
import { IconButton } from "@/components/ui/icon-button";
import { Sheet } from "@/components/ui/sheet";
import { RowsSkeleton } from "@/components/ui/skeleton";
import { BlockConfirmation } from "@/features/blocks/block-confirmation";
import { useDisclosure } from "@/hooks/use-disclosure";
import type { PublicProfileResponse } from "@/lib/api/types";
import { formatUserRole } from "@/lib/user-format";

import { ConversationFooter } from "./conversation-footer";
import { DirectMessageThread } from "./direct-message-thread";
import { useConversationQuery } from "./queries";

function BlockButton({ peer }: { peer: PublicProfileResponse }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <IconButton
        icon="block"
        variant="plain"
        label={t("blocks.blockNamed", { name: peer.name })}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title={t("blocks.confirmTitle", { name: peer.name })} onClose={sheet.close}>
          <BlockConfirmation
            userId={peer.id}
            name={peer.name}
            onSuccess={sheet.close}
            onClose={sheet.close}
          />
        </Sheet>
      )}
    </>
  );
}

export function ConversationScreen() {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const conversationQuery = useConversationQuery(userId);
  const conversation = conversationQuery.data;

  if (!conversation || isQueryRejected(conversationQuery)) {
    return (
      <Screen header={<StackHeader title={t("conversations.title")} />}>
        <ScrollBody>
          <QueryFallback query={conversationQuery} skeleton={<RowsSkeleton rowCount={3} />} />
        </ScrollBody>
      </Screen>
    );
  }

  const { peer, sendRestriction } = conversation;
  return (
    // A link can change `userId` in place, and a draft must not carry over to another person.
    <Screen
      key={peer.id}
      header={
        <StackHeader
          title={peer.name}
          subtitle={formatUserRole({ ...peer, trade: null })}
          trailing={sendRestriction !== "blockedByCaller" && <BlockButton peer={peer} />}
        />
      }
      footer={<ConversationFooter conversation={conversation} />}
    >
      <DirectMessageThread conversation={conversation} />
    </Screen>
  );
}
