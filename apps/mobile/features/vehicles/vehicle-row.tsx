import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconBadge } from "@/components/ui/avatar";
import type { IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import type { VehicleKind, VehicleResponse } from "@/lib/api/types";

const KIND_ICONS: Record<VehicleKind, IconName> = {
  car: "directions-car",
  motorcycle: "two-wheeler",
  other: "airport-shuttle",
};

interface VehicleRowProps {
  vehicle: VehicleResponse;
  trailing?: ReactNode;
}

export function VehicleRow({ vehicle, trailing }: VehicleRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconBadge icon={KIND_ICONS[vehicle.kind]} />}
      title={vehicle.plate}
      subtitle={vehicle.description ?? t(`vehicles.kinds.${vehicle.kind}`)}
      trailing={trailing}
    />
  );
}
