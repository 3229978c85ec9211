"""Sign-in with Google or Apple. An account is keyed by provider and subject, never by email."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from spokeway.accounts import apple
from spokeway.accounts.id_tokens import verify_id_token
from spokeway.accounts.models import (
    MAX_DISPLAY_NAME_LENGTH,
    Language,
    MapStyle,
    SocialProviderName,
    User,
)
from spokeway.accounts.service import normalize_email
from spokeway.database import db

# The name is public, so it is never derived from the email address.
FALLBACK_DISPLAY_NAMES = {Language.ENGLISH: "Rider", Language.GERMAN: "Radfan"}


def authenticate_social(
    *,
    provider: SocialProviderName,
    id_token: str,
    language: Language,
    nonce: str | None = None,
    authorization_code: str | None = None,
    redirect_uri: str | None = None,
    display_name: str | None = None,
    default_map_style: MapStyle = MapStyle.STREET,
) -> User:
    """Return the token's user, who is created on the first sign-in."""
    claims = verify_id_token(provider, id_token, nonce)
    name = display_name or claims.get("given_name") or FALLBACK_DISPLAY_NAMES[language]
    identity = {"social_provider": provider, "social_subject": claims["sub"]}
    db.session.execute(
        insert(User)
        .values(
            **identity,
            display_name=name[:MAX_DISPLAY_NAME_LENGTH],
            language=language,
            default_map_style=default_map_style,
        )
        .on_conflict_do_nothing()
    )
    user = db.session.scalars(select(User).filter_by(**identity)).one()
    # Apple sends `email_verified` as a boolean or as a string.
    if claims.get("email") and claims.get("email_verified") in (True, "true"):
        user.email = normalize_email(claims["email"])
    db.session.commit()
    if provider is SocialProviderName.APPLE and authorization_code:
        store_apple_refresh_token(user, claims["aud"], authorization_code, redirect_uri)
    return user


def store_apple_refresh_token(
    user: User, client_id: str, authorization_code: str, redirect_uri: str | None
) -> None:
    if refresh_token := apple.exchange_authorization_code(
        client_id, authorization_code, redirect_uri
    ):
        user.apple_client_id, user.apple_refresh_token = client_id, refresh_token
        db.session.commit()
