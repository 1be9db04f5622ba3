import type { Page, Route } from "@playwright/test";

import { API_URL, SMALL_PHONE_VIEWPORT } from "./environment";

export const SCREEN_STATES = ["filled", "small", "empty", "loading", "error", "offline"] as const;
export type ScreenState = (typeof SCREEN_STATES)[number];

const LONG_NAME = "Oluwafunmilayo Chukwuemeka Adébáyọ̀-Onyekachukwu Abdulrahman";
const NINE_DIGIT_AMOUNT_MINOR = 98_765_432_100;
const SESSION_PATH = /^\/(me|capabilities|health\/.*|dev\/.*)$/;

function enlargeValue(key: string, value: unknown): unknown {
  if (/^(name|title)$|Name$/.test(key) && typeof value === "string") return LONG_NAME;
  return key.endsWith("Minor") && value ? NINE_DIGIT_AMOUNT_MINOR : value;
}

function clearValue(key: string, value: unknown): unknown {
  if (Array.isArray(value)) return [];
  if (key === "nextCursor") return null;
  return /(Count|Minor)$/.test(key) ? 0 : value;
}

/** Intercepts the reads of a screen's data. The session's own requests pass through. */
async function interceptReads(
  page: Page,
  handleRead: (route: Route) => Promise<void>,
): Promise<void> {
  await page.route(
    (url) => url.origin === API_URL && !SESSION_PATH.test(url.pathname),
    (route) => (route.request().method() === "GET" ? handleRead(route) : route.fallback()),
  );
}

async function rewriteJson(
  route: Route,
  reviver: (key: string, value: unknown) => unknown,
): Promise<void> {
  const response = await route.fetch({ maxRetries: 2 });
  const isJson = response.headers()["content-type"] === "application/json";
  await route.fulfill({
    response,
    json: isJson ? JSON.parse(await response.text(), reviver) : undefined,
  });
}

/** Prepares `page`, before the app opens, so that any screen shows `state`. */
export async function simulateState(page: Page, state: ScreenState): Promise<void> {
  if (state === "small") {
    await page.setViewportSize(SMALL_PHONE_VIEWPORT);
    await interceptReads(page, (route) => rewriteJson(route, enlargeValue));
  } else if (state === "empty") {
    await interceptReads(page, (route) => rewriteJson(route, clearValue));
  } else if (state === "loading") {
    // A route that is never fulfilled leaves its request pending.
    await interceptReads(page, () => Promise.resolve());
  } else if (state === "error") {
    await interceptReads(page, (route) => route.abort());
  }
}
