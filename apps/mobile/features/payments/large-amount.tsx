import { Text } from "@/components/ui/text";
import { useMoney } from "@/hooks/use-money";
import type { Currency } from "@/lib/money";
import type { ColorName } from "@/lib/theme";

const SIZES = {
  display: { maxLength: 10, smallerVariant: "title" },
  title: { maxLength: 14, smallerVariant: "heading" },
} as const;

interface LargeAmountProps {
  amountMinor: number;
  /** Defaults to the estate's currency. */
  currency?: Currency;
  variant?: keyof typeof SIZES;
  color?: ColorName;
}

/** An amount that shrinks to stay on one line. */
export function LargeAmount({ amountMinor, currency, variant = "title", color }: LargeAmountProps) {
  const text = useMoney(currency).formatAmount(amountMinor);
  const { maxLength, smallerVariant } = SIZES[variant];
  return (
    <Text
      variant={text.length > maxLength ? smallerVariant : variant}
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {text}
    </Text>
  );
}
