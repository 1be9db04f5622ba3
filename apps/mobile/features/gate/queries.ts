import { useTranslation } from "react-i18next";

import { ENTRY_OPERATIONS } from "@/features/entries/queries";
import { type MutationHandlers, useApiMutation } from "@/hooks/use-api-mutation";
import { checkInvite, recordEntry } from "@/lib/api/generated";
import type {
  EntryResponse,
  GateCheckRequest,
  GateCheckResponse,
  RecordEntryRequest,
} from "@/lib/api/types";

import { playCheckFeedback } from "./check-result";

export function useCheckInviteMutation(handlers: MutationHandlers<GateCheckResponse>) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (body: GateCheckRequest) => checkInvite({ body }),
    failureMessage: t("gate.checkFailed"),
    playFeedback: playCheckFeedback,
    ...handlers,
  });
}

export function useRecordEntryMutation(handlers: MutationHandlers<EntryResponse>) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (body: RecordEntryRequest) => recordEntry({ body }),
    failureMessage: t("gate.recordFailed"),
    successMessage: t("gate.recorded"),
    invalidates: ENTRY_OPERATIONS,
    ...handlers,
  });
}
