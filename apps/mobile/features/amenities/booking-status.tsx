import { useTranslation } from "react-i18next";

import { StatusPill } from "@/components/ui/status-pill";
import { useNow } from "@/hooks/use-now";
import type { BookingResponse, BookingStatus } from "@/lib/api/types";
import type { Tone } from "@/lib/theme";

const STATUS_TONES: Record<BookingStatus, Tone> = {
  upcoming: "info",
  active: "success",
  ended: "neutral",
  cancelled: "neutral",
};

/** Follows the clock, so that a cached booking is right without a request. */
export function useBookingStatus(booking: BookingResponse): BookingStatus {
  const now = useNow();
  if (booking.status === "cancelled") return "cancelled";
  if (now < Date.parse(booking.startsAt)) return "upcoming";
  return now < Date.parse(booking.endsAt) ? "active" : "ended";
}

export function BookingStatusPill({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const status = useBookingStatus(booking);
  return <StatusPill label={t(`bookings.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
