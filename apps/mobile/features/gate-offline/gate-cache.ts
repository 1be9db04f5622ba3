import type { CachedInvite, CachedUnit, EntrySummary } from "@/lib/api/types";

import type { CacheSource } from "./cache-storage";
import type { QueueItem } from "./queue-storage";

export interface GateCache {
  snapshot: CacheSource["snapshot"];
  /** The server's time at the last download. */
  updatedAt: string;
  invitesByCode: Map<string, CachedInvite>;
  invitesByQrToken: Map<string, CachedInvite>;
  entries: EntrySummary[];
  units: CachedUnit[];
}

/** A record in `newer` replaces the one with its id in `older`. */
function mergeRecords<Item extends { id: string }>(older: Item[], newer: Item[] = []): Item[] {
  return [...new Map([...older, ...newer].map((item) => [item.id, item])).values()];
}

export function buildGateCache({ snapshot, changes }: CacheSource): GateCache {
  const invites = mergeRecords(snapshot.invites, changes?.invites);
  return {
    snapshot,
    updatedAt: (changes ?? snapshot).generatedAt,
    invitesByCode: new Map(invites.map((invite) => [invite.code, invite])),
    invitesByQrToken: new Map(invites.map((invite) => [invite.qrToken, invite])),
    entries: mergeRecords(snapshot.entries, changes?.entries),
    units: mergeRecords(snapshot.units, changes?.units),
  };
}

/** Returns who is inside as far as this phone knows, newest first. */
export function listLocalOnPremises(cache: GateCache | null, queue: QueueItem[]): EntrySummary[] {
  const exitedIds = new Set(
    queue.filter(({ kind }) => kind === "exit").map(({ entry }) => entry.id),
  );
  const queuedEntries = queue.map(({ entry }) => entry);
  return mergeRecords(queuedEntries, cache?.entries)
    .filter((entry) => entry.outAt === null && !exitedIds.has(entry.id))
    .sort((left, right) => Date.parse(right.inAt) - Date.parse(left.inAt));
}
