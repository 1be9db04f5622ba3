import type { Control, UseFieldArrayReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Text } from "@/components/ui/text";

import { buildBlankSection, MAX_SECTION_COUNT, type RulesFormValues } from "./rules-form";
import { SectionFields } from "./section-fields";

interface SectionListEditorProps {
  control: Control<RulesFormValues>;
  sections: UseFieldArrayReturn<RulesFormValues, "sections">;
}

export function SectionListEditor({ control, sections }: SectionListEditorProps) {
  const { t } = useTranslation();
  const sectionCount = sections.fields.length;

  function addSection(): void {
    sections.append(buildBlankSection());
  }

  if (sectionCount === 0) {
    return (
      <EmptyState
        illustration="rules"
        title={t("rules.emptyTitle")}
        description={t("rules.editorEmptyDescription")}
        actionLabel={t("rules.addSection")}
        onAction={addSection}
      />
    );
  }
  return (
    <>
      {sections.fields.map((field, index) => (
        <SectionFields
          key={field.id}
          control={control}
          index={index}
          sectionCount={sectionCount}
          onMove={(targetIndex) => sections.move(index, targetIndex)}
          onRemove={() => sections.remove(index)}
        />
      ))}
      {sectionCount < MAX_SECTION_COUNT ? (
        <Button label={t("rules.addSection")} icon="add" variant="secondary" onPress={addSection} />
      ) : (
        <Text variant="secondary" className="text-center">
          {t("rules.sectionLimit", { count: MAX_SECTION_COUNT })}
        </Text>
      )}
    </>
  );
}
