"""Sends messages to the WebSocket connections of /ws/updates, from any process.

Each function takes effect when the current transaction commits. A Redis failure is logged and not
raised, because clients also refresh when they reconnect.
"""

import asyncio
import logging
from typing import Literal
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction
from redis import RedisError

logger = logging.getLogger(__name__)

SEND_TIMEOUT_SECONDS = 2

MessageType = Literal["recordsChanged", "entitlementChanged", "leaderboardChanged"]
Event = dict[str, str | None]


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def notify_user(
    user_id: UUID, message_type: MessageType, excluded_client_id: str | None = None
) -> None:
    notify_group(get_user_group(user_id), message_type, excluded_client_id)


def notify_group(
    group: str, message_type: MessageType, excluded_client_id: str | None = None
) -> None:
    """Send `{"type": message_type}` to the connections in `group`."""
    _send_on_commit(
        group,
        {
            "type": "send.notification",
            "message_type": message_type,
            "excluded_client_id": excluded_client_id,
        },
    )


def disconnect_user(user_id: UUID) -> None:
    _send_on_commit(get_user_group(user_id), {"type": "close.connection"})


def _send_on_commit(group: str, event: Event) -> None:
    transaction.on_commit(lambda: async_to_sync(_send_event)(group, event))


async def _send_event(group: str, event: Event) -> None:
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group, event)
    except (RedisError, TimeoutError) as error:
        logger.warning("Event %s was not sent: %r", event["type"], error)
