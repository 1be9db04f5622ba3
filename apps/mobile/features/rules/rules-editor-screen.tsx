import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useFieldArray, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DiscardGuard } from "@/components/form-screen";
import { QueryFallback } from "@/components/query-body";
import { Screen } from "@/components/screen";
import { ScrollBody } from "@/components/scroll-body";
import { StackHeader } from "@/components/stack-header";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { CardsSkeleton } from "@/components/ui/skeleton";
import type { RulesResponse } from "@/lib/api/types";
import { closeScreen } from "@/lib/navigation";

import { mergeSections } from "./merge-sections";
import { usePublishRulesMutation, useRulesQuery } from "./queries";
import { RuleSectionCards } from "./rule-section-cards";
import { buildBlankSection, rulesSchema } from "./rules-form";
import { SectionListEditor } from "./section-list-editor";

const VIEWS = ["edit", "preview"] as const;

/** `publishedRules` stays current while the editor is open, so it reveals a concurrent edit. */
function RulesEditor({ publishedRules }: { publishedRules: RulesResponse }) {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>("edit");
  const [baseRules, setBaseRules] = useState(publishedRules);
  const [hasMerged, setHasMerged] = useState(false);
  const [initialSections] = useState(() =>
    baseRules.sections.length > 0 ? baseRules.sections : [buildBlankSection()],
  );
  const form = useForm({
    resolver: zodResolver(rulesSchema),
    defaultValues: { sections: initialSections },
  });
  const sections = useFieldArray({ control: form.control, name: "sections" });
  const publishMutation = usePublishRulesMutation({ onSuccess: closeScreen });
  const isEditing = !publishMutation.isPending && !publishMutation.isSuccess;
  const hasConflict = isEditing && publishedRules.updatedAt !== baseRules.updatedAt;

  const publishRules = form.handleSubmit(
    (values) => publishMutation.mutate({ ...values, baseUpdatedAt: baseRules.updatedAt }),
    () => setView("edit"),
  );

  function mergePublishedRules(): void {
    sections.replace(
      mergeSections({
        base: baseRules.sections,
        local: form.getValues("sections"),
        remote: publishedRules.sections,
      }),
    );
    setBaseRules(publishedRules);
    setHasMerged(true);
  }

  return (
    <Screen
      header={<StackHeader title={t("rules.edit")} navigation="close" />}
      toolbar={
        <>
          <SegmentedControl
            label={t("rules.edit")}
            options={VIEWS.map((value) => ({ value, label: t(`rules.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
          {hasConflict && <Banner tone="warning" icon="group" message={t("rules.conflict")} />}
          {hasMerged && !hasConflict && (
            <Banner tone="info" icon="merge-type" message={t("rules.merged")} />
          )}
        </>
      }
      footer={
        hasConflict ? (
          <Button label={t("rules.merge")} icon="merge-type" onPress={mergePublishedRules} />
        ) : (
          <Button
            label={t("rules.publish")}
            isBusy={publishMutation.isPending}
            onPress={publishRules}
          />
        )
      }
    >
      <ScrollBody>
        {view === "preview" && sections.fields.length > 0 ? (
          <RuleSectionCards sections={form.getValues("sections")} />
        ) : (
          <SectionListEditor control={form.control} sections={sections} />
        )}
      </ScrollBody>
      <DiscardGuard hasUnsavedInput={form.formState.isDirty && isEditing} />
    </Screen>
  );
}

export function RulesEditorScreen() {
  const { t } = useTranslation();
  const rulesQuery = useRulesQuery();
  // A draft that starts from a cached copy could conflict before the first keystroke.
  if (rulesQuery.data && rulesQuery.isFetchedAfterMount)
    return <RulesEditor publishedRules={rulesQuery.data} />;
  return (
    <Screen header={<StackHeader title={t("rules.edit")} navigation="close" />}>
      <ScrollBody>
        <QueryFallback query={rulesQuery} skeleton={<CardsSkeleton heights={[280, 280]} />} />
      </ScrollBody>
    </Screen>
  );
}
