import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { type MutationHandlers, useApiMutation } from "@/hooks/use-api-mutation";
import { useDeviceServices } from "@/hooks/use-device-services";
import { usePagedQuery } from "@/hooks/use-paged-query";
import {
  registerUser,
  renewSession,
  requestSignInCode,
  revokeAllSessions,
  revokeSession,
  verifySignInCode,
} from "@/lib/api/generated";
import {
  getCapabilitiesOptions,
  getProfileOptions,
  listEstatesInfiniteOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";
import type { RegisterRequest, SessionResponse } from "@/lib/api/types";
import { getDeviceId } from "@/stores/device-store";
import { endSession, setSessionUser, startSession } from "@/stores/session-store";

const UNVERIFIED_POLL_INTERVAL_MS = 5000;
const RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1000;
const SIGN_OUT_TIMEOUT_MS = 3000;

export function useCapabilitiesQuery() {
  return useQuery(getCapabilitiesOptions());
}

/** Returns whether the server can send SMS. It is assumed to until the capabilities have loaded. */
export function useHasSms(): boolean {
  return useCapabilitiesQuery().data?.sms ?? true;
}

export function useProfileQuery({ shouldPoll }: { shouldPoll: boolean }) {
  return useQuery({
    ...getProfileOptions(),
    refetchInterval: shouldPoll && UNVERIFIED_POLL_INTERVAL_MS,
    // The session store holds the copy that a cold start uses.
    meta: { persist: false },
  });
}

/** Renews the session at start-up, and daily on a phone that keeps the app open. */
export function useSessionRenewal(): void {
  useQuery({
    queryKey: ["sessionRenewal"],
    queryFn: async () => (await renewSession()).status,
    staleTime: RENEWAL_INTERVAL_MS,
    refetchInterval: RENEWAL_INTERVAL_MS,
    meta: { persist: false },
  });
}

export function useEstatesQuery(search: string) {
  return usePagedQuery(listEstatesInfiniteOptions({ query: { search } }), {
    keepsPreviousData: true,
  });
}

export function sendSignInCode(identifier: string) {
  return requestSignInCode({ body: { identifier } });
}

export function useRequestCodeMutation(handlers: MutationHandlers<unknown>) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: sendSignInCode,
    failureMessage: t("signIn.requestFailed"),
    ...handlers,
  });
}

export function useVerifyCodeMutation(
  identifier: string,
  { handleError }: MutationHandlers<SessionResponse>,
) {
  const { t } = useTranslation();
  const { tokenStorage } = useDeviceServices();
  return useApiMutation({
    sendRequest: (code: string) =>
      verifySignInCode({ body: { identifier, code, deviceId: getDeviceId() } }),
    failureMessage: t("signIn.verifyFailed"),
    onSuccess: ({ token, user }) => startSession(tokenStorage, token, user),
    handleError,
  });
}

export function useRegisterMutation({ handleError }: MutationHandlers<unknown>) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (body: RegisterRequest) => registerUser({ body }),
    failureMessage: t("register.failed"),
    onSuccess: setSessionUser,
    handleError,
  });
}

/** Signs out on the phone even when the server is unreachable; its session then expires unused. */
export function useSignOutMutation() {
  const { tokenStorage } = useDeviceServices();
  return useMutation({
    mutationFn: () => revokeSession({ timeout: SIGN_OUT_TIMEOUT_MS }),
    onSettled: () => endSession(tokenStorage),
  });
}

/** Unlike a sign-out on this phone, this one needs the server, so a failure is reported. */
export function useSignOutAllMutation() {
  const { t } = useTranslation();
  const { tokenStorage } = useDeviceServices();
  return useApiMutation({
    sendRequest: () => revokeAllSessions(),
    failureMessage: t("signOutAll.failed"),
    onSuccess: () => endSession(tokenStorage),
  });
}
