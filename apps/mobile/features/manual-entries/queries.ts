import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { enqueueItem } from "@/features/gate-offline/queries";
import { readQueue } from "@/features/gate-offline/queue-storage";
import { type MutationHandlers, useApiMutation } from "@/hooks/use-api-mutation";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useRecordId } from "@/hooks/use-record-id";
import { getServerInstant } from "@/stores/device-store";

import { formatReason, type ManualEntryValues } from "./manual-entry-form";

/**
 * A manual entry needs no validation by the server, so it always goes through the queue. It
 * replaces the rejected item `replacedEntryId` under the same id and time, so its exit syncs too.
 */
export function useManualEntryMutation(
  replacedEntryId: string | undefined,
  handlers: MutationHandlers<null>,
) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const guard = useCurrentUser();
  const newEntryId = useRecordId();
  return useApiMutation({
    sendRequest: async (values: ManualEntryValues) => {
      const { visitorKind, visitorName, unitId, unitLabel } = values;
      const replacedEntry = (await readQueue(guard.estateId)).find(
        ({ entry, isRejected }) => isRejected && entry.id === replacedEntryId,
      )?.entry;
      const visit = {
        id: replacedEntry?.id ?? newEntryId,
        visitorKind,
        visitorName,
        plate: values.plate || null,
        inAt: replacedEntry?.inAt ?? getServerInstant(),
      };
      await enqueueItem(queryClient, {
        kind: "entry",
        estateId: guard.estateId,
        body: {
          ...visit,
          method: "manual",
          guardId: guard.id,
          unitId,
          reason: formatReason(values),
        },
        entry: { ...visit, unitLabel, inviteId: null, outAt: null },
      });
      return { data: null };
    },
    failureMessage: t("gate.recordFailed"),
    successMessage: t("gate.recorded"),
    ...handlers,
  });
}
