import AsyncStorage from "@react-native-async-storage/async-storage";

import type { GateCacheResponse } from "@/lib/api/types";
import { ACCOUNT_KEY_PREFIX } from "@/lib/storage";

import { listStorageKeys, readStoredValue, readStoredValues } from "./json-storage";

/** Android cannot read back a value over about 2 MB. This many of each record stay below it. */
export const RECORDS_PER_KEY = 500;

const CACHE_KEY_PREFIX = `${ACCOUNT_KEY_PREFIX}gateCache:`;
const HEADER_KEY = `${CACHE_KEY_PREFIX}header`;

/** The server's last snapshot, and everything that has changed since it. */
export interface CacheSource {
  snapshot: GateCacheResponse;
  changes: GateCacheResponse | null;
}

interface CacheHeader extends Pick<CacheSource, "changes"> {
  snapshotTime: string;
  chunkKeys: string[];
}

function splitSnapshot(snapshot: GateCacheResponse): Map<string, GateCacheResponse> {
  const { invites, entries, units, generatedAt } = snapshot;
  const recordCount = Math.max(invites.length, entries.length, units.length);
  const chunksByKey = new Map<string, GateCacheResponse>();
  for (let start = 0; start < recordCount; start += RECORDS_PER_KEY) {
    const end = start + RECORDS_PER_KEY;
    chunksByKey.set(`${CACHE_KEY_PREFIX}${generatedAt}:${start}`, {
      ...snapshot,
      invites: invites.slice(start, end),
      entries: entries.slice(start, end),
      units: units.slice(start, end),
    });
  }
  return chunksByKey;
}

export async function eraseStoredCache(): Promise<void> {
  await AsyncStorage.multiRemove(await listStorageKeys(CACHE_KEY_PREFIX));
}

export async function writeStoredCache({ snapshot, changes }: CacheSource): Promise<void> {
  const chunksByKey = splitSnapshot(snapshot);
  const snapshotTime = snapshot.generatedAt;
  if ((await readStoredValue<CacheHeader>(HEADER_KEY))?.snapshotTime !== snapshotTime) {
    // Android's 6 MB of storage cannot hold two large snapshots at once.
    await eraseStoredCache();
    for (const [key, chunk] of chunksByKey) await AsyncStorage.setItem(key, JSON.stringify(chunk));
  }
  const header: CacheHeader = { snapshotTime, chunkKeys: [...chunksByKey.keys()], changes };
  await AsyncStorage.setItem(HEADER_KEY, JSON.stringify(header));
}

/** Returns null unless the whole cache is stored. */
export async function readStoredCache(): Promise<CacheSource | null> {
  const header = await readStoredValue<CacheHeader>(HEADER_KEY);
  if (!header) return null;
  const chunks = await readStoredValues<GateCacheResponse>(header.chunkKeys);
  if (chunks.length !== header.chunkKeys.length) return null;
  const snapshot = {
    isSnapshot: true,
    generatedAt: header.snapshotTime,
    invites: chunks.flatMap((chunk) => chunk.invites),
    entries: chunks.flatMap((chunk) => chunk.entries),
    units: chunks.flatMap((chunk) => chunk.units),
  };
  return { snapshot, changes: header.changes };
}
