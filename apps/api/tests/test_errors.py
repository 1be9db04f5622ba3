import pytest

from tests.support.invites import build_invite_body
from tests.support.responses import get_error


@pytest.mark.parametrize(
    ("data", "expected"),
    [
        pytest.param("{", (400, "malformedRequest"), id="truncated"),
        pytest.param("[" * 100_000, (400, "malformedRequest"), id="deeply_nested"),
        pytest.param(b'{"guestName": "\xff"}', (400, "malformedRequest"), id="not_utf8"),
        pytest.param("[]", (422, "invalidInput"), id="array"),
        pytest.param(" " * (256 * 1024 + 1), (413, "payloadTooLarge"), id="oversized"),
    ],
)
def test_unusable_body_is_rejected(resident_client, data, expected):
    response = resident_client.post("/invites", data=data, content_type="application/json")

    assert get_error(response) == expected


@pytest.mark.parametrize("guest_name", ["  ", "a\x00b", "\ud800", "a" * 81], ids=ascii)
def test_invalid_text_is_reported_on_its_field(resident_client, guest_name):
    response = resident_client.post("/invites", json=build_invite_body(guestName=guest_name))

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["guestName"])


def test_unknown_path_has_the_error_shape(client):
    assert client.get("/unknown").json == {
        "code": "notFound",
        "message": "Not Found",
        "fieldErrors": {},
    }


def test_malformed_token_is_unauthenticated(client):
    response = client.get("/me", headers={"Authorization": "Bearer a.b.c"})

    assert get_error(response) == (401, "unauthenticated")
