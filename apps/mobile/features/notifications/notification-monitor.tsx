import { usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { z } from "zod";

import { useAnswerMutation } from "@/features/entry-requests/queries";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useDeviceServices } from "@/hooks/use-device-services";
import type { PushResponse } from "@/lib/device-services";

import { useInboxSubscription, useMarkSeenMutation } from "./queries";
import { useOpenLink } from "./use-open-link";

const STATUSES_BY_ACTION = { approve: "approved", decline: "declined" } as const;

const pushDataSchema = z.object({
  notificationId: z.string(),
  userId: z.string(),
  sourceId: z.string(),
  link: z.string(),
});

/** Keeps the inbox current, and acts on a press on a push, also the one that started the app. */
export function NotificationMonitor() {
  const user = useCurrentUser();
  const { pushService } = useDeviceServices();
  const openLink = useOpenLink();
  const answerMutation = useAnswerMutation();
  const markSeenMutation = useMarkSeenMutation();
  // The redirect from "/" would replace a screen that opened before it.
  const isNavigationReady = usePathname() !== "/";
  useInboxSubscription();

  const handleResponse = useEffectEvent(({ action, data }: PushResponse) => {
    const push = pushDataSchema.safeParse(data).data;
    if (push?.userId !== user.id) return;
    // The answer is not a route parameter, because any link could then open the gate.
    if (action !== "open")
      answerMutation.mutate({ requestId: push.sourceId, status: STATUSES_BY_ACTION[action] });
    markSeenMutation.mutate({ notificationId: push.notificationId });
    openLink(push.link);
  });

  useEffect(() => {
    if (isNavigationReady)
      return pushService.subscribeToResponses((response) => handleResponse(response));
  }, [pushService, isNavigationReady]);

  return null;
}
