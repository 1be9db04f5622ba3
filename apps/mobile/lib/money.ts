/** Amounts are integers of a currency's minor unit. They are converted as text, never divided. */

const MAX_AMOUNT_MINOR = 999_999_999_999;

export interface Currency {
  currency: string;
  currencyExponent: number;
}

const PLAIN_PATTERN = /^(\d*)(?:\.(\d*))?$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d*))?$/;
// In many regions the phone's decimal keypad has a comma and no point.
const DECIMAL_COMMA_PATTERN = /^(\d+),(\d{1,2})$/;
// In a currency with three decimals, the comma of `1,250` can be either separator.
const SINGLE_GROUP_PATTERN = /^\d+,\d{3}$/;

/** Returns the minor units that `text` states, or null unless it is one exact, positive amount. */
export function parseAmount(text: string, exponent: number): number | null {
  const input = text.trim();
  if (exponent >= 3 && SINGLE_GROUP_PATTERN.test(input)) return null;
  const match =
    PLAIN_PATTERN.exec(input) ?? GROUPED_PATTERN.exec(input) ?? DECIMAL_COMMA_PATTERN.exec(input);
  if (!match) return null;
  const [, integerPart = "", fractionPart = ""] = match;
  if (fractionPart.length > exponent) return null;
  const amountMinor = Number(integerPart.replace(/\D/g, "") + fractionPart.padEnd(exponent, "0"));
  return amountMinor > 0 && amountMinor <= MAX_AMOUNT_MINOR ? amountMinor : null;
}

export function formatAmount(amountMinor: number, exponent: number): string {
  const digits = String(amountMinor).padStart(exponent + 1, "0");
  const pointIndex = digits.length - exponent;
  const integerPart = digits.slice(0, pointIndex).replace(/\B(?=(\d{3})+$)/g, ",");
  return exponent === 0 ? integerPart : `${integerPart}.${digits.slice(pointIndex)}`;
}

/** Returns what precedes an amount of `currency` in `country`, such as `₦` or `CHF `. */
function getCurrencyPrefix(currency: string, country: string): string {
  // Hermes on iOS lacks formatToParts, so the number is removed from a formatted zero.
  const symbol = new Intl.NumberFormat(`en-${country}`, { style: "currency", currency })
    .format(0)
    .replace(/0([.,]0+)?/, "")
    .trim();
  return /[A-Za-z]$/.test(symbol) ? `${symbol}\u00A0` : symbol;
}

/** Formats and parses the amounts of one currency. */
export class Money {
  private readonly prefix: string;
  private readonly exponent: number;

  constructor({ currency, currencyExponent }: Currency, country: string) {
    this.prefix = getCurrencyPrefix(currency, country);
    this.exponent = currencyExponent;
  }

  formatAmount(amountMinor: number): string {
    return this.prefix + formatAmount(amountMinor, this.exponent);
  }

  parseAmount(text: string): number | null {
    return parseAmount(text, this.exponent);
  }
}
