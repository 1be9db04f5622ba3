import type { ComponentProps } from "react";

import { Text } from "./ui/text";

// At 360 points, a longer name takes three lines and a longer word breaks.
const MAX_LARGE_NAME_LENGTH = 24;
const MAX_LARGE_WORD_LENGTH = 12;

interface NameTextProps extends Omit<ComponentProps<typeof Text>, "children"> {
  name: string;
  variant: "display" | "title";
}

/** Shows `name` in `variant`, or in the smaller heading variant when it is long. */
export function NameText({ name, variant, ...props }: NameTextProps) {
  const isLong =
    name.length > MAX_LARGE_NAME_LENGTH ||
    name.split(" ").some((word) => word.length > MAX_LARGE_WORD_LENGTH);
  return (
    <Text variant={isLong ? "heading" : variant} {...props}>
      {name}
    </Text>
  );
}
