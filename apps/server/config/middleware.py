"""Refuses requests that Django or PostgreSQL would mishandle."""

from collections.abc import Callable

from asgiref.typing import ASGIReceiveCallable, ASGISendCallable, HTTPScope
from django.conf import settings
from django.core.handlers.asgi import ASGIHandler
from django.http import HttpRequest, HttpResponse

from config.errors import ApiError

# Editors upload book files in the admin.
MAX_ADMIN_BODY_BYTES = 32 * 1024 * 1024

RequestHandler = Callable[[HttpRequest], HttpResponse]


class ContentLengthMiddleware:
    """Checks the size of a body before Django, which writes it all to disk before any check."""

    def __init__(self, application: ASGIHandler) -> None:
        self.application = application

    async def __call__(
        self, scope: HTTPScope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        if error := _find_content_length_error(scope):
            await self.application.send_response(error.build_response(), send)
        else:
            await self.application(scope, receive, send)


def _find_content_length_error(scope: HTTPScope) -> ApiError | None:
    headers = dict(scope["headers"])
    if b"transfer-encoding" in headers:
        # DRF reads a chunked body as empty, so a push would be acknowledged without being stored.
        return ApiError("invalid_request", "A request body requires the Content-Length header.")
    is_admin = scope["path"].startswith("/admin/")
    max_bytes = MAX_ADMIN_BODY_BYTES if is_admin else settings.DATA_UPLOAD_MAX_MEMORY_SIZE
    if int(headers.get(b"content-length", 0)) > max_bytes:
        return ApiError("payload_too_large", f"The request body exceeds {max_bytes} bytes.")
    return None


def reject_nul_in_url(get_response: RequestHandler) -> RequestHandler:
    """PostgreSQL refuses NUL in text, so a lookup by such a URL parameter would fail with 500."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        if "%00" in request.get_full_path():
            return ApiError("invalid_request", "The URL contains a NUL character.").build_response()
        return get_response(request)

    return handle_request
