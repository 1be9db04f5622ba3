import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { USER_OPERATIONS } from "@/features/units/queries";
import { type MutationHandlers, useApiMutation } from "@/hooks/use-api-mutation";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useRealtimeInvalidation } from "@/hooks/use-realtime";
import {
  createUser,
  detachIdentifier,
  moveResident,
  reinstateUser,
  rejectUser,
  removeUser,
  signOutUser,
  suspendUser,
  updateUser,
  verifyUser,
} from "@/lib/api/generated";
import {
  getUserOptions,
  listApplicantsInfiniteOptions,
  listUsersInfiniteOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";
import type {
  CreateUserRequest,
  ListUsersData,
  UnitAssignment,
  UpdateUserRequest,
  UserResponse,
} from "@/lib/api/types";

export function useApplicantsQuery() {
  useRealtimeInvalidation("users.changed", USER_OPERATIONS);
  return usePagedQuery(listApplicantsInfiniteOptions());
}

export function useUsersQuery(query: ListUsersData["query"]) {
  return usePagedQuery(listUsersInfiniteOptions({ query }), { keepsPreviousData: true });
}

export function useUserQuery(userId: string) {
  return useQuery(getUserOptions({ path: { user_id: userId } }));
}

export function useCreateUserMutation(handlers: MutationHandlers<UserResponse>) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (body: CreateUserRequest) => createUser({ body }),
    failureMessage: t("people.createFailed"),
    successMessage: t("people.created"),
    invalidates: USER_OPERATIONS,
    ...handlers,
  });
}

export function useVerifyUserMutation({ id, name }: UserResponse) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (body: UnitAssignment) => verifyUser({ path: { user_id: id }, body }),
    failureMessage: t("people.verifyFailed", { name }),
    successMessage: t("people.verified", { name }),
    invalidates: USER_OPERATIONS,
  });
}

export function useRejectUserMutation({ id, name }: UserResponse) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (reason: string) => rejectUser({ path: { user_id: id }, body: { reason } }),
    failureMessage: t("people.rejectFailed", { name }),
    successMessage: t("people.rejected", { name }),
    invalidates: USER_OPERATIONS,
  });
}

export function useSuspendUserMutation({ id, name }: UserResponse) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: () => suspendUser({ path: { user_id: id } }),
    failureMessage: t("people.suspendFailed", { name }),
    successMessage: t("people.suspended", { name }),
    invalidates: USER_OPERATIONS,
  });
}

export function useReinstateUserMutation({ id, name }: UserResponse) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: () => reinstateUser({ path: { user_id: id } }),
    failureMessage: t("people.reinstateFailed", { name }),
    successMessage: t("people.reinstated", { name }),
    invalidates: USER_OPERATIONS,
  });
}

export function useUpdateUserMutation(userId: string, handlers: MutationHandlers<UserResponse>) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (body: UpdateUserRequest) => updateUser({ path: { user_id: userId }, body }),
    failureMessage: t("people.updateFailed"),
    successMessage: t("people.updated"),
    invalidates: [...USER_OPERATIONS, "getProfile"],
    ...handlers,
  });
}

export function useMoveResidentMutation(
  { id, name }: UserResponse,
  { onSuccess }: MutationHandlers<UserResponse>,
) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (body: UnitAssignment) => moveResident({ path: { user_id: id }, body }),
    failureMessage: t("people.moveFailed", { name }),
    successMessage: t("people.moved", { name }),
    invalidates: USER_OPERATIONS,
    onSuccess,
  });
}

export function useRemoveUserMutation({ id, name }: UserResponse) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: () => removeUser({ path: { user_id: id } }),
    failureMessage: t("people.removeFailed", { name }),
    successMessage: t("people.removed", { name }),
    invalidates: USER_OPERATIONS,
  });
}

export function useSignOutUserMutation({ id, name }: UserResponse) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: () => signOutUser({ path: { user_id: id } }),
    failureMessage: t("credentials.signOutFailed", { name }),
    successMessage: t("credentials.signedOut", { name }),
    invalidates: USER_OPERATIONS,
  });
}

export function useDetachIdentifierMutation(userId: string, identifier: string) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: () => detachIdentifier({ path: { user_id: userId }, body: { identifier } }),
    failureMessage: t("credentials.detachFailed"),
    successMessage: t("credentials.detached"),
    invalidates: USER_OPERATIONS,
  });
}
