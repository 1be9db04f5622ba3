import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { EmptyState } from "@/components/ui/empty-state";
import { Illustration } from "@/components/ui/illustration";
import { Chevron, ListRow } from "@/components/ui/list-row";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { BookingResponse } from "@/lib/api/types";

import { BookingStatusPill, useBookingStatus } from "./booking-status";
import { useBookingsQuery, useCacheBooking } from "./queries";

function BookingRow({ booking }: { booking: BookingResponse }) {
  const estateTime = useEstateTime();
  const cacheBooking = useCacheBooking();
  const isUpcoming = useBookingStatus(booking) === "upcoming";
  return (
    <ListRow
      leading={<Illustration name={booking.amenityIllustration} />}
      title={booking.amenityName}
      subtitle={estateTime.formatWindow(booking.startsAt, booking.endsAt)}
      trailing={isUpcoming ? <Chevron /> : <BookingStatusPill booking={booking} />}
      onPress={() => {
        cacheBooking(booking);
        router.push(`/bookings/${booking.id}`);
      }}
    />
  );
}

export function HouseholdBookingList({ isPast }: { isPast: boolean }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useBookingsQuery(isPast)}
      renderItem={(booking) => <BookingRow booking={booking} />}
      emptyState={
        <EmptyState
          illustration="calendar"
          title={t(isPast ? "bookings.emptyPastTitle" : "bookings.emptyUpcomingTitle")}
          description={t("bookings.emptyDescription")}
          actionLabel={t("bookings.bookSlot")}
          onAction={() => router.setParams({ section: "book" })}
        />
      }
    />
  );
}
