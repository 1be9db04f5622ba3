import { formatAmount, Money, parseAmount } from "./money";

const SEED = 20270109;

/** Returns amounts of 1 to 12 digits from a Lehmer generator. */
function generateAmounts(seed: number, count: number): number[] {
  let state = seed;
  const drawInteger = (limit: number) => (state = (state * 48271) % 2147483647) % limit;
  return Array.from({ length: count }, () => {
    const trailingDigits = Array.from({ length: drawInteger(12) }, () => drawInteger(10));
    return Number([1 + drawInteger(9), ...trailingDigits].join(""));
  });
}

test.each([
  ["8.20", 2, 820],
  ["19.99", 2, 1999],
  ["25,000", 2, 2_500_000],
  ["25,000", 0, 25_000],
  ["25 000", 0, 25_000],
  ["25,000,000.00", 2, 2_500_000_000],
  [".5", 2, 50],
  ["1.005", 3, 1005],
  ["9,999,999,999.99", 2, 999_999_999_999],
])("parses %s with exponent %i as %i", (text, exponent, expected) => {
  expect(parseAmount(text, exponent)).toBe(expected);
});

test("reads the comma of 123,00 as a decimal separator", () => {
  expect(parseAmount("123,00", 2)).toBe(parseAmount("123", 2));
});

test.each([
  ["", 2],
  ["0", 2],
  ["0.00", 2],
  ["-5", 2],
  ["1.005", 2],
  ["25.000", 0],
  ["123,00", 0],
  ["0,500", 2],
  ["1,250", 3],
  ["1,23,456", 2],
  ["1.234,56", 2],
  ["1e3", 2],
  ["10,000,000,000.00", 2],
])("refuses %j with exponent %i", (text, exponent) => {
  expect(parseAmount(text, exponent)).toBeNull();
});

test.each([0, 2, 3])("parses each formatted amount back with exponent %i", (exponent) => {
  const amounts = generateAmounts(SEED, 5000);

  const parsedAmounts = amounts.map((amount) =>
    parseAmount(formatAmount(amount, exponent), exponent),
  );

  expect(parsedAmounts).toEqual(amounts);
});

test.each([
  ["NGN", 2, "NG", 2_500_000, "₦25,000.00"],
  ["NGN", 2, "NG", 5, "₦0.05"],
  ["BRL", 2, "BR", 0, "R$0.00"],
  ["KWD", 3, "KW", 1250, "KWD\u00A01.250"],
])("formats %s with exponent %i in %s", (currency, currencyExponent, country, amount, expected) => {
  expect(new Money({ currency, currencyExponent }, country).formatAmount(amount)).toBe(expected);
});
