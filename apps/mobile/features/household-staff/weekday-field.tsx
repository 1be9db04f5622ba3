import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Field } from "@/components/ui/field";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

import { WEEKDAYS } from "./staff-format";

interface WeekdayFieldProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
  error?: string;
}

export function WeekdayField({ value, onChange, error }: WeekdayFieldProps) {
  const { t } = useTranslation();
  return (
    <Field label={t("householdStaff.days")} error={error}>
      <View className="flex-row flex-wrap justify-between gap-y-2">
        {WEEKDAYS.map((day) => {
          const isSelected = value.includes(day);
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() =>
                onChange(isSelected ? value.filter((other) => other !== day) : [...value, day])
              }
              className={`min-h-11 min-w-11 items-center justify-center rounded-full px-1 ${isSelected ? "bg-accent" : "bg-surface-raised"}`}
            >
              <Text
                variant="label"
                maxFontSizeMultiplier={1.2}
                color={isSelected ? "accent-foreground" : "foreground"}
              >
                {t(`householdStaff.weekdays.${day}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
