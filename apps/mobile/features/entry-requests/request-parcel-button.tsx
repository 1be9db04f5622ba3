import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { useParcelQuery } from "@/features/parcels/queries";
import type { EntryRequestResponse } from "@/lib/api/types";

import { openParcelForm } from "./navigation";

interface RequestParcelButtonProps {
  request: EntryRequestResponse;
  onNavigate: () => void;
}

/** Opens the parcel that was recorded for `request`, or the form while there is none. */
export function RequestParcelButton({ request, onNavigate }: RequestParcelButtonProps) {
  const { t } = useTranslation();
  const { data: parcel, isLoading } = useParcelQuery(request.id);

  function openParcel(): void {
    onNavigate();
    if (parcel) {
      router.push(`/parcels/${parcel.id}`);
    } else {
      openParcelForm(request);
    }
  }

  return (
    <Button
      label={t(parcel ? "entryRequests.viewParcel" : "entryRequests.recordParcel")}
      variant={parcel ? "secondary" : "primary"}
      isBusy={isLoading}
      onPress={openParcel}
    />
  );
}
