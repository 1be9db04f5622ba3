import { randomUUID } from "node:crypto";

import AsyncStorage from "@react-native-async-storage/async-storage";

import { eraseAccountStorage } from "@/lib/storage";
import { buildInvite } from "@/testing/factories";
import { buildQueueItem } from "@/testing/gate";
import { buildSnapshot } from "@/testing/gate-factories";

import { type CacheSource, readStoredCache, writeStoredCache } from "./cache-storage";
import { readQueue, writeQueueItem } from "./queue-storage";

function buildSource(inviteCount: number, name = "Oluwafunmilayo Adébáyọ̀"): CacheSource {
  const invites = Array.from({ length: inviteCount }, () =>
    buildInvite({
      id: randomUUID(),
      unitId: randomUUID(),
      hostId: randomUUID(),
      guestName: name,
      hostName: name,
    }),
  );
  return { snapshot: buildSnapshot({ invites }), changes: null };
}

async function listValueBytes(): Promise<number[]> {
  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return pairs.map(([, value]) => Buffer.byteLength(String(value)));
}

test("reads back 5,000 invites", async () => {
  const source = buildSource(5000);

  await writeStoredCache(source);

  expect(await readStoredCache()).toEqual(source);
});

test("keeps each value under Android's 2 MB, with the longest names", async () => {
  await writeStoredCache(buildSource(5000, "😀".repeat(80)));

  expect(Math.max(...(await listValueBytes()))).toBeLessThan(2_000_000);
});

test("takes under half of Android's 6 MB after replacing a snapshot of 5,000 invites", async () => {
  const { snapshot } = buildSource(5000);
  await writeStoredCache({ snapshot, changes: null });

  await writeStoredCache({
    snapshot: { ...snapshot, generatedAt: "2027-01-09T15:00:00Z" },
    changes: null,
  });

  expect((await listValueBytes()).reduce((sum, bytes) => sum + bytes)).toBeLessThan(3 * 2 ** 20);
});

test("ignores a cache that lacks a chunk", async () => {
  await writeStoredCache(buildSource(501));

  await AsyncStorage.removeItem("account:gateCache:2027-01-09T13:05:00Z:500");

  expect(await readStoredCache()).toBeNull();
});

test("sign-out erases the cache and keeps the queue", async () => {
  await writeStoredCache(buildSource(1));
  await writeQueueItem(buildQueueItem("entry-1"));

  await eraseAccountStorage();

  expect(await AsyncStorage.getAllKeys()).toEqual(["gateQueue:estate-1:entry:entry-1"]);
});

test("erases the cache when storage is too full for a queue item", async () => {
  await writeStoredCache(buildSource(1));
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("SQLITE_FULL"));

  await writeQueueItem(buildQueueItem("entry-1"));

  expect(await readQueue("estate-1")).toHaveLength(1);
  expect(await readStoredCache()).toBeNull();
});
