"""The `{code, detail}` body of every error response."""

import logging
from collections.abc import Iterator
from datetime import datetime
from typing import Any, Literal

from django.db import OperationalError
from django.http import Http404, JsonResponse
from drf_spectacular.utils import OpenApiResponse
from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError
from rest_framework import exceptions, serializers
from rest_framework.response import Response

logger = logging.getLogger(__name__)

MAX_DETAIL_LENGTH = 500

ErrorCode = Literal[
    "invalid_request",
    "invalid_code",
    "code_expired",
    "clock_skew",
    "not_authenticated",
    "token_not_valid",
    "user_not_found",
    "premium_required",
    "not_found",
    "method_not_allowed",
    "receipt_already_claimed",
    "payload_too_large",
    "throttled",
    "server_error",
    "service_unavailable",
    "billing_unavailable",
]

STATUS_BY_CODE: dict[ErrorCode, int] = {
    "invalid_request": 400,
    "invalid_code": 400,
    "code_expired": 400,
    "clock_skew": 400,
    "not_authenticated": 401,
    "token_not_valid": 401,
    "user_not_found": 401,
    "premium_required": 403,
    "not_found": 404,
    "method_not_allowed": 405,
    "receipt_already_claimed": 409,
    "payload_too_large": 413,
    "throttled": 429,
    "server_error": 500,
    "service_unavailable": 503,
    "billing_unavailable": 503,
}


class ApiError(Exception):
    """Raised in a view, permission or service to respond with the status of `code`."""

    def __init__(
        self,
        code: ErrorCode,
        detail: str,
        *,
        server_time: datetime | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.status_code = STATUS_BY_CODE[code]
        self.server_time = server_time
        self.retry_after_seconds = retry_after_seconds

    def build_body(self) -> dict[str, Any]:
        fields = ApiErrorSerializer(self).data
        return {name: value for name, value in fields.items() if value is not None}

    def build_response(self) -> JsonResponse:
        """Build the response outside a DRF view, where no exception handler runs."""
        return JsonResponse(self.build_body(), status=self.status_code)


class ApiErrorSerializer(serializers.Serializer[ApiError]):
    code = serializers.CharField()
    detail = serializers.CharField()
    serverTime = serializers.DateTimeField(source="server_time", required=False)
    retryAfterSeconds = serializers.IntegerField(source="retry_after_seconds", required=False)


AUTHENTICATION_ERRORS: tuple[ErrorCode, ...] = (
    "not_authenticated",
    "token_not_valid",
    "user_not_found",
)


def describe_errors(*codes: ErrorCode) -> dict[int, OpenApiResponse]:
    """Return the `extend_schema(responses=...)` entries for `codes`, one per status."""
    return {
        status: OpenApiResponse(
            ApiErrorSerializer, ", ".join(code for code in codes if STATUS_BY_CODE[code] == status)
        )
        for status in sorted({STATUS_BY_CODE[code] for code in codes})
    }


def format_validation_errors(errors: object) -> str:
    """Flatten nested serializer `errors` to "path.to.field: message" items."""
    detail = " ".join(_iterate_messages(errors, ()))[:MAX_DETAIL_LENGTH]
    # A message can quote input with a lone surrogate, which UTF-8 cannot encode.
    return detail.encode(errors="replace").decode()


def _iterate_messages(errors: object, path: tuple[str, ...]) -> Iterator[str]:
    if isinstance(errors, dict):
        for name, child in errors.items():
            child_path = path if name == "non_field_errors" else (*path, str(name))
            yield from _iterate_messages(child, child_path)
    elif isinstance(errors, list):
        for child in errors:
            yield from _iterate_messages(child, path)
    else:
        yield f"{'.'.join(path)}: {errors}" if path else str(errors)


def _convert_exception(exception: Exception) -> ApiError | None:
    match exception:
        case ApiError():
            return exception
        case exceptions.NotAuthenticated():
            return ApiError("not_authenticated", "Authorization header is missing.")
        case exceptions.AuthenticationFailed(detail={"code": "user_not_found"}):
            return ApiError("user_not_found", "The user of this token does not exist.")
        case exceptions.AuthenticationFailed():
            return ApiError("token_not_valid", "Token is invalid or expired.")
        case Http404() | exceptions.NotFound():
            return ApiError("not_found", str(exception) or "Resource does not exist.")
        case exceptions.MethodNotAllowed():
            return ApiError("method_not_allowed", str(exception))
        case exceptions.APIException(status_code=400 | 406 | 415):
            return ApiError("invalid_request", format_validation_errors(exception.detail))
        case RecursionError():
            return ApiError("invalid_request", "The request body is nested too deeply.")
        case OperationalError() | RedisError() | BrokerError():
            logger.error("PostgreSQL or Redis is unavailable: %r", exception)
            return ApiError("service_unavailable", "A backing service is unavailable. Retry later.")
    return None


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    """DRF's EXCEPTION_HANDLER. Returning None passes `exception` on to Django's handler500."""
    error = _convert_exception(exception)
    if error is None:
        return None
    response = Response(error.build_body(), status=error.status_code)
    if error.status_code == 401:
        response["WWW-Authenticate"] = "Bearer"
    if error.retry_after_seconds is not None:
        response["Retry-After"] = error.retry_after_seconds
    return response
