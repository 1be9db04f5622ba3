import re

import pytest

from tests.factories.invites import InviteFactory


def test_live_invite_shows_its_details_in_estate_time(client, resident):
    invite = InviteFactory(resident=resident, code="004217", upcoming=True)

    html = client.get(f"/p/{invite.qr_token}").text

    assert "004217" in html
    assert "Ada Okafor · B12" in html
    assert "9 Jan, 15:05 to 19:05" in html


def test_page_is_small_and_has_no_script(client):
    response = client.get(f"/p/{InviteFactory().qr_token}")

    assert len(response.data) < 30_000
    assert "<script" not in response.text


@pytest.mark.parametrize("trait", ["used", "expired", "cancelled"])
def test_ended_invite_shows_no_personal_data(client, resident, trait):
    invite = InviteFactory(resident=resident, code="004217", **{trait: True})

    html = client.get(f"/p/{invite.qr_token}").text

    assert trait in html
    assert re.findall("Chidi|Ada|B12|004217", html) == []


def test_markup_in_a_name_is_escaped(client):
    invite = InviteFactory(guest_name="<b>Chidi</b>")

    assert "&lt;b&gt;Chidi&lt;/b&gt;" in client.get(f"/p/{invite.qr_token}").text


def test_unknown_token_gives_a_page_with_404(client):
    response = client.get("/p/unknown")

    assert (response.status_code, response.mimetype) == (404, "text/html")


def test_page_shows_the_invite_of_its_token(client):
    invites = [InviteFactory(guest_name="Chidi Eze"), InviteFactory(guest_name="Bisi Alade")]

    pages = [client.get(f"/p/{invite.qr_token}").text for invite in invites]

    assert ["Bisi Alade" in html for html in pages] == [False, True]
