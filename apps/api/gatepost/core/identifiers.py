"""Normalization of phone numbers and e-mail addresses."""

from collections.abc import Sequence
from contextlib import suppress

import phonenumbers
from email_validator import EmailNotValidError, validate_email

from gatepost.core.errors import CommonErrorCode, InvalidInputError


def is_email(identifier: str) -> bool:
    return "@" in identifier


def normalize_phone(text: str, countries: Sequence[str], *, field: str) -> str:
    """Return `text` in E.164. A national number belongs to the first of `countries` it fits."""
    for country in [*countries, None]:
        # A parse failure only rules out this country.
        with suppress(phonenumbers.NumberParseException):
            number = phonenumbers.parse(text, country)
            if phonenumbers.is_valid_number(number):
                return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    raise InvalidInputError(
        CommonErrorCode.INVALID_PHONE, f"{field} is not a valid phone number", field=field
    )


def normalize_email(text: str, *, field: str) -> str:
    try:
        return validate_email(text.strip(), check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise InvalidInputError(
            CommonErrorCode.INVALID_EMAIL, f"{field} is not a valid e-mail address", field=field
        ) from error
