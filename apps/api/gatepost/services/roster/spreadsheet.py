"""Conversion of an uploaded CSV or XLSX file to rows of text."""

import csv
import re
import unicodedata
from collections.abc import Iterable, Iterator
from contextlib import closing
from dataclasses import dataclass
from io import BytesIO, StringIO
from itertools import islice
from zipfile import ZipFile

from openpyxl import load_workbook

from gatepost.core.errors import ApiError, InvalidInputError, PayloadTooLargeError
from gatepost.schemas.roster import RosterErrorCode
from gatepost.services.roster.columns import is_header_row

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_UNPACKED_BYTES = 50 * 1024 * 1024
MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 200
MAX_TITLE_ROW_COUNT = 50
DELIMITERS = ",;\t"
ZIP_SIGNATURE = b"PK\x03\x04"


@dataclass(frozen=True)
class Row:
    # The number that a spreadsheet program shows beside the row.
    number: int
    cells: list[str]


def read_rows(content: bytes) -> list[Row]:
    """Return the header row, followed by each row below it that is not empty."""
    if len(content) > MAX_FILE_BYTES:
        raise build_size_error(f"{MAX_FILE_BYTES} bytes")
    rows = read_workbook(content) if content.startswith(ZIP_SIGNATURE) else read_csv(content)
    if not rows:
        message = f"none of the first {MAX_TITLE_ROW_COUNT} rows names a unit and a name column"
        raise InvalidInputError(RosterErrorCode.ROSTER_HEADER_MISSING, message, field="file")
    return rows


def build_size_error(limit: str) -> PayloadTooLargeError:
    return PayloadTooLargeError(RosterErrorCode.ROSTER_TOO_LARGE, f"file exceeds {limit}")


def read_csv(content: bytes) -> list[Row]:
    try:
        text = content.decode("utf-8-sig")
        for delimiter in DELIMITERS:
            # Under a wrong delimiter the quotes look unbalanced, so this pass is not strict.
            if find_header(parse_csv(text, delimiter, strict=False)):
                return collect_rows(parse_csv(text, delimiter, strict=True))
    except UnicodeDecodeError as error:
        message = f"file is not UTF-8 at byte {error.start}; save it as CSV UTF-8 or XLSX"
        raise InvalidInputError(RosterErrorCode.ROSTER_NOT_UTF8, message, field="file") from error
    except csv.Error as error:
        code = RosterErrorCode.ROSTER_UNBALANCED_QUOTES
        raise InvalidInputError(code, f"file is not valid CSV: {error}", field="file") from error
    return []


def parse_csv(text: str, delimiter: str, *, strict: bool) -> Iterator[Row]:
    lines = StringIO(text, newline="")
    return number_rows(csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=strict))


def read_workbook(content: bytes) -> list[Row]:
    try:
        rosters = [rows for rows in read_visible_sheets(content) if rows]
    except ApiError:
        raise
    # openpyxl has no common exception type for a damaged file.
    except Exception as error:
        message = "file is not a readable XLSX workbook"
        raise InvalidInputError(RosterErrorCode.ROSTER_UNREADABLE, message, field="file") from error
    if len(rosters) > 1:
        message = f"{len(rosters)} sheets have a roster header; expected 1"
        raise InvalidInputError(RosterErrorCode.ROSTER_SHEETS_AMBIGUOUS, message, field="file")
    return rosters[0] if rosters else []


def read_visible_sheets(content: bytes) -> Iterator[list[Row]]:
    with ZipFile(BytesIO(content)) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_BYTES:
            raise build_size_error(f"{MAX_UNPACKED_BYTES} bytes when unpacked")
    with closing(load_workbook(BytesIO(content), read_only=True, data_only=True)) as workbook:
        for sheet in workbook.worksheets:
            if sheet.sheet_state == "visible":
                # Some programs store wrong dimensions, which would truncate the sheet.
                sheet.reset_dimensions()
                yield collect_rows(number_rows(sheet.iter_rows(values_only=True)))


def number_rows(records: Iterable[Iterable[object]]) -> Iterator[Row]:
    for number, values in enumerate(records, start=1):
        cells = [format_cell(value) for value in islice(values, MAX_COLUMN_COUNT)]
        if any(cells):
            yield Row(number, cells)


def format_cell(value: object) -> str:
    if value is None or value == "":
        return ""
    # NUL cannot be stored, and contact apps put invisible direction marks around a number.
    visible_text = re.sub("[\x00\u200b\u200e\u200f\u202a-\u202e\ufeff]", "", str(value))
    text = " ".join(unicodedata.normalize("NFC", visible_text).split())
    # Spreadsheet exports mark a value as text by writing '0803 or ="0803".
    text = re.sub(r"""^'(?=[\d=+@-])|^="(.*)"$""", r"\1", text)
    return re.sub(r"^(\d+)\.0$", r"\1", text)


def find_header(rows: Iterator[Row]) -> Row | None:
    """Advance `rows` past the header, and return it."""
    return next(
        (row for row in islice(rows, MAX_TITLE_ROW_COUNT) if is_header_row(row.cells)), None
    )


def collect_rows(rows: Iterator[Row]) -> list[Row]:
    header = find_header(rows)
    if header is None:
        return []
    data_rows = list(islice(rows, MAX_ROW_COUNT + 1))
    if len(data_rows) > MAX_ROW_COUNT:
        raise build_size_error(f"{MAX_ROW_COUNT} rows")
    # A printed list repeats its header on each page.
    return [header, *(row for row in data_rows if row.cells != header.cells)]
