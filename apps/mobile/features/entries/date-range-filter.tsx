import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DateTimeField } from "@/components/date-time-field";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { useEstateTime } from "@/hooks/use-estate-time";

/** Inclusive `YYYY-MM-DD` dates in the estate's zone. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

interface DateRangeFilterProps {
  range: DateRange | null;
  onChange: (range: DateRange | null) => void;
}

export function DateRangeFilter({ range, onChange }: DateRangeFilterProps) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  // The sheet is open while a draft exists.
  const [draft, setDraft] = useState<DateRange | null>(null);

  function formatLabel(): string {
    if (!range) return t("entries.anyDate");
    if (range.fromDate === range.toDate) return estateTime.formatDay(range.fromDate);
    return t("time.range", {
      start: estateTime.formatDate(range.fromDate),
      end: estateTime.formatDate(range.toDate),
    });
  }

  function openSheet(): void {
    const today = estateTime.toIsoDate(estateTime.getNow());
    setDraft(range ?? { fromDate: today, toDate: today });
  }

  /** Sets one end. If that reverses the range, the other end moves to the same date. */
  function changeDraft(currentDraft: DateRange, field: keyof DateRange, value: Date): void {
    const date = estateTime.toIsoDate(value);
    const nextDraft = { ...currentDraft, [field]: date };
    setDraft(nextDraft.fromDate <= nextDraft.toDate ? nextDraft : { fromDate: date, toDate: date });
  }

  function applyRange(nextRange: DateRange | null): void {
    onChange(nextRange);
    setDraft(null);
  }

  return (
    <>
      <Button
        label={formatLabel()}
        icon="event"
        variant={range ? "primary" : "secondary"}
        size="small"
        onPress={openSheet}
      />
      {draft && (
        <Sheet title={t("entries.filterByDate")} onClose={() => setDraft(null)}>
          <DateTimeField
            label={t("time.from")}
            mode="date"
            value={estateTime.toZonedDate(draft.fromDate)}
            onChange={(value) => changeDraft(draft, "fromDate", value)}
          />
          <DateTimeField
            label={t("time.until")}
            mode="date"
            value={estateTime.toZonedDate(draft.toDate)}
            onChange={(value) => changeDraft(draft, "toDate", value)}
          />
          <Button label={t("entries.showVisits")} onPress={() => applyRange(draft)} />
          <Button
            label={t("entries.anyDate")}
            variant="secondary"
            onPress={() => applyRange(null)}
          />
        </Sheet>
      )}
    </>
  );
}
