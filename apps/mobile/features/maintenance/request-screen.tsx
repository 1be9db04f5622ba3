import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { isQueryRejected } from "@/components/query-body";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { MessageComposer } from "@/components/thread/message-composer";
import { MessageThread, ThreadNotice } from "@/components/thread/message-thread";
import { ThreadFallback } from "@/components/thread/thread-fallback";
import { useMarkSourceRead } from "@/features/notifications/use-mark-source-read";
import { useCurrentUser } from "@/hooks/use-current-user";
import type { MaintenanceRequestResponse } from "@/lib/api/types";
import { getFirstName } from "@/lib/text-format";

import {
  MESSAGE_OPERATIONS,
  sendMaintenanceMessage,
  useMaintenanceMessagesQuery,
  useMaintenanceRequestQuery,
} from "./queries";
import { RequestActions } from "./request-actions";
import { buildThreadMessage, MAX_TEXT_LENGTH } from "./request-format";
import { RequestStatusPill } from "./request-status-pill";
import { RequestContacts, RequestSummary } from "./request-summary";

function RequestFooter({ request }: { request: MaintenanceRequestResponse }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  if (request.status === "closed") return <ThreadNotice message={t("maintenance.thread.closed")} />;

  const recipientName = role === "worker" ? request.reporterName : request.workerName;
  return (
    <MessageComposer
      label={
        recipientName && role !== "manager"
          ? t("maintenance.thread.writeTo", { name: getFirstName(recipientName) })
          : t("maintenance.thread.write")
      }
      maxLength={MAX_TEXT_LENGTH}
      sendMessage={(draft) => sendMaintenanceMessage(request.id, draft)}
      invalidates={MESSAGE_OPERATIONS}
    />
  );
}

export function RequestScreen() {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  const requestQuery = useMaintenanceRequestQuery(requestId);
  const messagesQuery = useMaintenanceMessagesQuery(requestId);
  const request = isQueryRejected(requestQuery) ? undefined : requestQuery.data;
  const audience = currentUser.role === "worker" ? "worker" : "other";
  useMarkSourceRead(request?.id);

  return (
    <Screen
      header={
        <StackHeader
          title={t(request ? `maintenance.titles.${request.category}` : "maintenance.title")}
          trailing={request && <RequestStatusPill status={request.status} />}
        />
      }
      footer={request && <RequestFooter request={request} />}
    >
      {request ? (
        <MessageThread
          query={messagesQuery}
          buildMessage={(message) => buildThreadMessage(message, currentUser.id)}
          emptyState={<ThreadNotice message={t("maintenance.thread.empty")} />}
          header={
            <>
              <RequestSummary request={request} />
              <RequestContacts request={request} />
              <RequestActions request={request} />
            </>
          }
        />
      ) : (
        <ThreadFallback
          query={requestQuery}
          notFoundState={{
            illustration: "tools",
            title: t(`maintenance.notFound.${audience}.title`),
            description: t(`maintenance.notFound.${audience}.description`),
          }}
        />
      )}
    </Screen>
  );
}
