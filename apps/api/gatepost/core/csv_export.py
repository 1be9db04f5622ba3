import csv
from collections.abc import Iterable, Sequence
from io import StringIO

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


def escape_cell(value: str) -> str:
    """Prefix an apostrophe where a spreadsheet would otherwise evaluate `value`."""
    return f"'{value}" if value.startswith(FORMULA_PREFIXES) else value


def encode_csv(rows: Iterable[Sequence[str]]) -> bytes:
    output = StringIO()
    csv.writer(output).writerows([escape_cell(cell) for cell in row] for row in rows)
    # Excel reads a file as UTF-8 only if it starts with a byte order mark.
    return output.getvalue().encode("utf-8-sig")
