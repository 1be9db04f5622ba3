import { http, HttpResponse, type JsonBodyType } from "msw";
import { setupServer } from "msw/node";

import type { ErrorCode } from "@/lib/api/types";

import { buildSnapshot } from "./gate-factories";

type Method = "get" | "post" | "put" | "patch" | "delete";

export const API_URL = "http://127.0.0.1:9";

export const mockServer = setupServer(
  http.get(`${API_URL}/capabilities`, () =>
    HttpResponse.json({ sms: true, push: true, publicUrl: "https://gate.example.com" }),
  ),
  http.post(`${API_URL}/auth/renew`, () => new HttpResponse(null, { status: 204 })),
  http.get(`${API_URL}/gate/cache`, () => HttpResponse.json(buildSnapshot())),
  // A test mocks only what it asserts on; other screens in the stack show their error state.
  http.get(`${API_URL}/*`, () =>
    HttpResponse.json({ code: "notFound", message: "", fieldErrors: {} }, { status: 404 }),
  ),
);

/** Answers `path` with `body`. The returned mock is called with each request's JSON body. */
export function mockResponse(
  method: Method,
  path: string,
  body: JsonBodyType,
  init?: ResponseInit,
): jest.Mock {
  const onRequest = jest.fn();
  mockServer.use(
    http[method](API_URL + path, async ({ request }) => {
      const isJson = request.headers.get("Content-Type") === "application/json";
      onRequest(isJson ? JSON.parse((await request.text()) || "null") : null);
      return HttpResponse.json(body, init);
    }),
  );
  return onRequest;
}

export function mockApiError(
  method: Method,
  path: string,
  status: number,
  code: ErrorCode,
  field?: string,
): jest.Mock {
  return mockResponse(
    method,
    path,
    { code, message: code, fieldErrors: field ? { [field]: [code] } : {} },
    { status },
  );
}

export function mockNetworkError(method: Method, path: string): void {
  mockServer.use(http[method](API_URL + path, () => HttpResponse.error()));
}
