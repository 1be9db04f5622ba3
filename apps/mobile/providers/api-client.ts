import { create as createAxios, isAxiosError } from "axios";

import { getApiError } from "@/lib/api/errors";
import { client } from "@/lib/api/generated/client.gen";
import type { TokenStorage } from "@/lib/device-services";
import { synchronizeClock } from "@/stores/device-store";
import { endSession, useSessionStore } from "@/stores/session-store";

const REQUEST_TIMEOUT_MS = 15_000;

function getToken(): string | undefined {
  return useSessionStore.getState().token ?? undefined;
}

/** A late 401 for the previous user's token must not sign out the current user. */
function isCurrentTokenRejected(error: unknown): boolean {
  return (
    isAxiosError(error) &&
    getApiError(error)?.code === "unauthenticated" &&
    error.config?.headers.Authorization?.toString().replace("Bearer ", "") === getToken()
  );
}

export function configureApiClient(apiUrl: string, tokenStorage: TokenStorage): void {
  const axios = createAxios({ timeout: REQUEST_TIMEOUT_MS });
  axios.interceptors.response.use(
    (response) => {
      if (response.headers.date) synchronizeClock(Date.parse(String(response.headers.date)));
      return response;
    },
    async (error: unknown) => {
      if (isCurrentTokenRejected(error)) await endSession(tokenStorage);
      throw error;
    },
  );
  client.setConfig({ axios, baseURL: apiUrl, auth: getToken });
}
