from collections.abc import Callable

from asgiref.typing import ASGIReceiveCallable, ASGIReceiveEvent, ASGISendCallable, HTTPScope
from django.conf import settings
from django.core.handlers.asgi import ASGIHandler
from django.http import HttpRequest, HttpResponse

from config.errors import ApiError

# Editors upload book files in the admin.
MAX_ADMIN_BODY_BYTES = 32 * 1024 * 1024

Handler = Callable[[HttpRequest], HttpResponse]


class BodySizeLimitMiddleware:
    """Refuses an oversized body before Django, which writes it all to disk before any check."""

    def __init__(self, application: ASGIHandler) -> None:
        self.application = application

    async def __call__(
        self, scope: HTTPScope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        is_admin = scope["path"].startswith("/admin/")
        max_bytes = MAX_ADMIN_BODY_BYTES if is_admin else settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        declared_bytes = int(dict(scope["headers"]).get(b"content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> ASGIReceiveEvent:
            nonlocal received_bytes
            if declared_bytes <= max_bytes:
                message = await receive()
                if message["type"] == "http.request":
                    received_bytes += len(message["body"])
                if received_bytes <= max_bytes:
                    return message
            raise ApiError("payload_too_large", f"The request body exceeds {max_bytes} bytes.")

        try:
            await self.application(scope, receive_within_limit, send)
        except ApiError as error:
            await self.application.send_response(error.build_response(), send)


def reject_nul_in_url(get_response: Handler) -> Handler:
    """PostgreSQL refuses NUL in text, so a lookup by such a URL parameter would fail with 500."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        if "%00" in request.get_full_path():
            return ApiError("invalid_request", "The URL contains a NUL character.").build_response()
        return get_response(request)

    return handle_request
