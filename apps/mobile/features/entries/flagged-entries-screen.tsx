import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { EmptyState } from "@/components/ui/empty-state";
import { SegmentedControl } from "@/components/ui/segmented-control";

import { FlaggedEntryCard } from "./flagged-entry-card";
import { useFlaggedEntriesQuery } from "./queries";

const SECTIONS = ["unreviewed", "reviewed"] as const;

export function FlaggedEntriesScreen() {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>("unreviewed");
  const entriesQuery = useFlaggedEntriesQuery({ reviewed: section === "reviewed" });
  return (
    <Screen
      header={<StackHeader title={t("flaggedEntries.title")} />}
      toolbar={
        <SegmentedControl
          label={t("flaggedEntries.title")}
          options={SECTIONS.map((value) => ({
            value,
            label: t(`flaggedEntries.sections.${value}`),
          }))}
          value={section}
          onChange={setSection}
        />
      }
    >
      <PagedList
        query={entriesQuery}
        layout="cards"
        renderItem={(entry) => <FlaggedEntryCard key={entry.id} entry={entry} />}
        emptyState={
          <EmptyState
            illustration="shield"
            title={t(`flaggedEntries.emptyTitles.${section}`)}
            description={t("flaggedEntries.emptyDescription")}
            actionLabel={t("flaggedEntries.openLog")}
            onAction={() => router.push("/visitor-log")}
          />
        }
      />
    </Screen>
  );
}
