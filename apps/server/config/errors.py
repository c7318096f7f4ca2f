"""The `{code, detail}` body of every error response."""

from datetime import datetime
from typing import Any, Literal

from django.http import JsonResponse
from drf_spectacular.utils import OpenApiResponse
from rest_framework import serializers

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


# Any request that carries a token can fail with these.
TOKEN_ERRORS: tuple[ErrorCode, ...] = ("token_not_valid", "user_not_found", "throttled")
SIGNED_IN_ERRORS: tuple[ErrorCode, ...] = ("not_authenticated", *TOKEN_ERRORS)
PREMIUM_ERRORS: tuple[ErrorCode, ...] = (*TOKEN_ERRORS, "premium_required")


def describe_errors(*codes: ErrorCode) -> dict[int, OpenApiResponse]:
    """Return the `extend_schema(responses=...)` entries for `codes`, one per status."""
    return {
        status: OpenApiResponse(
            ApiErrorSerializer, ", ".join(code for code in codes if STATUS_BY_CODE[code] == status)
        )
        for status in sorted({STATUS_BY_CODE[code] for code in codes})
    }
