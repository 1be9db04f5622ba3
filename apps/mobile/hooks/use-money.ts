import { useMemo } from "react";

import { type Currency, Money } from "@/lib/money";

import { useCurrentUser } from "./use-current-user";

/** Uses the estate's currency, unless a record such as a payment has its own. */
export function useMoney(record?: Currency): Money {
  const { estate } = useCurrentUser();
  const { currency, currencyExponent } = record ?? estate;
  return useMemo(
    () => new Money({ currency, currencyExponent }, estate.country),
    [currency, currencyExponent, estate.country],
  );
}
