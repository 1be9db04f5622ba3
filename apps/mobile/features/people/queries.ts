import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { type MutationHandlers, useApiMutation } from "@/hooks/use-api-mutation";
import { usePagedQuery } from "@/hooks/use-paged-query";
import {
  createUser,
  reinstateUser,
  rejectUser,
  suspendUser,
  verifyUser,
} from "@/lib/api/generated";
import {
  getUserOptions,
  listApplicantsInfiniteOptions,
  listUsersInfiniteOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";
import type { OperationName } from "@/lib/api/invalidation";
import type {
  CreateUserRequest,
  ListUsersData,
  UserResponse,
  VerifyUserRequest,
} from "@/lib/api/types";

export const USER_OPERATIONS: OperationName[] = [
  "listApplicants",
  "listUsers",
  "getUser",
  "listUnits",
];

export function useApplicantsQuery() {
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
    sendRequest: (body: VerifyUserRequest) => verifyUser({ path: { user_id: id }, body }),
    failureMessage: t("people.verifyFailed", { name }),
    successMessage: t("people.verified", { name }),
    invalidates: USER_OPERATIONS,
  });
}

export function useRejectUserMutation(
  { id, name }: UserResponse,
  handlers: MutationHandlers<UserResponse>,
) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (reason: string) => rejectUser({ path: { user_id: id }, body: { reason } }),
    failureMessage: t("people.rejectFailed", { name }),
    successMessage: t("people.rejected", { name }),
    invalidates: USER_OPERATIONS,
    ...handlers,
  });
}

export function useSuspendUserMutation(
  { id, name }: UserResponse,
  handlers: MutationHandlers<UserResponse>,
) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: () => suspendUser({ path: { user_id: id } }),
    failureMessage: t("people.suspendFailed", { name }),
    invalidates: USER_OPERATIONS,
    ...handlers,
  });
}

export function useReinstateUserMutation({ id, name }: UserResponse) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: () => reinstateUser({ path: { user_id: id } }),
    failureMessage: t("people.reinstateFailed", { name }),
    invalidates: USER_OPERATIONS,
  });
}
