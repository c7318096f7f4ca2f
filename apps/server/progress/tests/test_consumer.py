from datetime import timedelta

import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from rest_framework_simplejwt.tokens import AccessToken

from accounts import live_updates, services
from config.asgi import application
from dev.sample_records import build_card, build_challenge_score, build_settings
from progress.tests import helpers

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 30

delete_account = database_sync_to_async(services.delete_account)
notify_user = database_sync_to_async(live_updates.notify_user)
push_records = database_sync_to_async(helpers.push_records)


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(application, "/ws/updates")
    await communicator.connect(TIMEOUT_SECONDS)
    yield communicator
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)


@pytest.fixture
async def user_socket(socket, user):
    await send_token(socket, AccessToken.for_user(user))
    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "ready"}
    return socket


async def send_token(socket, token):
    await socket.send_json_to(
        {"type": "authenticate", "accessToken": str(token), "clientId": "phone"}
    )


async def receive_close_code(socket):
    return (await socket.receive_output(TIMEOUT_SECONDS))["code"]


async def receive_message_types(socket, user):
    """Return the messages sent so far. A sentinel message marks the end, so nothing is timed."""
    await notify_user(user.id, "sentinel")
    message_types = []
    while (message := await socket.receive_json_from(TIMEOUT_SECONDS)) != {"type": "sentinel"}:
        message_types.append(message["type"])
    return message_types


async def send_message(socket, user, message_type):
    """Send a message and wait until the consumer has handled it."""
    await socket.send_json_to({"type": message_type})
    await receive_message_types(socket, user)


@pytest.mark.parametrize("body", [{"clientId": "tablet"}, {}])
async def test_push_notifies_other_devices(user_socket, user, user_client, body):
    await push_records(user_client, cards=[build_card()], **body)

    assert await receive_message_types(user_socket, user) == ["recordsChanged"]


async def test_push_does_not_notify_its_own_device(user_socket, user, user_client):
    await push_records(user_client, cards=[build_card()], clientId="phone")

    assert await receive_message_types(user_socket, user) == []


async def test_push_does_not_notify_other_users(user_socket, user, other_client):
    await push_records(other_client, cards=[build_card()])

    assert await receive_message_types(user_socket, user) == []


async def test_repeated_push_notifies_once(user_socket, user, user_client):
    await push_records(user_client, cards=[build_card()])
    await push_records(user_client, cards=[build_card()])

    assert await receive_message_types(user_socket, user) == ["recordsChanged"]


@pytest.mark.parametrize("token", ["", "not-a-token", "\ud800"])
async def test_invalid_token_closes_with_4401(socket, token):
    await send_token(socket, token)

    assert await receive_close_code(socket) == 4401


@pytest.mark.parametrize(
    "text", ['{"type": "subscribeLeaderboard"}', "{", "[]", "[" * 4000], ids=len
)
async def test_other_first_message_closes_with_4401(socket, text):
    await socket.send_to(text)

    assert await receive_close_code(socket) == 4401


async def test_token_of_a_deleted_user_closes_with_4401(socket, user):
    token = AccessToken.for_user(user)
    await delete_account(user)

    await send_token(socket, token)

    assert await receive_close_code(socket) == 4401


async def test_authentication_timeout_closes_with_4401(monkeypatch):
    monkeypatch.setattr("progress.consumers.AUTHENTICATION_TIMEOUT_SECONDS", 0)
    socket = WebsocketCommunicator(application, "/ws/updates")
    await socket.connect(TIMEOUT_SECONDS)

    assert await receive_close_code(socket) == 4401
    await socket.disconnect(timeout=TIMEOUT_SECONDS)


async def test_token_expiry_closes_with_4401(clock, socket, user):
    token = AccessToken.for_user(user)
    token.set_exp(lifetime=timedelta(seconds=1))

    await send_token(socket, token)

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "ready"}
    assert await receive_close_code(socket) == 4401


async def test_account_deletion_closes_with_4401(user_socket, user):
    await delete_account(user)

    assert await receive_close_code(user_socket) == 4401


async def test_unknown_message_closes_with_4400(user_socket):
    await user_socket.send_json_to({"type": "unknown"})

    assert await receive_close_code(user_socket) == 4400


async def test_connection_over_the_rate_limit_closes_with_4429(socket, user, settings):
    settings.RATE_LIMITS = {"socket_message_per_user": (0, 3600)}

    await send_token(socket, AccessToken.for_user(user))

    assert await receive_close_code(socket) == 4429


async def test_message_over_the_rate_limit_closes_with_4429(user_socket, settings):
    settings.RATE_LIMITS = {"socket_message_per_user": (0, 3600)}

    await user_socket.send_json_to({"type": "subscribeLeaderboard"})

    assert await receive_close_code(user_socket) == 4429


async def test_unknown_path_is_refused():
    socket = WebsocketCommunicator(application, "/ws/unknown")

    assert await socket.connect(TIMEOUT_SECONDS) == (False, 1000)
    await socket.disconnect(timeout=TIMEOUT_SECONDS)


@pytest.mark.parametrize(
    ("body", "expected_types"),
    [
        ({"challengeScores": [build_challenge_score(score=13)]}, ["leaderboardChanged"]),
        ({"challengeScores": [build_challenge_score(score=11)]}, []),
        ({"settings": build_settings(nickname="小林")}, ["leaderboardChanged"]),
        ({"settings": build_settings(dailyNewGoal=30)}, []),
    ],
    ids=["higher score", "lower score", "nickname", "other setting"],
)
async def test_subscriber_is_notified_only_of_visible_changes(
    user_socket, user, other_client, body, expected_types
):
    await push_records(other_client, challengeScores=[build_challenge_score(score=12)])
    await send_message(user_socket, user, "subscribeLeaderboard")

    await push_records(other_client, **body)

    assert await receive_message_types(user_socket, user) == expected_types


async def test_subscriber_is_notified_of_account_deletion(
    user_socket, user, other_user, other_client
):
    await push_records(other_client, challengeScores=[build_challenge_score()])
    await send_message(user_socket, user, "subscribeLeaderboard")

    await delete_account(other_user)

    assert await receive_message_types(user_socket, user) == ["leaderboardChanged"]


async def test_unsubscribed_socket_is_not_notified(user_socket, user, other_client):
    await send_message(user_socket, user, "subscribeLeaderboard")
    await send_message(user_socket, user, "unsubscribeLeaderboard")

    await push_records(other_client, challengeScores=[build_challenge_score()])

    assert await receive_message_types(user_socket, user) == []
