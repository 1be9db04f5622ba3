import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isQueryRejected, QueryFallback } from "@/components/query-body";
import { Screen } from "@/components/screen";
import { ScrollBody } from "@/components/scroll-body";
import { StackHeader } from "@/components/stack-header";
import { CardsSkeleton } from "@/components/ui/skeleton";
import type { AmenityResponse } from "@/lib/api/types";

import { useAmenityQuery } from "./queries";

/** Renders a fallback screen until the route's amenity is available to `children`. */
export function AmenityLoader({ children }: { children: (amenity: AmenityResponse) => ReactNode }) {
  const { t } = useTranslation();
  const { amenityId } = useLocalSearchParams<{ amenityId: string }>();
  const amenityQuery = useAmenityQuery(amenityId);
  if (amenityQuery.data && !isQueryRejected(amenityQuery)) return children(amenityQuery.data);
  return (
    <Screen header={<StackHeader title={t("amenities.title")} />}>
      <ScrollBody>
        <QueryFallback query={amenityQuery} skeleton={<CardsSkeleton heights={[72, 72, 260]} />} />
      </ScrollBody>
    </Screen>
  );
}
