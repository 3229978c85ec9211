from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from typing import Any

from flask import Blueprint, Response, request, send_from_directory
from werkzeug.datastructures import FileStorage

from spokeway.backoffice.blueprint import EditorBlueprint
from spokeway.photos import storage
from spokeway.photos.errors import PhotoTooLargeError
from spokeway.photos.processing import convert_photo
from spokeway.photos.schemas import PhotoSchema, PhotoUploadSchema

MAX_PHOTO_BYTES = 10_000_000
# The multipart boundaries and headers.
MAX_FORM_OVERHEAD_BYTES = 2_000
CACHE_MAX_AGE_S = 365 * 24 * 3600

upload_blueprint = EditorBlueprint("photo_uploads", __name__, cache_tags=["photos"])
file_blueprint = Blueprint("photo_files", __name__)


def limit_upload_size(view: Callable[..., Any]) -> Callable[..., Any]:
    """Replace the limit of JSON bodies, and refuse a larger upload before reading it."""

    @wraps(view)
    def limited_view(*args: Any, **kwargs: Any) -> Any:
        request.max_content_length = limit = MAX_PHOTO_BYTES + MAX_FORM_OVERHEAD_BYTES
        if (request.content_length or 0) > limit:
            raise PhotoTooLargeError(f"The photo exceeds {MAX_PHOTO_BYTES} bytes")
        return view(*args, **kwargs)

    return limited_view


@upload_blueprint.post("/photos")
@limit_upload_size
@upload_blueprint.arguments(PhotoUploadSchema, location="files", as_kwargs=True)
@upload_blueprint.response(HTTPStatus.CREATED, PhotoSchema)
def upload_photo(file: FileStorage) -> dict[str, str]:
    """Store a JPEG, PNG or WebP of up to 10 MB and 40 megapixels, for use as a `photoId`.

    Errors: 413 `photo_too_large`; 422 `invalid_photo`.
    """
    photo_id = storage.store_photo(convert_photo(file.stream))
    return {"id": photo_id, "url": storage.get_url_path(photo_id)}


@file_blueprint.get(f"/{storage.URL_DIRECTORY}/<photo_id>")
def get_photo(photo_id: str) -> Response:
    response = send_from_directory(
        storage.get_photos_directory(), photo_id, max_age=CACHE_MAX_AGE_S
    )
    response.cache_control.immutable = True
    return response
