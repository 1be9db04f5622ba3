import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { SlotResponse, SlotStatus } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";
import type { ColorName } from "@/lib/theme";

import { type BookableDay, formatLongDate, formatSlotTimes } from "./schedule";

const DAY_CELL_WIDTH = 76;

const CELL_STYLES: Record<SlotStatus | "selected", { className: string; color?: ColorName }> = {
  selected: { className: "bg-accent", color: "accent-foreground" },
  available: { className: "bg-surface" },
  full: { className: "bg-background", color: "foreground-muted" },
  booked: { className: "bg-success-tint", color: "success" },
};

interface PickerCellProps {
  title: string;
  caption: string;
  label: string;
  width: number | `${number}%`;
  isSelected: boolean;
  status: SlotStatus;
  onSelect: () => void;
}

function PickerCell({ title, caption, isSelected, status, ...props }: PickerCellProps) {
  const { className, color } = CELL_STYLES[isSelected ? "selected" : status];
  return (
    <Touchable
      role="radio"
      aria-label={props.label}
      aria-checked={isSelected}
      disabled={status !== "available"}
      onPress={props.onSelect}
      containerStyle={{ width: props.width, padding: 4 }}
      className={`items-center rounded-input py-2.5 ${className}`}
    >
      <Text
        variant="rowTitle"
        color={color}
        maxFontSizeMultiplier={1.4}
        className={status === "full" ? "line-through" : ""}
      >
        {title}
      </Text>
      <Text variant="caption" color={color} maxFontSizeMultiplier={1.4}>
        {caption}
      </Text>
    </Touchable>
  );
}

interface DayStripProps {
  days: BookableDay[];
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function DayStrip({ days, selectedDate, onSelect }: DayStripProps) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const [initialIndex] = useState(() => days.findIndex(({ date }) => date === selectedDate));
  return (
    <View role="radiogroup" aria-label={t("amenities.slots.day")} className="-mx-5">
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: 16 }}
        data={days}
        keyExtractor={({ date }) => date}
        initialScrollIndex={Math.max(0, initialIndex - 1)}
        getItemLayout={(_days, index) => ({
          index,
          length: DAY_CELL_WIDTH,
          offset: index * DAY_CELL_WIDTH,
        })}
        renderItem={({ item: { date, hasSlots }, index }) => (
          <PickerCell
            title={index === 0 ? t("time.today") : estateTime.formatPattern(date, "EEE")}
            caption={estateTime.formatPattern(date, "d MMM")}
            label={formatLongDate(date, estateTime)}
            width={DAY_CELL_WIDTH}
            isSelected={date === selectedDate}
            status={hasSlots ? "available" : "full"}
            onSelect={() => onSelect(date)}
          />
        )}
      />
    </View>
  );
}

interface SlotGridProps {
  slots: SlotResponse[];
  slotCapacity: number;
  selectedSlot: SlotResponse | undefined;
  onSelect: (slot: SlotResponse) => void;
}

export function SlotGrid({ slots, slotCapacity, selectedSlot, onSelect }: SlotGridProps) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();

  function formatAvailability({ status, remainingCapacity }: SlotResponse): string {
    return status === "available" && slotCapacity > 1
      ? t("amenities.slots.remaining", { count: remainingCapacity })
      : t(`amenities.slots.${status}`);
  }

  if (slots.length === 0) return <Text>{t("amenities.slots.none")}</Text>;
  return (
    <View
      role="radiogroup"
      aria-label={t("amenities.slots.time")}
      className="-m-1 flex-row flex-wrap"
    >
      {slots.map((slot) => (
        <PickerCell
          key={slot.startsAt}
          title={estateTime.formatTime(slot.startsAt)}
          caption={formatAvailability(slot)}
          label={joinDetails(formatSlotTimes(slot, estateTime), formatAvailability(slot))}
          width="25%"
          isSelected={slot === selectedSlot}
          status={slot.status}
          onSelect={() => onSelect(slot)}
        />
      ))}
    </View>
  );
}
