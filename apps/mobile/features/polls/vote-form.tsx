import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { PollResponse } from "@/lib/api/types";

import { useVoteMutation } from "./queries";

const CONTROLS = {
  single: { role: "radio", checkedIcon: "check-circle", uncheckedIcon: "radio-button-unchecked" },
  multiple: {
    role: "checkbox",
    checkedIcon: "check-box",
    uncheckedIcon: "check-box-outline-blank",
  },
} as const;

export function VoteForm({ poll, onSuccess }: { poll: PollResponse; onSuccess: () => void }) {
  const { t } = useTranslation();
  const voteMutation = useVoteMutation(poll.topicId, onSuccess);
  const [selectedIds, setSelectedIds] = useState(() =>
    poll.options.filter((option) => option.isSelected).map((option) => option.id),
  );
  const control = CONTROLS[poll.choiceType];

  function toggleOption(optionId: string): void {
    if (poll.choiceType === "single") {
      setSelectedIds([optionId]);
    } else if (selectedIds.includes(optionId)) {
      setSelectedIds(selectedIds.filter((selectedId) => selectedId !== optionId));
    } else {
      setSelectedIds([...selectedIds, optionId]);
    }
  }

  return (
    <>
      <View className="gap-2">
        {poll.options.map((option) => {
          const isChecked = selectedIds.includes(option.id);
          return (
            <Touchable
              key={option.id}
              role={control.role}
              aria-checked={isChecked}
              onPress={() => toggleOption(option.id)}
              className={`min-h-control flex-row items-center gap-3 rounded-input border-2 bg-surface-raised px-3 py-2 ${isChecked ? "border-accent" : "border-surface-raised"}`}
            >
              <Icon
                name={isChecked ? control.checkedIcon : control.uncheckedIcon}
                color={isChecked ? "accent-text" : "foreground-muted"}
              />
              <Text variant="emphasis" className="flex-1">
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Button
        label={t("polls.vote")}
        isBusy={voteMutation.isPending}
        isDisabled={selectedIds.length === 0}
        onPress={() => voteMutation.mutate(selectedIds)}
      />
      <Text variant="secondary">{t(`polls.secrecy.${poll.voterType}`)}</Text>
    </>
  );
}
