import { onlineManager, type QueryClient, useQuery } from "@tanstack/react-query";

import { useCurrentUser } from "@/hooks/use-current-user";
import { useIsOnline } from "@/hooks/use-is-online";
import { getApiError, isTransientError } from "@/lib/api/errors";
import { getGateCache, syncGateQueue } from "@/lib/api/generated";
import { getGateCacheQueryKey } from "@/lib/api/generated/@tanstack/react-query.gen";
import { invalidateOperations } from "@/lib/api/invalidation";
import type { GateCacheResponse } from "@/lib/api/types";
import { selectAccessScope, useSessionStore } from "@/stores/session-store";

import {
  type CacheSource,
  eraseStoredCache,
  RECORDS_PER_KEY,
  writeStoredCache,
} from "./cache-storage";
import { deleteExpiredInviteUses } from "./invite-uses";
import { loadGateCache, reloadQueue, setGateCache } from "./local-queries";
import {
  deleteQueueItem,
  type NewQueueItem,
  type QueueItem,
  readQueue,
  writeQueueItem,
} from "./queue-storage";

const GATE_REQUEST_TIMEOUT_MS = 2000;
const DOWNLOAD_TIMEOUT_MS = 45_000;
const UPLOAD_BATCH_SIZE = 50;

/** Returns null when the caller must fall back to the cache or the queue. */
export async function sendGateRequest<Result>(
  sendRequest: (signal: AbortSignal) => Promise<{ data: Result }>,
): Promise<Result | null> {
  if (!onlineManager.isOnline()) return null;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), GATE_REQUEST_TIMEOUT_MS);
  try {
    return (await sendRequest(controller.signal)).data;
  } catch (error) {
    // A write with an expired session is queued for the next sign-in.
    if (isTransientError(error) || getApiError(error)?.code === "unauthenticated") return null;
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

/** Adds `ageSeconds`, from which the server detects an invite that a changed clock made valid. */
function buildEntryBody({ body, queuedAt }: Extract<QueueItem, { kind: "entry" }>) {
  if (body.method === "manual") return body;
  return { ...body, ageSeconds: Math.max(0, Math.round((Date.now() - queuedAt) / 1000)) };
}

async function uploadBatch(items: QueueItem[], signal: AbortSignal): Promise<void> {
  const body = {
    entries: items.filter((item) => item.kind === "entry").map(buildEntryBody),
    exits: items.filter((item) => item.kind === "exit").map((item) => item.body),
  };
  const { results } = (await syncGateQueue({ body, signal })).data;
  for (const item of items) {
    const result = results.find(({ kind, id }) => kind === item.kind && id === item.entry.id);
    if (result?.status === "stored") await deleteQueueItem(item);
    // The guard can have replaced or removed an already rejected item during the request.
    if (result?.status === "rejected" && !item.isRejected)
      await writeQueueItem({ ...item, isRejected: true });
  }
}

async function uploadQueue(
  client: QueryClient,
  estateId: string,
  signal: AbortSignal,
): Promise<void> {
  const items = await readQueue(estateId);
  for (let start = 0; start < items.length; start += UPLOAD_BATCH_SIZE) {
    await uploadBatch(items.slice(start, start + UPLOAD_BATCH_SIZE), signal);
    void invalidateOperations(client, ["listOnPremises"]);
    await reloadQueue(client);
  }
}

async function downloadCache(
  snapshot: GateCacheResponse | undefined,
  signal: AbortSignal,
): Promise<CacheSource> {
  const query = { since: snapshot?.generatedAt };
  const { data } = await getGateCache({ query, signal, timeout: DOWNLOAD_TIMEOUT_MS });
  if (!snapshot || data.isSnapshot) return { snapshot: data, changes: null };
  // The changes are stored under one key.
  const fitsOneKey = data.invites.length + data.entries.length <= RECORDS_PER_KEY;
  return fitsOneKey ? { snapshot, changes: data } : downloadCache(undefined, signal);
}

async function refreshCache(
  client: QueryClient,
  signal: AbortSignal,
): Promise<{ isStored: boolean }> {
  const accessScope = selectAccessScope(useSessionStore.getState());
  const source = await downloadCache((await loadGateCache(client))?.snapshot, signal);
  setGateCache(client, source);
  await deleteExpiredInviteUses(source.snapshot.generatedAt);
  const [write] = await Promise.allSettled([writeStoredCache(source)]);
  const isStored = write.status === "fulfilled";
  const hasSignedOut = selectAccessScope(useSessionStore.getState()) !== accessScope;
  if (!isStored || hasSignedOut) await eraseStoredCache();
  return { isStored };
}

/** Uploads the queue and then refreshes the cache: on mount, reconnection and foreground. */
export function useGateSyncQuery(refetchInterval?: number) {
  const { estateId } = useCurrentUser();
  return useQuery({
    queryKey: getGateCacheQueryKey(),
    queryFn: async ({ client, signal }) => {
      // A failed upload must not prevent the refresh.
      const [upload] = await Promise.allSettled([uploadQueue(client, estateId, signal)]);
      const refresh = await refreshCache(client, signal);
      if (upload.status === "rejected") throw upload.reason;
      return refresh;
    },
    refetchInterval,
    meta: { persist: false },
  });
}

/** Concurrent calls share one sync, and none interrupts a slow download. */
export async function requestGateSync(queryClient: QueryClient): Promise<void> {
  const filters = { queryKey: getGateCacheQueryKey() };
  const joinOrStartSync = () => queryClient.refetchQueries(filters, { cancelRefetch: false });
  // A sync in progress can predate the change, so another one follows it.
  if (queryClient.isFetching(filters) > 0) await joinOrStartSync();
  await joinOrStartSync();
}

/** Resolves once `item` is in the phone's storage, without waiting for the server. */
export async function enqueueItem(queryClient: QueryClient, item: NewQueueItem): Promise<void> {
  await writeQueueItem({ ...item, queuedAt: Date.now() });
  await reloadQueue(queryClient);
  void requestGateSync(queryClient);
}

/** False also when the phone reports a connection but the last sync failed. */
export function useIsGateOnline(): boolean {
  const isOnline = useIsOnline();
  const { errorUpdatedAt, dataUpdatedAt } = useGateSyncQuery();
  return isOnline && errorUpdatedAt <= dataUpdatedAt;
}
