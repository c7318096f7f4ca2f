from datetime import UTC, datetime

import pytest

from billing.services import grant_entitlement, has_premium

EXPIRES_AT = datetime(2099, 1, 1, tzinfo=UTC)


def test_entitlement_returns_401_for_anonymous_user(api_client):
    assert api_client.get("/entitlement").status_code == 401


def test_entitlement_is_empty_for_free_user(user_client, other_user):
    grant_entitlement(other_user, "yearly", EXPIRES_AT)

    assert user_client.get("/entitlement").json() == {
        "premium": False,
        "productId": None,
        "expiresAt": None,
        "source": "store",
    }


def test_entitlement_is_premium_before_expiry(user_client, user):
    grant_entitlement(user, "yearly", EXPIRES_AT)

    assert user_client.get("/entitlement").json() == {
        "premium": True,
        "productId": "yearly",
        "expiresAt": "2099-01-01T00:00:00.000Z",
        "source": "store",
    }


def test_expired_entitlement_keeps_product_and_expiry(user_client, user):
    grant_entitlement(user, "monthly", datetime(2020, 1, 1, tzinfo=UTC))

    assert user_client.get("/entitlement").json() == {
        "premium": False,
        "productId": "monthly",
        "expiresAt": "2020-01-01T00:00:00.000Z",
        "source": "store",
    }


def test_premium_ends_exactly_at_expiry(user, time_machine):
    grant_entitlement(user, "yearly", EXPIRES_AT)
    time_machine.move_to(EXPIRES_AT, tick=False)

    assert has_premium(user) is False


@pytest.mark.parametrize("method", ["POST", "PUT", "PATCH", "DELETE"])
def test_client_cannot_write_entitlement(user_client, method):
    response = user_client.generic(method, "/entitlement", '{"premium": true}', "application/json")

    assert response.status_code == 405
