import { useLocalSearchParams } from "expo-router";
import type { ComponentType } from "react";
import { useTranslation } from "react-i18next";

import { QueryBody } from "@/components/query-body";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { Banner } from "@/components/ui/banner";
import { CardsSkeleton } from "@/components/ui/skeleton";
import { useCurrentUser } from "@/hooks/use-current-user";
import type { Role } from "@/lib/api/types";

import { CloseParcelButton } from "./close-parcel-button";
import { ParcelTicket, StaffParcelCard } from "./parcel-cards";
import { useParcelQuery } from "./queries";
import { ReleaseParcelForm } from "./release-parcel-form";

const HELD_PARCEL_ACTIONS: Partial<Record<Role, ComponentType<{ parcelId: string }>>> = {
  guard: ReleaseParcelForm,
  manager: CloseParcelButton,
};

export function ParcelScreen() {
  const { t } = useTranslation();
  const { parcelId } = useLocalSearchParams<{ parcelId: string }>();
  const { role } = useCurrentUser();
  const parcelQuery = useParcelQuery(parcelId);
  const Action = parcelQuery.data?.status === "held" && HELD_PARCEL_ACTIONS[role];
  const ParcelCard = role === "resident" ? ParcelTicket : StaffParcelCard;
  return (
    <Screen
      header={<StackHeader title={t("parcels.parcel")} />}
      footer={Action && <Action parcelId={parcelId} />}
    >
      <QueryBody query={parcelQuery} skeleton={<CardsSkeleton heights={[320]} />}>
        {(parcel) => (
          <>
            {parcel.hasMovedOut && parcel.status === "held" && (
              <Banner tone="warning" icon="info-outline" message={t("parcels.movedOutNotice")} />
            )}
            <ParcelCard parcel={parcel} />
          </>
        )}
      </QueryBody>
    </Screen>
  );
}
