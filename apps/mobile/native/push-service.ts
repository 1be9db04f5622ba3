import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { NotificationCategory } from "@/lib/api/types";
import type { PushService } from "@/lib/device-services";
import { i18n } from "@/lib/i18n";
import { ANSWER_ACTIONS, ANSWERABLE_CATEGORY, PUSH_URGENCIES } from "@/lib/push-categories";

const CHANNEL_IMPORTANCES = {
  urgent: Notifications.AndroidImportance.HIGH,
  normal: Notifications.AndroidImportance.DEFAULT,
};

// Without a handler, a push that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

async function createAndroidChannels(): Promise<void> {
  for (const category of Object.keys(PUSH_URGENCIES) as NotificationCategory[]) {
    await Notifications.setNotificationChannelAsync(category, {
      name: i18n.t(`push.channels.${category}`),
      importance: CHANNEL_IMPORTANCES[PUSH_URGENCIES[category]],
      enableVibrate: true,
    });
  }
}

async function registerAnswerActions(): Promise<void> {
  await Notifications.setNotificationCategoryAsync(
    ANSWERABLE_CATEGORY,
    ANSWER_ACTIONS.map((action) => ({
      identifier: action,
      buttonTitle: i18n.t(`entryRequests.${action}`),
      // A stopped app receives an action only if the action opens it.
      options: { opensAppToForeground: true, isAuthenticationRequired: true },
    })),
  );
}

export const pushService: PushService = {
  requestPermission: async () => {
    // Android 13 shows its permission dialog only after a channel exists.
    if (Platform.OS === "android") await createAndroidChannels();
    await registerAnswerActions();
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
  getToken: async () => {
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return `${type}:${data}`;
  },
  subscribeToResponses: (onResponse) => {
    const forwardResponse = (response: Notifications.NotificationResponse) => {
      // The next subscriber would otherwise receive this response again.
      Notifications.clearLastNotificationResponse();
      const { identifier, content } = response.notification.request;
      // Android keeps a notification on screen after one of its actions is pressed.
      void Notifications.dismissNotificationAsync(identifier);
      const action = ANSWER_ACTIONS.find((name) => name === response.actionIdentifier) ?? "open";
      onResponse({ action, data: content.data });
    };
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) forwardResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(forwardResponse);
    return () => subscription.remove();
  },
  unregisterDevice: async () => {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },
};
