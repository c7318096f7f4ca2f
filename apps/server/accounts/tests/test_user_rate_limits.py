import pytest

from accounts.services import create_session
from config.tests.helpers import get_error

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def one_request_per_minute(settings):
    settings.RATE_LIMITS = {"route_request_per_user": (1, 60)}


def test_user_is_limited_to_600_pulls_a_minute(user_client):
    statuses = [user_client.get("/sync/pull").status_code for _ in range(601)]

    assert statuses == [200] * 600 + [429]


@pytest.mark.parametrize(
    ("method", "path"),
    [("POST", "/sync/push"), ("POST", "/billing/receipts"), ("GET", "/entitlement")],
)
def test_signed_in_route_is_limited(user_client, one_request_per_minute, method, path):
    user_client.generic(method, path)

    assert get_error(user_client.generic(method, path)) == (429, "throttled")


def test_limit_resets_in_the_next_minute(user_client, one_request_per_minute, clock):
    user_client.get("/sync/pull")
    clock.shift(60)

    assert user_client.get("/sync/pull").status_code == 200


def test_requests_to_another_route_do_not_count(user_client, one_request_per_minute):
    user_client.get("/entitlement")

    assert user_client.get("/sync/pull").status_code == 200


def test_requests_of_another_user_do_not_count(user_client, other_client, one_request_per_minute):
    other_client.get("/sync/pull")

    assert user_client.get("/sync/pull").status_code == 200


def test_anonymous_requests_do_not_share_a_limit(api_client, one_request_per_minute):
    api_client.get("/books")

    assert api_client.get("/books").status_code == 200


def test_user_is_limited_to_sixty_refreshes_a_minute(api_client, user):
    body = {"refreshToken": create_session(user).refresh_token}

    statuses = [api_client.post("/auth/refresh", body).status_code for _ in range(61)]

    assert statuses == [200] * 60 + [429]
