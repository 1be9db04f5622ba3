import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { PhotoGallery } from "@/features/photos/photo-gallery";
import type { EntryRequestResponse } from "@/lib/api/types";

import { GuardOutcomeCard } from "./guard-outcome-card";
import { HouseholdContacts } from "./household-contacts";
import { buildVisitorParams } from "./navigation";
import { useCancelRequestMutation } from "./queries";
import { RequestDetails } from "./request-details";
import { RequestParcelButton } from "./request-parcel-button";
import { getOutcome, isCallable, isUnanswered } from "./request-state";

interface RequestSheetProps {
  request: EntryRequestResponse;
  now: number;
  onClose: () => void;
}

/** One request, with what the guard can still do about it. */
export function RequestSheet({ request, now, onClose }: RequestSheetProps) {
  const { t } = useTranslation();
  const cancelMutation = useCancelRequestMutation(request.id);
  const outcome = getOutcome(request, now);

  function openVisitorForm(pathname: string): void {
    onClose();
    router.push({ pathname, params: buildVisitorParams(request) });
  }

  function openManualEntryForm(): void {
    // A later approval would record the same visitor a second time.
    if (outcome === "pending") cancelMutation.mutate();
    openVisitorForm("/manual-entries/new");
  }

  return (
    <Sheet title={t("entryRequests.sheetTitle", { unit: request.unitLabel })} onClose={onClose}>
      {outcome !== "pending" && <GuardOutcomeCard request={request} now={now} />}
      {isCallable(request, now) ? (
        <HouseholdContacts requestId={request.id} />
      ) : (
        <RequestDetails request={request} />
      )}
      {request.photoId ? <PhotoGallery photoIds={[request.photoId]} /> : null}
      {outcome === "leaveAtGate" && <RequestParcelButton request={request} onNavigate={onClose} />}
      {(outcome === "timedOut" || outcome === "cancelled") && (
        <Button
          label={t("entryRequests.askAgain")}
          onPress={() => openVisitorForm("/entry-requests/new")}
        />
      )}
      {isUnanswered(request, now) && (
        <Button label={t("manualEntries.open")} variant="secondary" onPress={openManualEntryForm} />
      )}
    </Sheet>
  );
}
