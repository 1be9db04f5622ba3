import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { type MutationHandlers, useApiMutation } from "@/hooks/use-api-mutation";
import { usePagedQuery } from "@/hooks/use-paged-query";
import {
  changeIdentifier,
  requestIdentifierCodes,
  updateNotificationSetting,
  updateProfile,
} from "@/lib/api/generated";
import {
  getNotificationSettingsOptions,
  listHouseholdMembersInfiniteOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";
import type { OperationName } from "@/lib/api/invalidation";
import type {
  ChangeIdentifierRequest,
  CurrentUserResponse,
  IdentifierCodesRequest,
  UpdateNotificationSettingRequest,
  UpdateProfileRequest,
} from "@/lib/api/types";
import { setSessionUser } from "@/stores/session-store";

const PROFILE_OPERATIONS: OperationName[] = [
  "getProfile",
  "listDirectoryResidents",
  "listHouseholdMembers",
];

export function useHouseholdMembersQuery() {
  return usePagedQuery(listHouseholdMembersInfiniteOptions());
}

export function useNotificationSettingsQuery() {
  return useQuery(getNotificationSettingsOptions());
}

export function useNotificationSettingMutation() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest: (body: UpdateNotificationSettingRequest) => updateNotificationSetting({ body }),
    failureMessage: t("settings.saveFailed"),
    invalidates: ["getNotificationSettings"],
    onSuccess: (settings) =>
      void queryClient.setQueryData(getNotificationSettingsOptions().queryKey, settings),
  });
}

/** Returns the options of a write whose response is the current user's new profile. */
function buildProfileOptions({ onSuccess, handleError }: MutationHandlers<CurrentUserResponse>) {
  return {
    invalidates: PROFILE_OPERATIONS,
    handleError,
    onSuccess: (user: CurrentUserResponse) => {
      setSessionUser(user);
      return onSuccess?.(user);
    },
  };
}

export function useUpdateProfileMutation(handlers: MutationHandlers<CurrentUserResponse> = {}) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (body: UpdateProfileRequest) => updateProfile({ body }),
    failureMessage: t("settings.saveFailed"),
    ...buildProfileOptions(handlers),
  });
}

export function sendIdentifierCodes(body: IdentifierCodesRequest) {
  return requestIdentifierCodes({ body });
}

export function useIdentifierCodesMutation(handlers: MutationHandlers<unknown>) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: sendIdentifierCodes,
    failureMessage: t("identifierChange.requestFailed"),
    ...handlers,
  });
}

export function useChangeIdentifierMutation(handlers: MutationHandlers<CurrentUserResponse>) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (body: ChangeIdentifierRequest) => changeIdentifier({ body }),
    failureMessage: t("identifierChange.confirmFailed"),
    successMessage: t("identifierChange.saved"),
    ...buildProfileOptions(handlers),
  });
}
