import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { Button } from "@/components/ui/button";
import { EmptyState, NoMatchesState } from "@/components/ui/empty-state";
import { Illustration } from "@/components/ui/illustration";
import { ListRow } from "@/components/ui/list-row";
import { SearchField } from "@/components/ui/search-field";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useSearchText } from "@/hooks/use-search-text";
import type { ParcelResponse } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";

import { ParcelStatusPill } from "./parcel-status-pill";
import { useCacheParcel, useParcelsQuery } from "./queries";

function ParcelRow({ parcel, showsUnit }: { parcel: ParcelResponse; showsUnit: boolean }) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const cacheParcel = useCacheParcel();
  return (
    <ListRow
      leading={<Illustration name="delivery" />}
      title={joinDetails(showsUnit && parcel.unitLabel, parcel.description ?? t("parcels.parcel"))}
      subtitle={joinDetails(
        estateTime.formatDateTime(parcel.createdAt),
        parcel.hasMovedOut && t("parcels.movedOut"),
      )}
      trailing={<ParcelStatusPill status={parcel.status} />}
      onPress={() => {
        cacheParcel(parcel);
        router.push(`/parcels/${parcel.id}`);
      }}
    />
  );
}

export function ParcelListScreen() {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const search = useSearchText();
  const parcelsQuery = useParcelsQuery(search.term);
  const isStaff = role !== "resident";
  return (
    <Screen
      header={<StackHeader title={t("parcels.title")} />}
      toolbar={isStaff && <SearchField label={t("parcels.search")} search={search} />}
      footer={
        role === "guard" && (
          <Button
            label={t("parcels.record")}
            icon="add"
            onPress={() => router.push("/parcels/new")}
          />
        )
      }
    >
      <PagedList
        query={parcelsQuery}
        getSectionTitle={({ status }) =>
          t(status === "held" ? "parcels.heldSection" : "parcels.releasedSection")
        }
        renderItem={(parcel) => <ParcelRow parcel={parcel} showsUnit={isStaff} />}
        emptyState={
          search.term ? (
            <NoMatchesState onClear={() => search.setText("")} />
          ) : (
            <EmptyState
              illustration="delivery"
              title={t("parcels.emptyTitle")}
              description={t(`parcels.${isStaff ? "staff" : "resident"}EmptyDescription`)}
            />
          )
        }
      />
    </Screen>
  );
}
