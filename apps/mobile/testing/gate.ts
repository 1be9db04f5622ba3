import { screen } from "@testing-library/react-native";
import { http, HttpResponse } from "msw";

import type { QueueItem } from "@/features/gate-offline/queue-storage";
import type { GateCacheResponse, GateSyncRequest } from "@/lib/api/types";

import { buildInvite, NOW } from "./factories";
import { buildEntry, buildSnapshot } from "./gate-factories";
import { API_URL, mockNetworkError, mockResponse, mockServer } from "./mock-server";
import { renderRoute, type TestUser } from "./render-route";

export async function typePasscode(user: TestUser, code = "004217"): Promise<void> {
  for (const digit of code) await user.press(screen.getByLabelText(digit));
}

export function mockUnreachableServer(): void {
  mockNetworkError("get", "/*");
  mockNetworkError("post", "/*");
}

/** Opens the Gate screen and waits for its cache, which holds `buildInvite()` by default. */
export async function renderCachedGate(fields: Partial<GateCacheResponse> = {}): Promise<TestUser> {
  const headers = { Date: new Date(NOW).toUTCString() };
  mockResponse("get", "/gate/cache", buildSnapshot({ invites: [buildInvite()], ...fields }), {
    headers,
  });
  const user = await renderRoute("/gate", { role: "guard" });
  await screen.findByText(/(saved|Ready) for offline use$/);
  return user;
}

export async function renderOfflineGate(
  fields: Partial<GateCacheResponse> = {},
): Promise<TestUser> {
  const user = await renderCachedGate(fields);
  mockUnreachableServer();
  return user;
}

/** Stores every entry except `rejectedId`. The returned mock is called with each request's body. */
export function mockSync(rejectedId?: string): jest.Mock {
  const onRequest = jest.fn();
  mockServer.use(
    http.post<never, GateSyncRequest>(`${API_URL}/gate/sync`, async ({ request }) => {
      const body = await request.json();
      onRequest(body);
      const results = body.entries?.map(({ id }) => ({
        kind: "entry",
        id,
        status: id === rejectedId ? "rejected" : "stored",
      }));
      return HttpResponse.json({ results });
    }),
  );
  return onRequest;
}

/** Never answers `path`. The returned mock is called with each request's body. */
export function mockUnansweredPost(path: string): jest.Mock {
  const onRequest = jest.fn();
  mockServer.use(
    http.post(API_URL + path, async ({ request }) => {
      onRequest(await request.json());
      return new Promise<never>(() => undefined);
    }),
  );
  return onRequest;
}

export function buildQueuedExit(entryId: string, outAt = NOW): QueueItem {
  return {
    kind: "exit",
    estateId: "estate-1",
    queuedAt: Date.parse(NOW),
    body: { entryId, outAt },
    entry: buildEntry({ id: entryId }),
  };
}

export function buildQueueItem(id: string, estateId = "estate-1"): QueueItem {
  return {
    kind: "entry",
    estateId,
    queuedAt: Date.parse(NOW),
    body: { id, inviteId: "invite-9", method: "code", guardId: "previous-guard", inAt: NOW },
    entry: buildEntry({ id, visitorName: `Visitor ${id}` }),
  };
}
