"""Field types that request models share. Lengths count Unicode code points after trimming."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, Field, StringConstraints

MAX_NAME_LENGTH = 80
MAX_UNIT_LABEL_LENGTH = 40
MIN_YEAR = 2000
MAX_YEAR = 2200


def constrain_text(min_length: int, max_length: int) -> StringConstraints:
    # PostgreSQL cannot store NUL in text.
    return StringConstraints(min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$")


def validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year={value.year} is outside {MIN_YEAR}..{MAX_YEAR}")
    return value


def convert_to_utc(instant: datetime) -> datetime:
    return instant.astimezone(UTC)


Name = Annotated[str, constrain_text(1, MAX_NAME_LENGTH)]
UnitLabel = Annotated[str, constrain_text(1, MAX_UNIT_LABEL_LENGTH)]
Reason = Annotated[str, constrain_text(1, 500)]
SearchText = Annotated[str, constrain_text(0, 80)]
PhoneText = Annotated[str, constrain_text(1, 40)]
IdentifierText = Annotated[str, constrain_text(1, 254)]
Plate = Annotated[str, constrain_text(0, 20), AfterValidator(str.upper)]
NumericCode = Annotated[str, Field(pattern=r"^[0-9]{6}$")]
CalendarDate = Annotated[date, AfterValidator(validate_year)]
Instant = Annotated[AwareDatetime, AfterValidator(validate_year), AfterValidator(convert_to_utc)]
