import AsyncStorage from "@react-native-async-storage/async-storage";

import type { InviteSummary } from "@/lib/api/types";

import { listStorageKeys, readStoredValue, readStoredValues } from "./json-storage";

const KEY_PREFIX = "inviteUse:";

/** A single-entry invite that this phone admitted. The server or the cache may not know yet. */
interface InviteUse {
  inviteId: string;
  usedAt: string;
  validTo: string;
}

export async function recordInviteUse(invite: InviteSummary, usedAt: string): Promise<void> {
  if (invite.type !== "single") return;
  const use: InviteUse = { inviteId: invite.id, usedAt, validTo: invite.validTo };
  await AsyncStorage.setItem(KEY_PREFIX + invite.id, JSON.stringify(use));
}

export function findInviteUse(inviteId: string): Promise<InviteUse | undefined> {
  return readStoredValue(KEY_PREFIX + inviteId);
}

export async function deleteExpiredInviteUses(serverTime: string): Promise<void> {
  for (const use of await readStoredValues<InviteUse>(await listStorageKeys(KEY_PREFIX))) {
    if (Date.parse(use.validTo) < Date.parse(serverTime))
      await AsyncStorage.removeItem(KEY_PREFIX + use.inviteId);
  }
}
