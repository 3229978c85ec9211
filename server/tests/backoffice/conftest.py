import pytest

from spokeway.accounts.models import Role
from tests.tours.api_user import ApiUser, create_api_user


@pytest.fixture
def editor(app):
    return create_api_user(app, role=Role.EDITOR, display_name="Edith")


@pytest.fixture
def rider(app):
    return create_api_user(app, display_name="Rita")


@pytest.fixture
def anonymous(app):
    return ApiUser(app)
