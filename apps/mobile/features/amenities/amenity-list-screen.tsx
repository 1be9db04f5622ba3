import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { PagedList } from "@/components/paged-list";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { MenuRow } from "@/components/ui/list-row";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useCurrentUser } from "@/hooks/use-current-user";

import { AmenityCard } from "./amenity-card";
import { HouseholdBookingList } from "./household-booking-list";
import { useAmenitiesQuery } from "./queries";

const SECTIONS = ["book", "upcoming", "past"] as const;
const sectionSchema = z.enum(SECTIONS).catch("book");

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

export function AmenityListScreen() {
  const { t } = useTranslation();
  const isManager = useCurrentUser().role === "manager";
  const section = sectionSchema.parse(useLocalSearchParams().section);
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
