from typing import Any
from urllib.parse import urljoin

from flask import request
from flask_smorest.fields import Upload
from marshmallow import fields, validate

from spokeway.schemas import RequestSchema, ResponseSchema, Text

MAX_CREDIT_LENGTH = 200


class ImageUrl(fields.String):
    """Dumps a stored URL path as an absolute URL at the address that the client called."""

    def _serialize(self, value: Any, attr: str | None, obj: Any, **kwargs: Any) -> str | None:
        return urljoin(request.url_root, value) if value else None


class PhotoUploadSchema(RequestSchema):
    file = Upload(required=True)


class PhotoSchema(ResponseSchema):
    id = fields.String()
    url = ImageUrl()


class PhotoChoiceSchema(RequestSchema):
    photo_id = Text(
        allow_none=True,
        validate=validate.Regexp(r"[0-9a-f]{32}\.jpg\Z"),
        metadata={"description": "The id of an upload. Null removes the photo."},
    )
    photo_credit = Text(validate=validate.Length(max=MAX_CREDIT_LENGTH))
