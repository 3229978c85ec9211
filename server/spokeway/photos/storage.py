"""The photo files. A row refers to one by its URL path, which responses make absolute."""

import time
import uuid
from datetime import timedelta
from pathlib import Path

from celery import shared_task
from flask import current_app
from sqlalchemy import select, union

from spokeway.database import db
from spokeway.photos.errors import PhotoNotFoundError
from spokeway.places.models import Place
from spokeway.tours.models import Tour

URL_DIRECTORY = "photos"
# An upload is unused until its form is saved, and devices keep a replaced photo's URL for a while.
UNUSED_PHOTO_RETENTION = timedelta(days=7)


def get_photos_directory() -> Path:
    data_directory: Path = current_app.config["DATA_DIRECTORY"]
    return data_directory / "photos"


def store_photo(jpeg: bytes) -> str:
    """Return the new photo's id, which is its file name.

    The name that the client sent is never read, so there is none to pass to `secure_filename`.
    """
    photo_id = f"{uuid.uuid4().hex}.jpg"
    get_photos_directory().mkdir(parents=True, exist_ok=True)
    (get_photos_directory() / photo_id).write_bytes(jpeg)
    return photo_id


def get_url_path(photo_id: str) -> str:
    if not (get_photos_directory() / photo_id).is_file():
        raise PhotoNotFoundError(f"photoId={photo_id!r} is not an uploaded photo")
    return f"{URL_DIRECTORY}/{photo_id}"


@shared_task
def delete_unused_photos() -> None:
    """A file's modification time is its upload, or the last run that found it in use."""
    used_paths = set(
        db.session.scalars(union(select(Place.image_url), select(Tour.cover_image_url)))
    )
    max_modified_at = time.time() - UNUSED_PHOTO_RETENTION.total_seconds()
    for path in get_photos_directory().glob("*.jpg"):
        if get_url_path(path.name) in used_paths:
            path.touch()
        elif path.stat().st_mtime < max_modified_at:
            path.unlink()
