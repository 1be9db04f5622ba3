import pytest

from gatepost.core.excerpts import build_excerpt


@pytest.mark.parametrize(
    ("text", "expected"),
    [("No\n\nwater", "No water"), ("水" * 140, "水" * 140), ("水" * 141, "水" * 139 + "…")],
    ids=["line_breaks", "at_limit", "over_limit_without_spaces"],
)
def test_excerpt_is_one_line_of_at_most_140_characters(text, expected):
    assert build_excerpt(text) == expected
