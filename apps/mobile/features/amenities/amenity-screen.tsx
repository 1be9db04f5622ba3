import { randomUUID } from "expo-crypto";
import { router, useLocalSearchParams } from "expo-router";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { isQueryRejected, QueryContent, QueryFallback } from "@/components/query-body";
import { Screen } from "@/components/screen";
import { ScrollBody } from "@/components/scroll-body";
import { StackHeader } from "@/components/stack-header";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Illustration } from "@/components/ui/illustration";
import { SectionTitle } from "@/components/ui/section-title";
import { CardsSkeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { AmenityResponse, CreateBookingRequest, SlotResponse } from "@/lib/api/types";

import {
  useAmenityQuery,
  useCacheBooking,
  useCreateBookingMutation,
  useSlotsQuery,
} from "./queries";
import { formatLongDate, formatSlotDuration, formatSlotTimes, listBookableDays } from "./schedule";
import { DayStrip, SlotGrid } from "./slot-pickers";

function AmenitySummary({ amenity }: { amenity: AmenityResponse }) {
  const { t } = useTranslation();
  return (
    <Card className="flex-row items-center">
      <Illustration name={amenity.illustration} size={56} />
      <View className="flex-1">
        <Text variant="rowTitle">
          {t("amenities.slotSummary", { duration: formatSlotDuration(amenity.slotMinutes) })}
        </Text>
        {amenity.description ? <Text variant="secondary">{amenity.description}</Text> : null}
      </View>
    </Card>
  );
}

function BookingForm({ amenity }: { amenity: AmenityResponse }) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const cacheBooking = useCacheBooking();
  const days = useMemo(() => listBookableDays(amenity, estateTime), [amenity, estateTime]);
  const [date, setDate] = useState(
    () => days.find((day) => day.hasSlots)?.date ?? estateTime.toIsoDate(estateTime.getNow()),
  );
  const [draft, setDraft] = useState<CreateBookingRequest | null>(null);
  const slotsQuery = useSlotsQuery(amenity.id, date);
  const createMutation = useCreateBookingMutation({
    onSuccess: (booking) => {
      cacheBooking(booking);
      router.replace(`/bookings/${booking.id}`);
    },
  });
  const isLimitReached = slotsQuery.data?.isHouseholdLimitReached ?? false;
  const selectedSlot = slotsQuery.data?.items.find(
    ({ startsAt, status }) => startsAt === draft?.startsAt && status === "available",
  );

  // Each slot gets its own id: a repeated id would return the booking of an earlier choice.
  function selectSlot({ startsAt }: SlotResponse): void {
    if (startsAt !== draft?.startsAt)
      setDraft({ id: randomUUID(), amenityId: amenity.id, startsAt });
  }

  return (
    <Screen
      header={<StackHeader title={amenity.name} />}
      footer={
        <Button
          label={
            selectedSlot
              ? t("amenities.slots.book", { window: formatSlotTimes(selectedSlot, estateTime) })
              : t("amenities.slots.choose")
          }
          isDisabled={!selectedSlot || isLimitReached}
          isBusy={createMutation.isPending}
          onPress={() => draft && createMutation.mutate(draft)}
        />
      }
    >
      <ScrollBody onRefresh={slotsQuery.refetch}>
        <AmenitySummary amenity={amenity} />
        {isLimitReached && (
          <Banner
            tone="warning"
            icon="event-busy"
            message={t("amenities.slots.limit", { count: amenity.maxUpcomingBookings })}
          />
        )}
        <DayStrip days={days} selectedDate={date} onSelect={setDate} />
        <SectionTitle title={formatLongDate(date, estateTime)} />
        <QueryContent query={slotsQuery} skeleton={<CardsSkeleton heights={[190]} />}>
          {({ items }) => (
            <SlotGrid
              slots={items}
              slotCapacity={amenity.slotCapacity}
              selectedSlot={selectedSlot}
              onSelect={selectSlot}
            />
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}

export function AmenityScreen() {
  const { t } = useTranslation();
  const { amenityId } = useLocalSearchParams<{ amenityId: string }>();
  const amenityQuery = useAmenityQuery(amenityId);
  if (amenityQuery.data && !isQueryRejected(amenityQuery))
    return <BookingForm amenity={amenityQuery.data} />;
  return (
    <Screen header={<StackHeader title={t("amenities.title")} />}>
      <ScrollBody>
        <QueryFallback query={amenityQuery} skeleton={<CardsSkeleton heights={[72, 72, 260]} />} />
      </ScrollBody>
    </Screen>
  );
}
