import zoneinfo

import phonenumbers
from iso4217 import Currency
from pydantic import field_validator

from gatepost.schemas.base import RequestModel
from gatepost.schemas.fields import IdentifierText, Name

CURRENCY_EXPONENTS: dict[str, int] = {
    currency.code: currency.exponent for currency in Currency if currency.exponent is not None
}

# The app's time-zone data, from @formatjs/intl-datetimeformat, lacks these names.
TIMEZONES_MISSING_IN_APP = frozenset({"America/Coyhaique", "Factory", "GMT", "localtime"})


class EstateProfile(RequestModel):
    name: Name
    currency: str
    timezone: str
    country: str

    @property
    def currency_exponent(self) -> int:
        return CURRENCY_EXPONENTS[self.currency]

    @field_validator("currency")
    @classmethod
    def validate_currency(cls, currency: str) -> str:
        if currency.upper() not in CURRENCY_EXPONENTS:
            raise ValueError(f"currency={currency} is not an ISO 4217 code such as NGN")
        return currency.upper()

    @field_validator("timezone")
    @classmethod
    def validate_timezone(cls, timezone: str) -> str:
        if timezone not in zoneinfo.available_timezones():
            raise ValueError(f"timezone={timezone} is not an IANA name such as Africa/Lagos")
        if timezone in TIMEZONES_MISSING_IN_APP:
            raise ValueError(f"timezone={timezone} is unknown to the app; use an equivalent city")
        return timezone

    @field_validator("country")
    @classmethod
    def validate_country(cls, country: str) -> str:
        if country.upper() not in phonenumbers.SUPPORTED_REGIONS:
            raise ValueError(f"country={country} is not an ISO 3166 code such as NG")
        return country.upper()


class EstateSetup(EstateProfile):
    manager_name: Name
    manager_email: IdentifierText
