import { Touchable, type TouchableProps } from "./touchable";

interface RadioCardProps extends TouchableProps {
  isSelected: boolean;
}

/** One option of a radio group, as a card with an outline while it is selected. */
export function RadioCard({ isSelected, className = "", ...props }: RadioCardProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      className={`grow rounded-card border-2 bg-surface ${isSelected ? "border-accent" : "border-surface"} ${className}`}
      {...props}
    />
  );
}
