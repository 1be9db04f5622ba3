import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Illustration } from "@/components/ui/illustration";
import { ListRow, MenuRow } from "@/components/ui/list-row";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useEstateTime } from "@/hooks/use-estate-time";

import { AmenityCard } from "./amenity-card";
import { BookingStatusPill } from "./booking-status";
import { useAmenitiesQuery, useBookingsQuery, useCacheBooking } from "./queries";

const SECTIONS = ["book", "upcoming", "past"] as const;

function AmenityList() {
  const { t } = useTranslation();
  const isManager = useCurrentUser().role === "manager";
  return (
    <PagedList
      query={useAmenitiesQuery()}
      layout="cards"
      renderItem={(amenity) => (
        <AmenityCard
          amenity={amenity}
          onPress={() => router.push(`/amenities/${amenity.id}${isManager ? "/edit" : ""}`)}
        />
      )}
      header={
        isManager && (
          <RowGroup>
            <MenuRow
              icon="event"
              title={t("bookings.title")}
              subtitle={t("bookings.scheduleHint")}
              onPress={() => router.push("/bookings")}
            />
          </RowGroup>
        )
      }
      emptyState={
        <EmptyState
          illustration="pool"
          title={t("amenities.emptyTitle")}
          description={t(
            isManager ? "amenities.emptyManagerDescription" : "amenities.emptyResidentDescription",
          )}
        />
      }
    />
  );
}

function HouseholdBookingList({ isPast }: { isPast: boolean }) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const cacheBooking = useCacheBooking();
  return (
    <PagedList
      query={useBookingsQuery(isPast)}
      renderItem={(booking) => (
        <ListRow
          leading={<Illustration name={booking.amenityIllustration} />}
          title={booking.amenityName}
          subtitle={estateTime.formatWindow(booking.startsAt, booking.endsAt)}
          trailing={<BookingStatusPill booking={booking} />}
          onPress={() => {
            cacheBooking(booking);
            router.push(`/bookings/${booking.id}`);
          }}
        />
      )}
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

export function AmenityListScreen() {
  const { t } = useTranslation();
  const isManager = useCurrentUser().role === "manager";
  const { section = "book" } = useLocalSearchParams<{ section?: (typeof SECTIONS)[number] }>();
  return (
    <Screen
      header={<StackHeader title={t("amenities.title")} />}
      toolbar={
        !isManager && (
          <SegmentedControl
            label={t("amenities.title")}
            options={SECTIONS.map((value) => ({ value, label: t(`amenities.sections.${value}`) }))}
            value={section}
            onChange={(value) => router.setParams({ section: value })}
          />
        )
      }
      footer={
        isManager && (
          <Button
            label={t("amenities.add")}
            icon="add"
            onPress={() => router.push("/amenities/new")}
          />
        )
      }
    >
      {section === "book" ? (
        <AmenityList />
      ) : (
        <HouseholdBookingList key={section} isPast={section === "past"} />
      )}
    </Screen>
  );
}
