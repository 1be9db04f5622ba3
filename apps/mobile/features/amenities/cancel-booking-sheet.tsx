import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import type { BookingResponse } from "@/lib/api/types";

import { useCancelBookingMutation } from "./queries";

interface CancelBookingSheetProps {
  booking: BookingResponse;
  description: string;
  onClose: () => void;
}

export function CancelBookingSheet({ booking, description, onClose }: CancelBookingSheetProps) {
  const { t } = useTranslation();
  const cancelMutation = useCancelBookingMutation(booking.id, onClose);
  return (
    <ConfirmSheet
      title={t("bookings.cancelTitle")}
      description={description}
      confirmLabel={t("bookings.cancel")}
      closeLabel={t("bookings.keep")}
      isBusy={cancelMutation.isPending}
      onConfirm={cancelMutation.mutate}
      onClose={onClose}
    />
  );
}
