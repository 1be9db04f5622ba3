import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Illustration } from "@/components/ui/illustration";
import { StatusPill } from "@/components/ui/status-pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { AmenityResponse } from "@/lib/api/types";

import { findOpeningHours, formatOpeningHours, formatSlotDuration } from "./schedule";

function OpeningPill({ amenity }: { amenity: AmenityResponse }) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const hours = findOpeningHours(amenity, estateTime.getNow(), estateTime);
  if (!amenity.isBookable) return <StatusPill tone="warning" label={t("amenities.paused")} />;
  if (!hours) return <StatusPill tone="neutral" label={t("amenities.closedToday")} />;
  const label = t("amenities.openToday", { hours: formatOpeningHours(hours) });
  return <StatusPill tone="success" label={label} />;
}

export function AmenityCard({
  amenity,
  onPress,
}: {
  amenity: AmenityResponse;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Touchable
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-card bg-surface p-4"
    >
      <View className="flex-1 items-start">
        <Text variant="heading">{amenity.name}</Text>
        <Text variant="secondary" className="pb-2.5">
          {t("amenities.slotSummary", { duration: formatSlotDuration(amenity.slotMinutes) })}
        </Text>
        <OpeningPill amenity={amenity} />
      </View>
      <Illustration name={amenity.illustration} size={72} />
    </Touchable>
  );
}
