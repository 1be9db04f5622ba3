import { useTranslation } from "react-i18next";

import { type MutationHandlers, useApiMutation } from "@/hooks/use-api-mutation";
import { useDeviceServices } from "@/hooks/use-device-services";
import { issueStaffCode, verifyStaffCode } from "@/lib/api/generated";
import type { SessionResponse, VerifyCodeRequest } from "@/lib/api/types";
import { getDeviceId } from "@/stores/device-store";
import { startSession } from "@/stores/session-store";

export function useIssueStaffCodeMutation(userId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: () => issueStaffCode({ path: { user_id: userId } }),
    failureMessage: t("staffCodes.issueFailed"),
    invalidates: ["listAuditEvents"],
  });
}

export function useVerifyStaffCodeMutation(handlers: MutationHandlers<SessionResponse>) {
  const { t } = useTranslation();
  const { tokenStorage } = useDeviceServices();
  return useApiMutation({
    ...handlers,
    sendRequest: (values: Omit<VerifyCodeRequest, "deviceId">) =>
      verifyStaffCode({ body: { ...values, deviceId: getDeviceId() } }),
    failureMessage: t("signIn.verifyFailed"),
    onSuccess: ({ token, user }) => startSession(tokenStorage, token, user),
  });
}
