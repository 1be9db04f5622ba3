"""The app records the parcel of an entry request under that request's id."""

import pytest

from tests.support.entry_requests import post_entry_request
from tests.support.photos import upload_photo


@pytest.fixture
def request_id(guard_client, resident):
    photo_id = upload_photo(guard_client)
    return post_entry_request(guard_client, resident.unit_id, photoId=photo_id).json["id"]


@pytest.fixture
def parcel_photo_id(guard_client, resident, request_id):
    photo_id = upload_photo(guard_client)
    body = {"id": request_id, "unitId": str(resident.unit_id), "photoId": photo_id}
    guard_client.post("/parcels", json=body)
    return photo_id


def test_parcel_lists_only_its_own_photo(resident_client, request_id, parcel_photo_id):
    assert resident_client.get(f"/parcels/{request_id}").json["photoIds"] == [parcel_photo_id]


def test_replacing_the_request_photo_keeps_the_parcel_photo(
    guard_client, resident_client, request_id, parcel_photo_id
):
    body = {"photoId": upload_photo(guard_client)}

    assert guard_client.put(f"/entry-requests/{request_id}/photo", json=body).status_code == 200

    assert resident_client.get(f"/photos/{parcel_photo_id}").status_code == 200


@pytest.mark.usefixtures("parcel_photo_id")
def test_cancelling_the_request_leaves_the_parcel_notification_unread(
    guard_client, resident_client, request_id
):
    guard_client.post(f"/entry-requests/{request_id}/cancel")

    items = resident_client.get("/notifications").json["items"]

    assert [item["category"] for item in items if item["readAt"] is None] == ["parcels"]
