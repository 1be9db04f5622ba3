import { dismissAllNotificationsAsync, scheduleNotificationAsync } from "expo-notifications";
import { Platform } from "react-native";

import type { PushService } from "@/lib/device-services";
import { pushService } from "@/native/push-service";

import { getFakePushToken, pollRecordedPushes, type RecordedPush } from "./push-messages";

function presentLocalNotification({ title, body, data }: RecordedPush): void {
  void scheduleNotificationAsync({
    content: { title, body, data, categoryIdentifier: data.category },
    trigger: Platform.OS === "android" ? { channelId: String(data.category) } : null,
  });
}

/** Shows the fake sender's pushes as local notifications while the app runs. */
export function createPhonePushService(apiUrl: string): PushService {
  pollRecordedPushes(apiUrl, presentLocalNotification);
  return {
    ...pushService,
    getToken: getFakePushToken,
    unregisterDevice: dismissAllNotificationsAsync,
  };
}
