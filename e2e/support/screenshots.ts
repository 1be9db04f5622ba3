import AxeBuilder from "@axe-core/playwright";
import type { Page, Request } from "@playwright/test";

import { type Account, createAccount, devApi } from "./api";
import { expect, type Session, test } from "./fixtures";
import { SCREEN_STATES, type ScreenState, simulateState } from "./screen-states";

/** The states of a screen that loads no data of its own, such as a form. */
export const STATIC_STATES: ScreenState[] = ["filled", "small"];

/** The states of a screen that shows one record, which cannot be empty. */
export const DETAIL_STATES = SCREEN_STATES.filter((state) => state !== "empty");

const AXE_RULES = [
  "color-contrast",
  "label",
  "button-name",
  "aria-command-name",
  "aria-input-field-name",
  "aria-toggle-field-name",
  "aria-progressbar-name",
  "image-alt",
  "role-img-alt",
  "link-name",
  "nested-interactive",
];

interface ScreenDefinition<User extends Session | null> {
  /** The start of the file names, such as `resident/home`. */
  name: string;
  getUser: () => Promise<User>;
  path: string | ((user: User) => Promise<string>);
  /** Steps from the opened route to the picture. The last one waits for its result. */
  interact?: (page: Page, user: User) => Promise<void>;
  states?: readonly ScreenState[];
}

/** Returns a `getUser` for a person in the seed, by first name in lower case. */
export function selectSeedUser(key: string): () => Promise<Account> {
  return async () => {
    const userId = (await devApi.get<Record<string, string>>("/dev/seed-users"))[key];
    if (!userId) throw new Error(`key=${key} is not a seed user`);
    return createAccount(userId);
  };
}

/** Returns an `interact` that opens a sheet with the first button named `name`. */
export function openSheetWith(name: string | RegExp): (page: Page) => Promise<void> {
  return async (page) => {
    await page.getByRole("button", { name, exact: true }).first().click();
    await page.getByRole("dialog").waitFor();
  };
}

/** Returns a set that holds the unfinished requests of `page`. */
function trackPendingRequests(page: Page): Set<Request> {
  const pendingRequests = new Set<Request>();
  page.on("request", (request) => pendingRequests.add(request));
  page.on("requestfinished", (request) => pendingRequests.delete(request));
  page.on("requestfailed", (request) => pendingRequests.delete(request));
  return pendingRequests;
}

async function waitForState(
  page: Page,
  state: ScreenState,
  pendingRequests: Set<Request>,
): Promise<void> {
  const skeletons = page.getByRole("progressbar", { name: "Loading" });
  if (state === "loading") return skeletons.first().waitFor();
  await page.waitForLoadState("networkidle");
  await expect(skeletons).toHaveCount(0);
  if (state === "offline") {
    // "networkidle" occurs once per navigation, so it misses data and images that load later.
    await expect.poll(() => pendingRequests.size).toBe(0);
    await page.context().setOffline(true);
    await page
      .getByText(/offline/i)
      .filter({ visible: true })
      .first()
      .waitFor();
  }
}

/** Saves each state of a screen in both themes, and checks its contrast and labels with axe. */
export function captureScreen<User extends Session | null>({
  name,
  getUser,
  path,
  interact,
  states = SCREEN_STATES,
}: ScreenDefinition<User>): void {
  for (const state of states) {
    test(`${name} ${state}`, async ({ createPhone }) => {
      const user = await getUser();
      const page = await createPhone(user);
      const pendingRequests = trackPendingRequests(page);
      await simulateState(page, state);
      await page.goto(typeof path === "string" ? path : await path(user));
      await page.getByRole("heading").first().waitFor();
      await interact?.(page, user);
      await waitForState(page, state, pendingRequests);

      for (const colorScheme of ["dark", "light"] as const) {
        await page.emulateMedia({ colorScheme });
        // axe runs first, which also gives the new theme time to render.
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .withRules(AXE_RULES)
          .analyze();
        await page.screenshot({
          path: `screenshots/${name}-${state}-${colorScheme}.png`,
          animations: "disabled",
        });
        expect
          .soft(
            violations.flatMap(({ id, nodes }) =>
              nodes.map((node) => `${node.failureSummary} (${id}) ${node.html}`),
            ),
          )
          .toEqual([]);
      }
      await page.unrouteAll({ behavior: "ignoreErrors" });
    });
  }
}
