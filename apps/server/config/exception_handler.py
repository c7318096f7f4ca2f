"""Converts the exceptions of DRF views to the API's error responses."""

import logging
from typing import Any

from django.db import OperationalError
from django.http import Http404
from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError
from rest_framework import exceptions
from rest_framework.response import Response

from config.errors import ApiError
from config.validation_errors import format_validation_errors

logger = logging.getLogger(__name__)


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
