import type { ReactNode } from "react";

import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Touchable } from "@/components/ui/touchable";

interface RadioRowProps {
  title: string;
  subtitle: string;
  leading?: ReactNode;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, isDisabled, onSelect, ...rowProps }: RadioRowProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      className={isDisabled ? "opacity-50" : ""}
    >
      <ListRow
        {...rowProps}
        trailing={
          <Icon
            name={isSelected ? "check-circle" : "radio-button-unchecked"}
            color={isSelected ? "accent-text" : "border-strong"}
          />
        }
      />
    </Touchable>
  );
}
