"""Normalized forms of text, used for comparison and search but never shown."""

import re

from anyascii import anyascii


def build_search_key(text: str) -> str:
    """Remove case, accents and repeated whitespace."""
    return " ".join(anyascii(text).lower().split())


def build_plate_key(plate: str) -> str:
    """Keep only letters and digits: `lnd 123-ab` gives `LND123AB`."""
    return re.sub(r"[^A-Z0-9]", "", anyascii(plate).upper())


def build_unit_key(label: str) -> str:
    """Split into runs of letters or digits, so `B12` equals `b-12` and `1-11` is not `11-1`."""
    return " ".join(re.findall(r"[a-z]+|[0-9]+", build_search_key(label)))
