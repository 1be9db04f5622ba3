import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconBadge } from "@/components/ui/avatar";
import { Banner } from "@/components/ui/banner";
import { ChipGroup } from "@/components/ui/chip-group";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Chevron, ListRow } from "@/components/ui/list-row";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useDisclosure } from "@/hooks/use-disclosure";
import { i18n } from "@/lib/i18n";

import { useUpdateRetentionMutation } from "./queries";

const DAYS_PER_YEAR = 365;
const DAY_COUNT_OPTIONS = [90, 180, 365, 730, 1825, null];

interface RetentionProps {
  /** Null means no limit. */
  dayCount: number | null;
}

function formatPeriod(dayCount: number | null): string {
  if (dayCount === null) return i18n.t("privacy.noLimit");
  return dayCount % DAYS_PER_YEAR === 0
    ? i18n.t("privacy.years", { count: dayCount / DAYS_PER_YEAR })
    : i18n.t("privacy.days", { count: dayCount });
}

function RetentionSheet({ dayCount, onClose }: RetentionProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(dayCount);
  const updateMutation = useUpdateRetentionMutation({ onSuccess: onClose });
  const deletesEntries = (selection ?? Infinity) < (dayCount ?? Infinity);
  return (
    <ConfirmSheet
      title={t("privacy.limitTitle")}
      description={t("privacy.limitDescription")}
      confirmLabel={t("common.save")}
      confirmVariant={deletesEntries ? "danger" : "primary"}
      isBusy={updateMutation.isPending}
      onConfirm={() => updateMutation.mutate(selection)}
      onClose={onClose}
    >
      <ChipGroup
        label={t("privacy.limitTitle")}
        options={DAY_COUNT_OPTIONS.map((option) => ({
          value: String(option ?? ""),
          label: formatPeriod(option),
        }))}
        value={String(selection ?? "")}
        onChange={(value) => setSelection(value ? Number(value) : null)}
      />
      {deletesEntries && (
        <Banner
          tone="warning"
          icon="warning"
          message={t("privacy.limitWarning", { period: formatPeriod(selection) })}
        />
      )}
    </ConfirmSheet>
  );
}

/** Shows how long the estate keeps entries. A manager can change it. */
export function EntryRetentionRow({ dayCount }: RetentionProps) {
  const { t } = useTranslation();
  const isManager = useCurrentUser().role === "manager";
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        leading={<IconBadge icon="history" tone="info" />}
        title={t("privacy.entries")}
        subtitle={
          dayCount === null
            ? t("privacy.entriesUnlimited")
            : t("privacy.erasedAfter", { period: formatPeriod(dayCount) })
        }
        trailing={isManager && <Chevron />}
        onPress={isManager ? sheet.open : undefined}
      />
      {sheet.isOpen && <RetentionSheet dayCount={dayCount} onClose={sheet.close} />}
    </>
  );
}
