"""Base classes and fields for request and response schemas."""

import re
from enum import StrEnum
from typing import Any

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate, validates_schema

MAX_PAGE_SIZE = 100
DEFAULT_PAGE_SIZE = 20
MAX_SEARCH_LENGTH = 200
# A cursor can hold a place's name, of up to 255 characters of 4 bytes each.
MAX_CURSOR_LENGTH = 2_000

# PostgreSQL stores neither NUL nor unpaired surrogates in a text column.
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


def to_camel_case(snake_case: str) -> str:
    first_word, *other_words = snake_case.split("_")
    return first_word + "".join(word.title() for word in other_words)


class RequestSchema(Schema):
    """Maps camelCase JSON keys to snake_case field names and ignores unknown keys."""

    class Meta:
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or to_camel_case(field_name)


class ResponseSchema(RequestSchema):
    """Every field is present in the response; one without a value is null (`allow_none`)."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True


class Text(fields.String):
    """A request string, stripped of surrounding whitespace, that PostgreSQL can store."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        if UNSTORABLE_CHARACTER.search(text):
            raise ValidationError("Must not contain NUL or unpaired surrogate characters.")
        return text.strip()


def build_enum_field(values: type[StrEnum], **kwargs: Any) -> Text:
    return Text(validate=validate.OneOf([value.value for value in values]), **kwargs)


class StoredJson(fields.Nested):
    """Documents a value that is JSON-ready already, and dumps it unchanged."""

    def _serialize(self, *args: Any, **kwargs: Any) -> Any:
        return args[0]


class Latitude(fields.Float):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=validate.Range(-90, 90), **kwargs)


class Longitude(fields.Float):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=validate.Range(-180, 180), **kwargs)


class PositionSchema(RequestSchema):
    lat = Latitude(required=True)
    lon = Longitude(required=True)


class OptionalPositionSchema(RequestSchema):
    lat = Latitude()
    lon = Longitude()

    @validates_schema
    def require_both_coordinates(self, values: dict[str, Any], **_: object) -> None:
        if ("lat" in values) != ("lon" in values):
            raise ValidationError("lat and lon must be given together.", "lat")


class PageQuerySchema(RequestSchema):
    cursor = Text(load_default=None, validate=validate.Length(max=MAX_CURSOR_LENGTH))
    limit = fields.Integer(
        load_default=DEFAULT_PAGE_SIZE, validate=validate.Range(1, MAX_PAGE_SIZE)
    )


class PageSchema(ResponseSchema):
    """Base of every list response. A subclass adds `items`."""

    next_cursor = fields.String(allow_none=True)


class ErrorSchema(RequestSchema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    waypoint_index = fields.Integer()
    retry_after_s = fields.Integer()
    field_errors = fields.Dict()
