import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { ENTRY_OPERATIONS } from "@/features/entries/queries";
import { findInviteUse, recordInviteUse } from "@/features/gate-offline/invite-uses";
import { loadGateCache } from "@/features/gate-offline/local-queries";
import {
  checkCachedInvite,
  type GateCheck,
  recheckInvite,
} from "@/features/gate-offline/offline-check";
import { enqueueItem, sendGateRequest } from "@/features/gate-offline/queries";
import { readQueue } from "@/features/gate-offline/queue-storage";
import { type MutationHandlers, useApiMutation } from "@/hooks/use-api-mutation";
import { useCurrentUser } from "@/hooks/use-current-user";
import { checkInvite, recordEntry } from "@/lib/api/generated";
import type {
  GateCheckRequest,
  GateCheckResult,
  InviteSummary,
  RecordEntryRequest,
} from "@/lib/api/types";
import { getServerInstant, getServerTime } from "@/stores/device-store";

import { playCheckFeedback } from "./check-result";

async function rejectIfUsedOnThisPhone(check: GateCheck): Promise<GateCheck> {
  if (check.result !== "valid" || !check.invite) return check;
  const use = await findInviteUse(check.invite.id);
  if (!use) return check;
  return { ...check, result: "alreadyUsed", invite: { ...check.invite, lastUsedAt: use.usedAt } };
}

export function useCheckInviteMutation(handlers: MutationHandlers<GateCheck>) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { estateId } = useCurrentUser();

  async function checkOffline(body: GateCheckRequest): Promise<GateCheck> {
    const [cache, queue] = await Promise.all([loadGateCache(queryClient), readQueue(estateId)]);
    return checkCachedInvite(cache, queue, body, getServerTime());
  }

  return useApiMutation({
    sendRequest: async (body: GateCheckRequest) => {
      const serverCheck = await sendGateRequest((signal) => checkInvite({ body, signal }));
      return { data: await rejectIfUsedOnThisPhone(serverCheck ?? (await checkOffline(body))) };
    },
    failureMessage: t("gate.checkFailed"),
    playFeedback: playCheckFeedback,
    ...handlers,
  });
}

/** The result is "valid" once the entry is stored. Any other is the phone's own rejection. */
export function useRecordEntryMutation(
  invite: InviteSummary,
  handlers: MutationHandlers<GateCheckResult>,
) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const guard = useCurrentUser();

  function enqueueEntry(body: RecordEntryRequest, inAt: string): Promise<void> {
    const { unitLabel, visitorKind, guestName: visitorName } = invite;
    const { id, inviteId } = body;
    const plate = body.plate || null;
    return enqueueItem(queryClient, {
      kind: "entry",
      estateId: guard.estateId,
      body: { ...body, guardId: guard.id, inAt },
      entry: { id, inviteId, unitLabel, visitorName, visitorKind, plate, inAt, outAt: null },
    });
  }

  return useApiMutation({
    sendRequest: async (body: RecordEntryRequest): Promise<{ data: GateCheckResult }> => {
      const inAt = getServerInstant();
      // This precedes the request, because the entry itself makes the cached invite used.
      const localResult = recheckInvite(await loadGateCache(queryClient), invite, Date.parse(inAt));
      const storedEntry = await sendGateRequest((signal) => recordEntry({ body, signal }));
      if (!storedEntry && localResult !== "valid") return { data: localResult };
      // The server may have stored a request that timed out. The shared id makes them one entry.
      if (!storedEntry) await enqueueEntry(body, inAt);
      await recordInviteUse(invite, inAt).catch((error: unknown) => {
        // Once the server has the entry, it rejects a second use itself.
        if (!storedEntry) throw error;
      });
      return { data: "valid" };
    },
    failureMessage: t("gate.recordFailed"),
    playFeedback: (result) => playCheckFeedback({ result }),
    invalidates: ENTRY_OPERATIONS,
    ...handlers,
  });
}
