import os
import re
from datetime import UTC, datetime
from io import BytesIO

import pytest
import time_machine
from PIL import ExifTags, Image

from spokeway.photos.storage import UNUSED_PHOTO_RETENTION, delete_unused_photos
from tests.backoffice.api_calls import encode_image, post_photo, send, upload_photo
from tests.support.accounts import run_job
from tests.support.osm_builder import to_position

ROTATED_CLOCKWISE = 6
JPEG = encode_image(Image.effect_noise((200, 200), 50))


@pytest.fixture
def convert(editor, client):
    """Uploads an image and returns the bytes that the server then serves."""

    def convert_image(image, *arguments, **options):
        response = post_photo(editor, encode_image(image, *arguments, **options))
        assert response.status_code == 201, response.json
        return client.get(response.json["url"]).data

    return convert_image


def open_image(content):
    return Image.open(BytesIO(content))


@pytest.mark.parametrize(
    ("size", "expected_size"), [((4000, 2000), (1600, 800)), ((300, 200), (300, 200))]
)
def test_photo_is_scaled_down_but_never_up(convert, size, expected_size):
    assert open_image(convert(Image.new("RGB", size))).size == expected_size


def test_photo_is_turned_upright(convert):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_CLOCKWISE

    assert open_image(convert(Image.new("RGB", (40, 20)), exif=exif)).size == (20, 40)


def test_photo_loses_its_metadata(convert):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"

    content = convert(Image.new("RGB", (40, 20)), exif=exif, comment="private", xmp=b"private")

    assert b"private" not in content


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_gray"),
    [
        pytest.param("RGBA", (0, 0, 0, 0), "PNG", 255, id="transparent"),
        pytest.param("I;16", 128 * 256, "PNG", 128, id="16_bit_gray"),
        pytest.param("CMYK", (0, 0, 0, 255), "JPEG", 0, id="cmyk"),
        pytest.param("RGB", (90, 90, 90), "WEBP", 90, id="webp"),
    ],
)
def test_photo_keeps_its_appearance(convert, mode, color, image_format, expected_gray):
    photo = open_image(convert(Image.new(mode, (16, 16), color), image_format))

    assert photo.getpixel((8, 8)) == pytest.approx((expected_gray,) * 3, abs=3)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="svg"),
        pytest.param(JPEG[: len(JPEG) // 2], id="truncated"),
    ],
)
def test_file_that_is_no_complete_photo_is_refused(editor, content):
    assert post_photo(editor, content).json["code"] == "invalid_photo"


@pytest.mark.parametrize(("size_bytes", "expected_status"), [(10_000_000, 201), (10_003_000, 413)])
def test_file_size_limit_is_10_mb(editor, size_bytes, expected_status):
    assert post_photo(editor, JPEG.ljust(size_bytes, b"\0")).status_code == expected_status


def test_photo_above_40_megapixels_is_refused_from_its_header(editor):
    header = encode_image(Image.new("1", (8000, 5001)), "PNG")[:100]

    assert post_photo(editor, header).json["code"] == "photo_too_large"


def test_cleanup_deletes_only_old_unused_photos(app, editor, client, import_osm):
    import_osm()
    used, unused = upload_photo(editor), upload_photo(editor)
    sight = {"name": "Mill", "subcategory": "mill", "photoId": used["id"], **to_position(0, 0)}
    send(editor, "POST", "/sights", sight)
    run_job(app, delete_unused_photos)
    assert client.get(unused["url"]).status_code == 200

    with time_machine.travel(datetime.now(UTC) + 2 * UNUSED_PHOTO_RETENTION):
        run_job(app, delete_unused_photos)

    assert [client.get(photo["url"]).status_code for photo in (used, unused)] == [200, 404]


def test_cleanup_keeps_an_old_photo_that_was_replaced_recently(app, editor, client, import_osm):
    import_osm()
    photo = upload_photo(editor)
    os.utime(app.config["DATA_DIRECTORY"] / "photos" / photo["id"], (0, 0))
    sight = {"name": "Mill", "subcategory": "mill", "photoId": photo["id"], **to_position(0, 0)}
    sight_id = send(editor, "POST", "/sights", sight)["id"]
    run_job(app, delete_unused_photos)

    send(editor, "PATCH", f"/sights/{sight_id}", {"photoId": None})
    run_job(app, delete_unused_photos)

    assert client.get(photo["url"]).status_code == 200


def test_the_stored_name_has_nothing_of_the_uploaded_one(editor):
    photo_id = post_photo(editor, JPEG, file_name="../holiday.html").json["id"]

    assert re.fullmatch(r"[0-9a-f]{32}\.jpg", photo_id)
