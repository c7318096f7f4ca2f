"""/ws/updates tells a device to fetch. It never carries records. docs/api.md has the messages."""

import asyncio
import json
import logging
import time
from typing import Literal

from asgiref.typing import ASGIReceiveCallable, ASGISendCallable, Scope
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.db import OperationalError
from redis import RedisError
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.authentication import JWTAuthentication

from accounts.live_updates import Event, get_user_group
from accounts.services import get_token_user
from config.errors import ApiError
from config.rate_limits import enforce_process_rate_limit
from progress.best_scores import LEADERBOARD_GROUP

logger = logging.getLogger(__name__)

AUTHENTICATION_TIMEOUT_SECONDS = 10
CLOSE_INVALID_MESSAGE = 4400
CLOSE_UNAUTHENTICATED = 4401
CLOSE_THROTTLED = 4429


class UpdatesConsumer(AsyncJsonWebsocketConsumer):
    # The base class leaves each of these groups on disconnect.
    groups: list[str]
    client_id: object = None
    user_id: str
    state: Literal["anonymous", "authenticated", "closed"] = "anonymous"
    # Closes the connection at the authentication timeout, and then at the token's expiry.
    close_timer: asyncio.Task[None] | None = None

    async def __call__(
        self, scope: Scope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        try:
            await super().__call__(scope, receive, send)  # type: ignore[arg-type]  # stub-only type
        except (OperationalError, RedisError) as error:
            # Returning drops the connection, and the client reconnects with backoff.
            logger.warning(
                "WebSocket dropped because PostgreSQL or Redis is unavailable: %r", error
            )
        finally:
            self.cancel_close_timer()

    async def connect(self) -> None:
        await self.accept()
        self.start_close_timer(AUTHENTICATION_TIMEOUT_SECONDS)

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: object
    ) -> None:
        try:
            message = json.loads(text_data or "")
        except (ValueError, RecursionError):
            message = None
        try:
            await self.handle_message(message)
        except AuthenticationFailed:
            await self.close(CLOSE_UNAUTHENTICATED)
        except ApiError:
            await self.close(CLOSE_THROTTLED)

    async def handle_message(self, message: object) -> None:
        if self.state == "authenticated":
            enforce_process_rate_limit("socket_message_per_user", self.user_id)
        match self.state, message:
            case "anonymous", {"type": "authenticate", "accessToken": str(access_token), **fields}:
                self.client_id = fields.get("clientId")
                await self.authenticate_user(access_token)
            case "anonymous", _:
                await self.close(CLOSE_UNAUTHENTICATED)
            case "authenticated", {"type": "subscribeLeaderboard"}:
                await self.join_group(LEADERBOARD_GROUP)
            case "authenticated", {"type": "unsubscribeLeaderboard"}:
                await self.channel_layer.group_discard(LEADERBOARD_GROUP, self.channel_name)
            case _:
                await self.close(CLOSE_INVALID_MESSAGE)

    async def authenticate_user(self, access_token: str) -> None:
        token = JWTAuthentication().get_validated_token(access_token.encode(errors="replace"))
        self.user_id = token["user_id"]
        enforce_process_rate_limit("socket_message_per_user", self.user_id)
        # Joining before the lookup leaves no interval in which a deletion goes unnoticed.
        await self.join_group(get_user_group(token["user_id"]))
        await database_sync_to_async(get_token_user)(token)
        self.state = "authenticated"
        self.start_close_timer(token["exp"] - time.time())
        await self.send_json({"type": "ready"})

    async def join_group(self, group: str) -> None:
        if group not in self.groups:
            self.groups.append(group)
        await self.channel_layer.group_add(group, self.channel_name)

    async def send_notification(self, event: Event) -> None:
        is_excluded = self.client_id is not None and self.client_id == event["excluded_client_id"]
        if self.state == "authenticated" and not is_excluded:
            await self.send_json({"type": event["message_type"]})

    async def close_connection(self, event: Event) -> None:
        await self.close(CLOSE_UNAUTHENTICATED)

    async def close(self, code: int | None = None, reason: str | None = None) -> None:
        # Events can still arrive between the close frame and the disconnect.
        if self.state != "closed":
            self.state = "closed"
            await super().close(code, reason)

    def start_close_timer(self, delay_seconds: float) -> None:
        async def close_after_delay() -> None:
            await asyncio.sleep(delay_seconds)
            await self.close(CLOSE_UNAUTHENTICATED)

        self.cancel_close_timer()
        self.close_timer = asyncio.create_task(close_after_delay())

    def cancel_close_timer(self) -> None:
        if self.close_timer is not None:
            self.close_timer.cancel()
