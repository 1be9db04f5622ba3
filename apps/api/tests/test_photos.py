from datetime import timedelta
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from gatepost.services.photos import UPLOAD_LIMIT
from gatepost.tasks.photos import purge_unattached_photos
from tests.support.clock import NOW
from tests.support.photos import encode_image, post_photo, upload_photo
from tests.support.responses import get_error

FIVE_MEGABYTES = 5 * 1024 * 1024


def download_image(client, upload_response, size="full"):
    return Image.open(BytesIO(client.get(f"/photos/{upload_response.json['id']}?size={size}").data))


def test_rotated_photo_comes_back_upright_without_metadata(resident_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}

    response = post_photo(resident_client, encode_image((40, 20), exif=exif, comment="Home"))

    image = download_image(resident_client, response)
    assert image.size == (20, 40)
    assert image.info.keys() & {"exif", "comment", "xmp"} == set()


def test_camera_jpeg_in_mpo_format_is_accepted(resident_client):
    content = encode_image(
        image_format="MPO", save_all=True, append_images=[Image.new("RGB", (4, 2))]
    )

    assert post_photo(resident_client, content).status_code == 201


def test_uploads_with_one_name_stay_separate(resident_client):
    responses = [post_photo(resident_client, encode_image(size)) for size in [(10, 10), (30, 30)]]

    assert [download_image(resident_client, response).width for response in responses] == [10, 30]


def test_thumbnail_is_at_most_400_pixels_wide(resident_client):
    response = post_photo(resident_client, encode_image((1600, 800)))

    assert download_image(resident_client, response, "thumbnail").size == (400, 200)


@pytest.mark.parametrize(
    ("byte_count", "expected"),
    [(FIVE_MEGABYTES, (201, None)), (FIVE_MEGABYTES + 1, (413, "photoTooLarge"))],
)
def test_file_may_have_five_megabytes(resident_client, byte_count, expected):
    assert get_error(post_photo(resident_client, encode_image().ljust(byte_count))) == expected


def test_image_over_fifty_megapixels_is_rejected(resident_client):
    response = post_photo(resident_client, encode_image((10_000, 5001), "PNG", mode="1"))

    assert get_error(response) == (413, "photoTooLarge")


@pytest.mark.parametrize(
    "content", [b"<svg/>", encode_image((400, 400))[:900]], ids=["markup", "truncated"]
)
def test_file_that_is_not_a_complete_image_is_rejected(resident_client, content):
    assert get_error(post_photo(resident_client, content)) == (422, "photoInvalid")


def test_large_rotated_jpeg_is_reduced_to_2048_pixels(resident_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    response = post_photo(resident_client, encode_image((8192, 4096), mode="L", exif=exif))

    assert download_image(resident_client, response).size == (1024, 2048)


@pytest.mark.parametrize(
    ("upload_count", "expected"), [(119, (201, None)), (120, (429, "rateLimited"))]
)
def test_user_may_upload_120_photos_an_hour(db, resident, resident_client, upload_count, expected):
    for _ in range(upload_count):
        UPLOAD_LIMIT.record_event(db, str(resident.id), NOW)
    db.commit()

    assert get_error(post_photo(resident_client, encode_image())) == expected


def test_path_is_removed_from_the_download_name(resident_client):
    photo_id = post_photo(resident_client, encode_image(), "../../leak.png").json["id"]

    response = resident_client.get(f"/photos/{photo_id}")

    assert response.headers["Content-Disposition"] == "inline; filename=leak.jpg"


def test_unattached_photo_is_private_to_its_uploader(resident_client, manager_client):
    assert manager_client.get(f"/photos/{upload_photo(resident_client)}").status_code == 404


@pytest.mark.parametrize(("age_hours", "expected"), [(23, 200), (24, 404)])
def test_unattached_photo_is_purged_after_a_day(
    resident_client, run_task, clock, age_hours, expected
):
    photo_id = upload_photo(resident_client)
    clock.shift(timedelta(hours=age_hours))

    run_task(purge_unattached_photos)

    assert resident_client.get(f"/photos/{photo_id}").status_code == expected
