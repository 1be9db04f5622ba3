import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { FormTextField } from "@/components/ui/text-field";
import { useDisclosure } from "@/hooks/use-disclosure";

import type { RulesFormValues } from "./rules-form";

interface SectionFieldsProps {
  control: Control<RulesFormValues>;
  index: number;
  sectionCount: number;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

export function SectionFields({
  control,
  index,
  sectionCount,
  onMove,
  onRemove,
}: SectionFieldsProps) {
  const { t } = useTranslation();
  const removal = useDisclosure();
  const number = index + 1;
  return (
    <Card>
      <View className="-my-2 -mr-2 flex-row items-center">
        <Text variant="rowTitle" color="accent-text" role="heading" className="flex-1">
          {t("rules.section", { number })}
        </Text>
        <IconButton
          icon="arrow-upward"
          variant="plain"
          label={t("rules.moveUp", { number })}
          isDisabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon="arrow-downward"
          variant="plain"
          label={t("rules.moveDown", { number })}
          isDisabled={number === sectionCount}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          icon="delete-outline"
          variant="plain"
          label={t("rules.removeSection", { number })}
          onPress={removal.open}
        />
      </View>
      <FormTextField
        control={control}
        name={`sections.${index}.title`}
        label={t("rules.sectionTitle")}
        aria-label={t("rules.numberedTitle", { number })}
        placeholder={t("rules.titlePlaceholder")}
      />
      <FormTextField
        control={control}
        name={`sections.${index}.body`}
        label={t("rules.sectionBody")}
        aria-label={t("rules.numberedBody", { number })}
        multiline
      />
      {removal.isOpen && (
        <ConfirmSheet
          title={t("rules.removeTitle", { number })}
          description={t("rules.removeDescription")}
          confirmLabel={t("rules.remove")}
          onConfirm={onRemove}
          onClose={removal.close}
        />
      )}
    </Card>
  );
}
