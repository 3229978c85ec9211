from typing import Any

from marshmallow import fields, validate

from spokeway.accounts.models import MAX_DISPLAY_NAME_LENGTH, MapStyle, Role, SocialProviderName
from spokeway.accounts.passwords import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from spokeway.schemas import RequestSchema, ResponseSchema, Text

MAX_EMAIL_LENGTH = 254
MAX_TOKEN_LENGTH = 8192
MAX_CODE_LENGTH = 20


class Email(Text):
    def __init__(self) -> None:
        length = validate.Length(max=MAX_EMAIL_LENGTH)
        super().__init__(required=True, validate=[length, validate.Email()])


class NewPassword(fields.String):
    def __init__(self) -> None:
        length = validate.Length(MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH)
        super().__init__(required=True, validate=length)


class DisplayName(Text):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=validate.Length(1, MAX_DISPLAY_NAME_LENGTH), **kwargs)


class Token(Text):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=validate.Length(1, MAX_TOKEN_LENGTH), **kwargs)


class EmailRequestSchema(RequestSchema):
    email = Email()


class SignInRequestSchema(RequestSchema):
    """Base of every request that starts a session."""

    use_cookie = fields.Boolean(
        metadata={"description": "Send the refresh token as an HttpOnly cookie, for browsers."}
    )


class RegisterRequestSchema(SignInRequestSchema):
    email = Email()
    password = NewPassword()
    display_name = DisplayName(required=True)
    default_map_style = fields.Enum(MapStyle, by_value=True)


class LoginRequestSchema(SignInRequestSchema):
    email = Email()
    password = fields.String(required=True, validate=validate.Length(1, MAX_PASSWORD_LENGTH))


class SocialLoginRequestSchema(SignInRequestSchema):
    provider = fields.Enum(SocialProviderName, by_value=True, required=True)
    id_token = Token(required=True)
    nonce = Token(metadata={"description": "Apple only: the nonce before hashing."})
    authorization_code = Token(metadata={"description": "Apple only."})
    redirect_uri = Token(metadata={"description": "Apple on the web only."})
    display_name = Text(
        validate=validate.Length(max=MAX_TOKEN_LENGTH),
        metadata={"description": "Apple only: the name that Apple sends on the first sign-in."},
    )
    default_map_style = fields.Enum(MapStyle, by_value=True)


class ResetPasswordRequestSchema(SignInRequestSchema):
    email = Email()
    code = Text(required=True, validate=validate.Length(1, MAX_CODE_LENGTH))
    password = NewPassword()


class RefreshCredentialSchema(RequestSchema):
    """`refreshToken`, or `csrfToken` together with the refresh cookie."""

    refresh_token = Token()
    csrf_token = Token()


class ProfileUpdateSchema(RequestSchema):
    display_name = DisplayName()
    default_map_style = fields.Enum(MapStyle, by_value=True)


class UserSchema(ResponseSchema):
    id = fields.String()
    display_name = fields.String()
    email = fields.String(allow_none=True)
    social_provider = fields.Enum(SocialProviderName, by_value=True, allow_none=True)
    role = fields.Enum(Role, by_value=True)
    default_map_style = fields.Enum(MapStyle, by_value=True)
    created_at = fields.DateTime()
    terms_accepted_at = fields.DateTime(allow_none=True)
    deletion_requested_at = fields.DateTime(allow_none=True)


class SessionSchema(ResponseSchema):
    """In cookie mode `refreshToken` is null; otherwise `csrfToken` is null."""

    access_token = fields.String()
    refresh_token = fields.String(allow_none=True)
    csrf_token = fields.String(allow_none=True)
    user = fields.Nested(UserSchema)


class GoogleConfigSchema(ResponseSchema):
    web_client_id = fields.String()
    ios_client_id = fields.String(allow_none=True)


class AppleConfigSchema(ResponseSchema):
    services_id = fields.String(allow_none=True)


class ClientConfigSchema(ResponseSchema):
    google = fields.Nested(GoogleConfigSchema, allow_none=True)
    apple = fields.Nested(AppleConfigSchema, allow_none=True)
    contact_email = fields.String(allow_none=True)
    terms_url = fields.String(allow_none=True)
    privacy_url = fields.String(allow_none=True)
