import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MessageComposer } from "@/components/thread/message-composer";
import { ThreadNotice } from "@/components/thread/message-thread";
import { UnblockButton } from "@/features/blocks/unblock-button";
import type { ConversationResponse } from "@/lib/api/types";
import { getFirstName } from "@/lib/text-format";

import { CONVERSATION_OPERATIONS, sendMessageToPeer } from "./queries";

const MAX_DIRECT_MESSAGE_LENGTH = 2000;

export function ConversationFooter({ conversation }: { conversation: ConversationResponse }) {
  const { t } = useTranslation();
  const { peer, sendRestriction } = conversation;
  const name = getFirstName(peer.name);
  // Once shown, the composer stays mounted, so that a new restriction does not discard its draft.
  const [hasComposer, setHasComposer] = useState(false);
  if (!sendRestriction && !hasComposer) setHasComposer(true);

  return (
    <>
      {sendRestriction && (
        <ThreadNotice message={t(`conversations.restrictions.${sendRestriction}`, { name })} />
      )}
      {sendRestriction === "blockedByCaller" ? (
        <UnblockButton userId={peer.id} name={peer.name} />
      ) : (
        hasComposer && (
          <MessageComposer
            label={t("conversations.messagePerson", { name })}
            maxLength={MAX_DIRECT_MESSAGE_LENGTH}
            sendMessage={(draft) => sendMessageToPeer(peer.id, draft)}
            invalidates={CONVERSATION_OPERATIONS}
          />
        )
      )}
    </>
  );
}
