import { addDays } from "date-fns/addDays";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PagedList } from "@/components/paged-list";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { Button } from "@/components/ui/button";
import { FilterChips } from "@/components/ui/chip-group";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Illustration } from "@/components/ui/illustration";
import { ListRow } from "@/components/ui/list-row";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useEstateTime } from "@/hooks/use-estate-time";
import { flattenPages } from "@/lib/api/paging";
import type { BookingResponse } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";

import { BookingStatusPill, useBookingStatus } from "./booking-status";
import { CancelBookingSheet } from "./cancel-booking-sheet";
import { DateButton } from "./date-button";
import { useAmenitiesQuery, useScheduledBookingsQuery } from "./queries";
import { formatLongDate, formatSlotTimes } from "./schedule";

function ScheduleRow({ booking, onCancel }: { booking: BookingResponse; onCancel: () => void }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const isCancellable = useBookingStatus(booking) === "upcoming" && role === "manager";
  return (
    <ListRow
      leading={<Illustration name={booking.amenityIllustration} />}
      title={booking.residentName}
      subtitle={joinDetails(booking.unitLabel, booking.amenityName)}
      trailing={
        isCancellable ? (
          <Button
            label={t("bookings.cancelShort")}
            variant="secondary"
            size="small"
            accessibilityLabel={t("bookings.cancelNamed", { name: booking.residentName })}
            onPress={onCancel}
          />
        ) : (
          <BookingStatusPill booking={booking} />
        )
      }
    />
  );
}

export function BookingScheduleScreen() {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const today = estateTime.toIsoDate(estateTime.getNow());
  const [date, setDate] = useState(today);
  const [amenityId, setAmenityId] = useState("");
  const [bookingToCancel, setBookingToCancel] = useState<BookingResponse | null>(null);
  const bookingsQuery = useScheduledBookingsQuery(date, amenityId || undefined);
  const amenities = flattenPages(useAmenitiesQuery().data);
  const amenityOptions = [
    { value: "", label: t("bookings.allAmenities") },
    ...amenities.map(({ id, name }) => ({ value: id, label: name })),
  ];

  function shiftDate(dayCount: number): void {
    setDate(estateTime.toIsoDate(addDays(estateTime.toZonedDate(date), dayCount)));
  }

  return (
    <Screen
      header={<StackHeader title={t("bookings.title")} />}
      toolbar={
        <>
          <View className="flex-row items-center gap-2">
            <IconButton
              icon="chevron-left"
              label={t("bookings.previousDay")}
              onPress={() => shiftDate(-1)}
            />
            <View className="flex-1">
              <DateButton
                label={date === today ? t("time.today") : formatLongDate(date, estateTime)}
                pickerTitle={t("amenities.slots.day")}
                initialDate={date}
                onSelect={setDate}
              />
            </View>
            <IconButton
              icon="chevron-right"
              label={t("bookings.nextDay")}
              onPress={() => shiftDate(1)}
            />
          </View>
          {amenities.length > 1 && (
            <FilterChips
              label={t("amenities.title")}
              options={amenityOptions}
              value={amenityId}
              onChange={setAmenityId}
            />
          )}
        </>
      }
    >
      <PagedList
        query={bookingsQuery}
        getSectionTitle={(booking) => formatSlotTimes(booking, estateTime)}
        renderItem={(booking) => (
          <ScheduleRow booking={booking} onCancel={() => setBookingToCancel(booking)} />
        )}
        emptyState={
          <EmptyState
            illustration="calendar"
            title={t("bookings.scheduleEmptyTitle")}
            description={t("bookings.scheduleEmptyDescription")}
            actionLabel={t("bookings.seeNextDay")}
            onAction={() => shiftDate(1)}
          />
        }
      />
      {bookingToCancel && (
        <CancelBookingSheet
          booking={bookingToCancel}
          description={t("bookings.managerCancelDescription", {
            name: bookingToCancel.residentName,
            window: formatSlotTimes(bookingToCancel, estateTime),
          })}
          onClose={() => setBookingToCancel(null)}
        />
      )}
    </Screen>
  );
}
