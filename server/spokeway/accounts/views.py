"""The signed-in user's profile, and the public settings that clients need."""

from http import HTTPStatus
from typing import Any

from flask import current_app

from spokeway.accounts import deletion, service
from spokeway.accounts.auth_views import get_request_language
from spokeway.accounts.authentication import get_current_user, require_user
from spokeway.accounts.models import User
from spokeway.accounts.schemas import ClientConfigSchema, ProfileUpdateSchema, UserSchema
from spokeway.accounts.sessions import ACCOUNT_EVENT
from spokeway.api import Blueprint

account_blueprint = Blueprint(ACCOUNT_EVENT, __name__)
config_blueprint = Blueprint("config", __name__)


@account_blueprint.get("/me")
@require_user
@account_blueprint.response(HTTPStatus.OK, UserSchema)
def get_profile() -> User:
    """The signed-in user."""
    return get_current_user()


@account_blueprint.patch("/me")
@require_user
@account_blueprint.arguments(ProfileUpdateSchema)
@account_blueprint.response(HTTPStatus.OK, UserSchema)
def update_profile(changes: dict[str, Any]) -> User:
    """Change the given fields."""
    return service.update_profile(get_current_user(), changes)


@account_blueprint.post("/me/terms")
@require_user
@account_blueprint.response(HTTPStatus.OK, UserSchema)
def accept_terms() -> User:
    """Record that the user accepts the terms, which a public post requires."""
    return service.accept_terms(get_current_user())


@account_blueprint.delete("/me")
@require_user
@account_blueprint.response(HTTPStatus.NO_CONTENT)
def delete_account() -> None:
    """Revoke every token and hide the user's content at once. A daily job erases the rows."""
    deletion.request_deletion(get_current_user(), get_request_language())


@config_blueprint.get("/config")
@config_blueprint.response(HTTPStatus.OK, ClientConfigSchema)
def get_client_config() -> dict[str, object]:
    """The configured sign-in providers, and the operator's contact, terms and privacy policy."""
    config = current_app.config
    google = {
        "web_client_id": config["GOOGLE_WEB_CLIENT_ID"],
        "ios_client_id": config["GOOGLE_IOS_CLIENT_ID"],
    }
    apple = {"services_id": config["APPLE_SERVICES_ID"]}
    return {
        "google": google if config["GOOGLE_WEB_CLIENT_ID"] else None,
        "apple": apple if config["APPLE_BUNDLE_ID"] else None,
        "contact_email": config["CONTACT_EMAIL"],
        "terms_url": config["TERMS_URL"],
        "privacy_url": config["PRIVACY_URL"],
    }
