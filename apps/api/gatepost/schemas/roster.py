from enum import StrEnum

from gatepost.core.errors import ErrorCode
from gatepost.schemas.base import RequestModel, ResponseModel


class RosterErrorCode(ErrorCode):
    ROSTER_TOO_LARGE = "rosterTooLarge"
    ROSTER_NOT_UTF8 = "rosterNotUtf8"
    ROSTER_UNREADABLE = "rosterUnreadable"
    ROSTER_UNBALANCED_QUOTES = "rosterUnbalancedQuotes"
    ROSTER_HEADER_MISSING = "rosterHeaderMissing"
    ROSTER_COLUMNS_AMBIGUOUS = "rosterColumnsAmbiguous"
    ROSTER_SHEETS_AMBIGUOUS = "rosterSheetsAmbiguous"
    ROSTER_CONFLICT = "rosterConflict"


class RosterField(StrEnum):
    BLOCK = "block"
    UNIT = "unit"
    NAME = "name"
    FIRST_NAME = "firstName"
    LAST_NAME = "lastName"
    PHONE = "phone"
    EMAIL = "email"


class RosterRowErrorCode(StrEnum):
    EXTRA_CELLS = "extraCells"
    SUMMARY_ROW = "summaryRow"
    UNIT_MISSING = "unitMissing"
    UNIT_CONVERTED = "unitConverted"
    UNIT_TOO_LONG = "unitTooLong"
    BLOCK_MISSING = "blockMissing"
    NAME_MISSING = "nameMissing"
    NAME_TOO_LONG = "nameTooLong"
    IDENTIFIER_MISSING = "identifierMissing"
    PHONE_EXPONENT = "phoneExponent"
    PHONE_INVALID = "phoneInvalid"
    EMAIL_INVALID = "emailInvalid"
    IDENTIFIER_REPEATED = "identifierRepeated"
    ACCOUNT_EXISTS = "accountExists"
    NAME_EXISTS = "nameExists"
    FORMER_MEMBER = "formerMember"


class RosterWarningCode(StrEnum):
    UNIT_OCCUPIED = "unitOccupied"
    UNIT_VACATED = "unitVacated"
    VACANCY_CHARGES = "vacancyCharges"
    EMAIL_MISSING = "emailMissing"


class RosterImportQuery(RequestModel):
    dry_run: bool = False
    inherits_vacancy_charges: bool = False


class RosterColumn(ResponseModel):
    header: str
    # Null for a column that is ignored.
    field: RosterField | None


class RosterRowError(ResponseModel):
    row_number: int
    code: RosterRowErrorCode
    value: str = ""
    first_row_number: int | None = None


class RosterRowWarning(ResponseModel):
    row_number: int
    code: RosterWarningCode
    name: str
    unit_label: str
    vacancy_amount_minor: int


class RosterImportResponse(ResponseModel):
    unit_count: int
    resident_count: int
    existing_resident_count: int
    columns: list[RosterColumn]
    row_errors: list[RosterRowError]
    row_warnings: list[RosterRowWarning]
