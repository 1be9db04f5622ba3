import AsyncStorage from "@react-native-async-storage/async-storage";

import type {
  EntrySummary,
  QueuedExit,
  QueuedInviteEntry,
  QueuedManualEntry,
} from "@/lib/api/types";

import { eraseStoredCache } from "./cache-storage";
import { listStorageKeys, readStoredValues } from "./json-storage";

export type NewQueueItem = {
  estateId: string;
  /** What the screens show until the server has the item. */
  entry: EntrySummary;
} & (
  | { kind: "entry"; body: QueuedInviteEntry | QueuedManualEntry }
  | { kind: "exit"; body: QueuedExit }
);

export type QueueItem = NewQueueItem & {
  /** By the phone's own clock, without the server offset, in epoch milliseconds. */
  queuedAt: number;
  isRejected?: boolean;
};

// The keys lack the account prefix, so the queue outlives a sign-out.
function getKeyPrefix(estateId: string): string {
  return `gateQueue:${estateId}:`;
}

// With a key for each item, no write can overwrite another item.
function getItemKey(item: QueueItem): string {
  return `${getKeyPrefix(item.estateId)}${item.kind}:${item.entry.id}`;
}

export function getItemTime(item: QueueItem): number {
  return Date.parse(item.kind === "entry" ? item.body.inAt : item.body.outAt);
}

/** Returns the entries and then the exits, each oldest first, so no exit precedes its entry. */
export async function readQueue(estateId: string): Promise<QueueItem[]> {
  const items = await readStoredValues<QueueItem>(await listStorageKeys(getKeyPrefix(estateId)));
  items.sort((left, right) => getItemTime(left) - getItemTime(right));
  return [
    ...items.filter(({ kind }) => kind === "entry"),
    ...items.filter(({ kind }) => kind === "exit"),
  ];
}

export async function writeQueueItem(item: QueueItem): Promise<void> {
  const writeItem = () => AsyncStorage.setItem(getItemKey(item), JSON.stringify(item));
  try {
    await writeItem();
  } catch {
    // The storage may be full. The cache can be downloaded again, and the item cannot.
    await eraseStoredCache();
    await writeItem();
  }
}

export function deleteQueueItem(item: QueueItem): Promise<void> {
  return AsyncStorage.removeItem(getItemKey(item));
}
