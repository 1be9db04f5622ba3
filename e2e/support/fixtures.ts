import { test as baseTest, type BrowserContext, expect, type Page } from "@playwright/test";

import type { CurrentUserResponse } from "@/lib/api/types";

import type { ApiClient } from "./api";
import { API_URL, PREVIEW_URL } from "./environment";
import { TestEstate } from "./estate";

export interface Session {
  api: ApiClient;
  user: CurrentUserResponse | null;
}

interface Fixtures {
  estate: TestEstate;
  /** Creates a phone with its own storage, without opening the app. Null is signed out. */
  createPhone: (session: Session | null) => Promise<Page>;
  /** Opens the app on a phone of its own. */
  openApp: (session: Session | null, path?: string) => Promise<Page>;
}

function buildLocalStorage(session: Session | null): { name: string; value: string }[] {
  const apiEntry = { name: "api-url", value: API_URL };
  if (!session) return [apiEntry];
  const state = { isSignedIn: true, user: session.user };
  return [
    apiEntry,
    { name: "session-token", value: session.api.token },
    { name: "session", value: JSON.stringify({ state, version: 0 }) },
  ];
}

export const test = baseTest.extend<Fixtures>({
  estate: async ({}, use) => use(await TestEstate.create()),

  createPhone: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await use(async (session) => {
      const origins = [{ origin: PREVIEW_URL, localStorage: buildLocalStorage(session) }];
      const context = await browser.newContext({ storageState: { cookies: [], origins } });
      contexts.push(context);
      context.on("weberror", (webError) => uncaughtErrors.push(webError.error()));
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  openApp: async ({ createPhone }, use) => {
    await use(async (session, path = "/") => {
      const page = await createPhone(session);
      await page.goto(path);
      return page;
    });
  },
});

export { expect };
