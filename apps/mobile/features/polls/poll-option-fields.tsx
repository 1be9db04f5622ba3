import { type Control, useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { FormTextField } from "@/components/ui/text-field";

import { MAX_OPTION_COUNT, MIN_OPTION_COUNT, type PollFormValues } from "./poll-form";

export function PollOptionFields({ control }: { control: Control<PollFormValues> }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: "options" });
  return (
    <>
      {fields.map((field, index) => (
        <View key={field.id} className="flex-row gap-2">
          <View className="flex-1">
            <FormTextField
              control={control}
              name={`options.${index}.label`}
              label={t("polls.option", { number: index + 1 })}
            />
          </View>
          {fields.length > MIN_OPTION_COUNT && (
            <View className="pt-[30px]">
              <IconButton
                icon="remove"
                label={t("polls.removeOption", { number: index + 1 })}
                onPress={() => remove(index)}
              />
            </View>
          )}
        </View>
      ))}
      {fields.length < MAX_OPTION_COUNT && (
        <Button
          label={t("polls.addOption")}
          icon="add"
          variant="link"
          size="small"
          onPress={() => append({ label: "" })}
        />
      )}
    </>
  );
}
