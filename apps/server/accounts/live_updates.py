"""Sends messages to the WebSocket connections of /ws/updates, from any process."""

import asyncio
import logging
from typing import Any, Literal
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import DEFAULT_CHANNEL_LAYER, channel_layers
from django.db import transaction
from redis import RedisError

logger = logging.getLogger(__name__)

SEND_TIMEOUT_SECONDS = 2


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def notify_user(
    user_id: UUID,
    message_type: Literal["recordsChanged", "entitlementChanged"],
    excluded_client_id: str | None = None,
) -> None:
    """Send `{"type": message_type}` to the user's connections when the transaction commits."""
    send_group_event(
        get_user_group(user_id),
        {
            "type": "send.notification",
            "message_type": message_type,
            "excluded_client_id": excluded_client_id,
        },
    )


def send_group_event(group: str, event: dict[str, Any]) -> None:
    """Send `event` to the consumers in `group` when the transaction commits.

    A Redis failure is logged and not raised: clients also refresh when they reconnect.
    """
    transaction.on_commit(lambda: async_to_sync(_send_group_event)(group, event))


async def _send_group_event(group: str, event: dict[str, Any]) -> None:
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group, event)
    except (RedisError, TimeoutError) as error:
        logger.warning("Event %s was not sent: %r", event["type"], error)
