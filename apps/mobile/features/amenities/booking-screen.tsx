import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { QueryBody } from "@/components/query-body";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { Ticket } from "@/components/ticket";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { DetailRow } from "@/components/ui/detail-row";
import { CardsSkeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useMarkSourceRead } from "@/features/notifications/use-mark-source-read";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { BookingResponse } from "@/lib/api/types";

import { BookingStatusPill, useBookingStatus } from "./booking-status";
import { CancelBookingSheet } from "./cancel-booking-sheet";
import { useBookingQuery } from "./queries";
import { formatLongDate, formatSlotTimes } from "./schedule";

function BookingTicket({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const { estate } = useCurrentUser();
  const estateTime = useEstateTime();
  const status = useBookingStatus(booking);
  const isValid = status === "upcoming" || status === "active";
  return (
    <>
      {booking.isCancelledByManager && (
        <Banner tone="warning" icon="event-busy" message={t("bookings.cancelledByManager")} />
      )}
      <Ticket
        caption={estate.name}
        title={booking.amenityName}
        illustration={booking.amenityIllustration}
        details={
          <>
            <DetailRow label={t("common.status")} value={<BookingStatusPill booking={booking} />} />
            <DetailRow label={t("bookings.bookedBy")} value={booking.residentName} />
            <DetailRow label={t("fields.unit")} value={booking.unitLabel} />
          </>
        }
      >
        <Text variant="heading" className="pt-2 text-center">
          {formatLongDate(booking.startsAt, estateTime)}
        </Text>
        <Text
          variant="display"
          color={isValid ? "accent-text" : "foreground-muted"}
          className={`pb-4 text-center ${status === "cancelled" ? "line-through" : ""}`}
        >
          {formatSlotTimes(booking, estateTime)}
        </Text>
      </Ticket>
      {isValid && (
        <Text variant="secondary" className="text-center">
          {t("bookings.showHint")}
        </Text>
      )}
    </>
  );
}

function BookingActions({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const status = useBookingStatus(booking);

  if (status !== "upcoming") {
    return (
      <Button
        label={t("bookings.bookAgain")}
        variant="secondary"
        onPress={() => router.replace(`/amenities/${booking.amenityId}`)}
      />
    );
  }
  return (
    <>
      <Button label={t("bookings.cancel")} variant="dangerLink" onPress={confirmation.open} />
      {confirmation.isOpen && (
        <CancelBookingSheet
          booking={booking}
          description={t("bookings.cancelDescription")}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}

export function BookingScreen() {
  const { t } = useTranslation();
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  const bookingQuery = useBookingQuery(bookingId);
  useMarkSourceRead(bookingQuery.data?.id);
  return (
    <Screen
      header={<StackHeader title={t("bookings.ticketTitle")} />}
      footer={bookingQuery.data && <BookingActions booking={bookingQuery.data} />}
    >
      <QueryBody query={bookingQuery} skeleton={<CardsSkeleton heights={[360]} />}>
        {(booking) => <BookingTicket booking={booking} />}
      </QueryBody>
    </Screen>
  );
}
