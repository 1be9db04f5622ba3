import { isAxiosError } from "axios";

import { i18n } from "@/lib/i18n";

import type { ErrorResponse } from "./types";

/** Returns the server's error body, or undefined for a network failure or a proxy's page. */
export function getApiError(error: unknown): ErrorResponse | undefined {
  const body = isAxiosError<ErrorResponse | undefined>(error) ? error.response?.data : undefined;
  return body?.code ? body : undefined;
}

/** Returns whether the same request could succeed if it were sent again. */
export function isTransientError(error: unknown): boolean {
  return !isAxiosError(error) || error.response === undefined || error.response.status >= 500;
}

export function getRetryAfterSeconds(error: unknown): number {
  return isAxiosError(error) ? Number(error.response?.headers["retry-after"] ?? 0) : 0;
}

/** Returns the user's words for `error`. The type checker requires a string for every code. */
export function formatApiError(error: unknown): string {
  const code = getApiError(error)?.code;
  if (code === undefined) return i18n.t("common.unreachable");
  // A newer server can send a code that this build does not know.
  if (!i18n.exists(`errors.${code}`)) return i18n.t("errors.internalError");
  const delay = i18n.t("time.minutes", { count: Math.ceil(getRetryAfterSeconds(error) / 60) });
  return i18n.t(`errors.${code}`, { delay });
}
