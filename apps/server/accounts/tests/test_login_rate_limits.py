from functools import partial

import pytest
from rest_framework.test import APIClient

from accounts.tests.helpers import receive_code, request_code, verify_code
from config.settings import RATE_LIMITS
from config.tests.helpers import get_error, run_concurrently


@pytest.fixture(autouse=True)
def production_limits(settings, clock):
    settings.RATE_LIMITS = dict(RATE_LIMITS)


def test_resend_within_a_minute_returns_the_remaining_time(api_client, clock):
    request_code(api_client)
    clock.shift(15)

    response = request_code(api_client, "LEARNER@example.com")

    assert get_error(response) == (429, "throttled")
    assert response.json()["retryAfterSeconds"] == 45
    assert response["Retry-After"] == "45"


def test_second_device_can_request_a_code_right_after_a_sign_in(api_client):
    verify_code(api_client, receive_code(api_client))

    assert request_code(api_client).status_code == 200


def test_email_is_limited_to_five_codes_an_hour_from_any_address(api_client, clock):
    statuses = []
    for index in range(6):
        statuses.append(request_code(api_client, REMOTE_ADDR=f"192.0.2.{index}").status_code)
        clock.shift(60)

    assert statuses == [200] * 5 + [429]


def test_email_is_limited_to_twenty_codes_a_day(api_client, clock):
    statuses = []
    for _ in range(21):
        statuses.append(request_code(api_client).status_code)
        clock.shift(20 * 60)

    assert statuses == [200] * 20 + [429]


def test_throttled_request_keeps_the_previous_code_valid(api_client, clock):
    for _ in range(5):
        code = receive_code(api_client)
        clock.shift(60)

    assert request_code(api_client).status_code == 429
    assert verify_code(api_client, code).status_code == 200


def test_address_is_limited_to_thirty_codes_in_ten_minutes(api_client):
    statuses = [request_code(api_client, f"{index}@example.com").status_code for index in range(31)]

    assert statuses == [200] * 30 + [429]


def test_address_is_limited_to_sixty_verifications_in_ten_minutes(api_client):
    statuses = [verify_code(api_client, "000000").status_code for _ in range(61)]

    assert statuses == [400] * 60 + [429]


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
def test_limit_applies_per_ipv4_address_and_ipv6_prefix(
    api_client, settings, first_address, second_address, expected_status
):
    settings.RATE_LIMITS["login_code_per_address"] = (1, 600)
    request_code(api_client, "a@example.com", REMOTE_ADDR=first_address)

    response = request_code(api_client, "b@example.com", REMOTE_ADDR=second_address)

    assert response.status_code == expected_status


def test_limit_holds_under_concurrent_requests(settings, transactional_db):
    settings.RATE_LIMITS["login_code_per_address"] = (2, 600)

    responses = run_concurrently(
        [partial(request_code, APIClient(), f"{index}@example.com") for index in range(6)]
    )

    assert sorted(response.status_code for response in responses) == [200] * 2 + [429] * 4


def test_admin_login_is_limited_to_ten_attempts_per_email(client, db):
    form = {"username": "editor@example.com", "password": "wrong"}

    statuses = [
        client.post("/admin/login/", form, REMOTE_ADDR=f"192.0.2.{index}").status_code
        for index in range(11)
    ]

    assert statuses == [200] * 10 + [429]


def test_admin_login_is_limited_to_twenty_attempts_per_address(client, db):
    statuses = [
        client.post("/admin/login/", {"username": f"{index}@example.com"}).status_code
        for index in range(21)
    ]

    assert statuses == [200] * 20 + [429]
