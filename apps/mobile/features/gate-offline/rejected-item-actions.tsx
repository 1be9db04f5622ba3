import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { buildVisitorParams } from "@/features/entry-requests/navigation";

import { reloadQueue, useGateCache, useQueueQuery } from "./local-queries";
import { deleteQueueItem, type QueueItem } from "./queue-storage";

/** A rejected entry becomes a manual entry. Only an exit whose entry is gone can be removed. */
export function RejectedItemActions({ item }: { item: QueueItem }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const cache = useGateCache();
  const { data: queue = [] } = useQueueQuery();
  const { id, unitLabel } = item.entry;

  function openManualEntryForm(): void {
    const unitId = cache?.units.find(({ label }) => label === unitLabel)?.id ?? "";
    const visitor = buildVisitorParams({ ...item.entry, unitId });
    router.push({ pathname: "/manual-entries/new", params: { ...visitor, replacedEntryId: id } });
  }

  async function removeExit(): Promise<void> {
    await deleteQueueItem(item);
    await reloadQueue(queryClient);
  }

  const isEntryQueued = queue.some(({ kind, entry }) => kind === "entry" && entry.id === id);
  if (item.kind === "exit" && isEntryQueued)
    return <Text variant="secondary">{t("gateSync.awaitingEntry")}</Text>;
  return (
    <>
      <Text variant="secondary" color="danger">
        {t(`gateSync.rejectedHints.${item.kind}`)}
      </Text>
      <Button
        label={t(`gateSync.rejectedActions.${item.kind}`)}
        variant="secondary"
        size="small"
        onPress={item.kind === "entry" ? openManualEntryForm : removeExit}
      />
    </>
  );
}
