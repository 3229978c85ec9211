"""Requests to the back office."""

from datetime import UTC, datetime, timedelta
from io import BytesIO

from PIL import Image

from tests.support.osm_builder import to_position


def send(editor, method, path, json=None):
    """Return the response of a request that must succeed."""
    response = editor.request(method, f"/back-office{path}", json)
    assert response.status_code < 300, response.json
    return response.get_json(silent=True)


def get_error_code(user, method, path, json=None):
    return user.request(method, f"/back-office{path}", json).json["code"]


def build_closure(*points, starts_in_h=-1, ends_in_h=1):
    now = datetime.now(UTC)
    return {
        "points": [to_position(*point) for point in points],
        "note": "Bridge works",
        "startsAt": (now + timedelta(hours=starts_in_h)).isoformat(),
        "endsAt": (now + timedelta(hours=ends_in_h)).isoformat(),
    }


def close_stretch(editor, *points, **period):
    return send(editor, "POST", "/closures", build_closure(*points, **period))


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def post_photo(editor, content, file_name="photo.jpg"):
    data = {"file": (BytesIO(content), file_name)}
    return editor.app.test_client().post("/back-office/photos", data=data, headers=editor.headers)


def upload_photo(editor):
    return post_photo(editor, encode_image(Image.new("RGB", (40, 30)))).json
