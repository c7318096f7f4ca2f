from datetime import timedelta

import pytest

from accounts.models import User
from accounts.services import create_session
from config.tests.helpers import get_error


@pytest.fixture
def session(clock, user):
    return create_session(user)


def refresh_tokens(client, refresh_token):
    return client.post("/auth/refresh", {"refreshToken": refresh_token})


def pull_with_token(client, access_token):
    return client.get("/sync/pull", headers={"Authorization": f"Bearer {access_token}"})


def test_access_token_expires_after_an_hour(api_client, session, clock):
    clock.shift(3600)

    assert get_error(pull_with_token(api_client, session.access_token)) == (401, "token_not_valid")


def test_refresh_returns_a_valid_access_token(api_client, session, clock):
    clock.shift(timedelta(days=179))

    tokens = refresh_tokens(api_client, session.refresh_token).json()

    assert pull_with_token(api_client, tokens["accessToken"]).status_code == 200


def test_refresh_extends_the_session(api_client, session, clock):
    clock.shift(timedelta(days=179))
    tokens = refresh_tokens(api_client, session.refresh_token).json()
    clock.shift(timedelta(days=179))

    assert refresh_tokens(api_client, tokens["refreshToken"]).status_code == 200


def test_refresh_can_be_repeated_after_a_lost_response(api_client, session):
    refresh_tokens(api_client, session.refresh_token)

    assert refresh_tokens(api_client, session.refresh_token).status_code == 200


def test_refresh_ignores_an_invalid_authorization_header(api_client, session):
    api_client.credentials(HTTP_AUTHORIZATION="Bearer expired")

    assert refresh_tokens(api_client, session.refresh_token).status_code == 200


def test_refresh_token_expires_after_180_days(api_client, session, clock):
    clock.shift(timedelta(days=180))

    assert get_error(refresh_tokens(api_client, session.refresh_token)) == (401, "token_not_valid")


def test_access_token_cannot_refresh(api_client, session):
    assert get_error(refresh_tokens(api_client, session.access_token)) == (401, "token_not_valid")


def test_refresh_token_cannot_authenticate(api_client, session):
    assert get_error(pull_with_token(api_client, session.refresh_token)) == (401, "token_not_valid")


def test_refresh_returns_401_for_deactivated_user(api_client, session):
    User.objects.update(is_active=False)

    assert get_error(refresh_tokens(api_client, session.refresh_token)) == (401, "token_not_valid")


def test_refresh_returns_401_for_deleted_user(api_client, session):
    session.user.delete()

    assert get_error(refresh_tokens(api_client, session.refresh_token)) == (401, "user_not_found")


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/sync/pull"), ("POST", "/sync/push"), ("DELETE", "/account")]
)
def test_route_returns_401_without_a_token(api_client, method, path):
    assert get_error(api_client.generic(method, path)) == (401, "not_authenticated")
