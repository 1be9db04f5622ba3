import AsyncStorage from "@react-native-async-storage/async-storage";

import { getDeviceId } from "@/stores/device-store";
import { useSessionStore } from "@/stores/session-store";

const POLL_INTERVAL_MS = 2000;
const MAX_BACKLOG_COUNT = 3;

export interface RecordedPush {
  id: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

export function getFakePushToken(): Promise<string> {
  return Promise.resolve(`android:fake-${getDeviceId()}`);
}

/** Returns the user's pushes that this device has not shown yet, oldest first. */
async function fetchNewPushes(apiUrl: string, userId: string): Promise<RecordedPush[]> {
  const response = await fetch(`${apiUrl}/dev/messages?recipient=${userId}`);
  const { items } = (await response.json()) as { items: RecordedPush[] };
  const storageKey = `latest-push:${userId}`;
  const shownId = await AsyncStorage.getItem(storageKey);
  if (items[0]) await AsyncStorage.setItem(storageKey, items[0].id);
  const shownIndex = items.findIndex(({ id }) => id === shownId);
  return items.slice(0, shownIndex === -1 ? MAX_BACKLOG_COUNT : shownIndex).reverse();
}

/** Calls `onPush` for each push that the server's FakePushSender records for the current user. */
export function pollRecordedPushes(apiUrl: string, onPush: (push: RecordedPush) => void): void {
  async function deliverPushes(): Promise<void> {
    const userId = useSessionStore.getState().user?.id;
    // An unreachable server delivers nothing, like a real push service on an offline phone.
    const pushes = userId ? await fetchNewPushes(apiUrl, userId).catch(() => []) : [];
    pushes.forEach(onPush);
    setTimeout(deliverPushes, POLL_INTERVAL_MS);
  }
  void deliverPushes();
}
