import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MessageThread } from "@/components/thread/message-thread";
import type { ThreadMessage } from "@/components/thread/thread-message";
import { EmptyState } from "@/components/ui/empty-state";
import { ReportSheet } from "@/features/reports/report-sheet";
import { flattenPages } from "@/lib/api/paging";
import type { ConversationResponse, DirectMessageResponse } from "@/lib/api/types";

import { useDirectMessagesQuery } from "./queries";
import { useMarkRead } from "./use-mark-read";

export function DirectMessageThread({ conversation }: { conversation: ConversationResponse }) {
  const { t } = useTranslation();
  const peerId = conversation.peer.id;
  const messagesQuery = useDirectMessagesQuery(peerId);
  const [reportedMessageId, setReportedMessageId] = useState<string | null>(null);
  useMarkRead(peerId, flattenPages(messagesQuery.data));

  function buildMessage({ id, authorId, body, isRemoved }: DirectMessageResponse): ThreadMessage {
    if (isRemoved) return { kind: "system", body: t("conversations.removed") };
    if (authorId !== peerId) return { kind: "own", body };
    return { kind: "other", body, onOpenActions: () => setReportedMessageId(id) };
  }

  return (
    <>
      <MessageThread
        query={messagesQuery}
        buildMessage={buildMessage}
        emptyState={
          <EmptyState
            illustration={conversation.sendRestriction ? "chat" : "guest"}
            title={t(
              conversation.sendRestriction
                ? "conversations.emptyTitle"
                : "conversations.startTitle",
            )}
            description={t("conversations.startDescription")}
          />
        }
      />
      {reportedMessageId !== null && (
        <ReportSheet
          targetType="directMessage"
          targetId={reportedMessageId}
          onClose={() => setReportedMessageId(null)}
        />
      )}
    </>
  );
}
