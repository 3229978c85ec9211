import logging

import pytest

from spokeway.accounts.authentication import allow_anonymous, get_optional_user, require_editor
from spokeway.accounts.errors import EditorRequiredError, UnauthorizedError
from spokeway.accounts.models import Role
from tests.accounts.api_calls import EMAIL, PASSWORD, build_headers, log_in, refresh, register
from tests.support.accounts import create_user


def call_view(app, decorator, headers=None):
    with app.test_request_context(headers=headers):
        return decorator(get_optional_user)()


def test_an_editor_view_admits_an_editor(app):
    editor = create_user(app, role=Role.EDITOR)

    assert call_view(app, require_editor, editor.headers).id == editor.id


def test_an_editor_view_rejects_a_rider(app):
    with pytest.raises(EditorRequiredError):
        call_view(app, require_editor, create_user(app).headers)


def test_an_editor_view_rejects_an_anonymous_request(app):
    with pytest.raises(UnauthorizedError):
        call_view(app, require_editor)


def test_a_public_view_has_no_user_without_a_token(app):
    assert call_view(app, allow_anonymous) is None


@pytest.mark.parametrize("authorization", ["Bearer not-a-jwt", "Bearer", "Bearer a=b"])
def test_a_public_view_rejects_an_invalid_token(app, authorization):
    with pytest.raises(UnauthorizedError):
        call_view(app, allow_anonymous, {"Authorization": authorization})


def test_no_credential_reaches_the_log(client, caplog):
    caplog.set_level(logging.INFO)

    session = register(client).json
    register(client)
    log_in(client)
    refresh(client, session)
    client.post("/auth/password-reset", json={"email": EMAIL})
    client.delete("/me", headers=build_headers(session))

    credentials = [EMAIL, PASSWORD, session["accessToken"], session["refreshToken"]]
    assert [value for value in credentials if value in caplog.text] == []
