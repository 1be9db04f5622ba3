"""Formatting of amounts, which are integers of a currency's minor unit."""

from decimal import Decimal

from babel import localedata
from babel.numbers import get_currency_symbol

# The total of a batch for 9,000 units stays exact in a JavaScript number.
MAX_AMOUNT_MINOR = 999_999_999_999


def convert_to_major_units(amount_minor: int, exponent: int) -> Decimal:
    return Decimal(amount_minor).scaleb(-exponent)


def format_money(amount_minor: int, currency: str, exponent: int, country: str) -> str:
    locale = f"en_{country}"
    symbol = get_currency_symbol(currency, locale if localedata.exists(locale) else "en")
    separator = "\N{NO-BREAK SPACE}" if symbol[-1].isalpha() else ""
    return f"{symbol}{separator}{convert_to_major_units(amount_minor, exponent):,}"
