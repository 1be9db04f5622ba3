import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { createBlock, deleteBlock } from "@/lib/api/generated";
import { listBlocksInfiniteOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import { refetchServerData } from "@/lib/api/invalidation";

export function useBlocksQuery() {
  return usePagedQuery(listBlocksInfiniteOptions());
}

/** Refetches every query, because a block changes what several features list. */
export function useBlockUserMutation(name: string, onSuccess: () => void) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest: (userId: string) => createBlock({ path: { user_id: userId } }),
    failureMessage: t("blocks.blockFailed", { name }),
    successMessage: t("blocks.blocked", { name }),
    onSuccess: () => {
      void refetchServerData(queryClient);
      onSuccess();
    },
  });
}

export function useUnblockUserMutation(name: string) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest: (userId: string) => deleteBlock({ path: { user_id: userId } }),
    failureMessage: t("blocks.unblockFailed", { name }),
    successMessage: t("blocks.unblocked", { name }),
    onSuccess: () => void refetchServerData(queryClient),
  });
}
