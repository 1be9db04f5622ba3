import { type Control, useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";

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
        <FormTextField
          key={field.id}
          control={control}
          name={`options.${index}.label`}
          label={t("polls.option", { number: index + 1 })}
          trailing={
            fields.length > MIN_OPTION_COUNT && (
              <IconButton
                icon="remove-circle-outline"
                variant="plain"
                label={t("polls.removeOption", { number: index + 1 })}
                onPress={() => remove(index)}
              />
            )
          }
        />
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
