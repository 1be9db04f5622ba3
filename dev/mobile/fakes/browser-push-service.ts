import type { PushResponse, PushService } from "@/lib/device-services";
import { i18n } from "@/lib/i18n";
import { ANSWER_ACTIONS, ANSWERABLE_CATEGORY } from "@/lib/push-categories";

import { getFakePushToken, pollRecordedPushes, type RecordedPush } from "./push-messages";

const BANNER_DURATION_MS = 15_000;
const TRAY_STYLE = "position:fixed;inset:8px 8px auto;z-index:99999;display:grid;gap:8px";
const BANNER_STYLE =
  "padding:12px 14px 0;border-radius:16px;background:#3a3a3c;color:#fff;font:14px/20px system-ui";
const BUTTON_STYLE = "padding:12px 20px 12px 0;border:0;background:none;color:#9cf;font:inherit";

const responseListeners = new Set<(response: PushResponse) => void>();

function createElement(
  tagName: string,
  style: string,
  ...children: (Node | string)[]
): HTMLElement {
  const element = document.createElement(tagName);
  element.style.cssText = style;
  element.append(...children);
  return element;
}

function createBanner({ title, body, data }: RecordedPush): HTMLElement {
  const banner = createElement("section", BANNER_STYLE);
  banner.ariaLabel = `Push: ${title}`;
  banner.append(createElement("b", "", title), createElement("div", "", body));

  function addButton(label: string, action?: PushResponse["action"]): void {
    const button = createElement("button", BUTTON_STYLE, label);
    button.onclick = () => {
      banner.remove();
      if (action) responseListeners.forEach((listener) => listener({ action, data }));
    };
    banner.append(button);
  }

  addButton("Open", "open");
  if (data.category === ANSWERABLE_CATEGORY)
    ANSWER_ACTIONS.forEach((action) => addButton(i18n.t(`entryRequests.${action}`), action));
  addButton("Dismiss");
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  return banner;
}

function readPermission(): Promise<boolean> {
  return Promise.resolve(localStorage.getItem("push-permission") !== "denied");
}

/**
 * Shows the fake sender's pushes as banners over the preview. Set `push-permission` in
 * localStorage to `denied` to see the refusal. An automated browser gets banners only if it is
 * `granted`, because they would cover the controls under test.
 */
export function createBrowserPushService(apiUrl: string): PushService {
  const tray = document.body.appendChild(createElement("div", TRAY_STYLE));
  const permission = localStorage.getItem("push-permission");
  if (navigator.webdriver ? permission === "granted" : permission !== "denied")
    pollRecordedPushes(apiUrl, (push) => tray.prepend(createBanner(push)));
  return {
    requestPermission: readPermission,
    hasPermission: readPermission,
    getToken: getFakePushToken,
    subscribeToResponses: (onResponse) => {
      responseListeners.add(onResponse);
      return () => void responseListeners.delete(onResponse);
    },
    unregisterDevice: () => Promise.resolve(tray.replaceChildren()),
  };
}
