"""Fixed-window rate limits. settings.RATE_LIMITS lists them.

DRF's throttles read and then write a request history, so concurrent requests exceed their limit.
These use the atomic increment of a cache.
"""

import math
import time
from ipaddress import IPv6Address, IPv6Network

from django.conf import settings
from django.core.cache import BaseCache, caches
from django.http import HttpRequest
from django.utils.crypto import salted_hmac
from django.views import View
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from config.errors import ApiError


class UserRouteThrottle(BaseThrottle):
    """Counts each route separately, so that requests to another route cannot block sync."""

    def allow_request(self, request: Request, view: View) -> bool:
        if request.user.is_authenticated:
            identifier = f"{request.user.pk}:{type(view).__name__}"
            enforce_process_rate_limit("route_request_per_user", identifier)
        return True


def enforce_shared_rate_limit(name: str, identifier: str) -> None:
    """Count in Redis, across all server processes. Raises RedisError if Redis is unavailable."""
    _enforce_rate_limit(caches["default"], name, identifier)


def enforce_process_rate_limit(name: str, identifier: str) -> None:
    """Count in the memory of this process, for requests that must work without Redis."""
    _enforce_rate_limit(caches["process"], name, identifier)


def _enforce_rate_limit(cache: BaseCache, name: str, identifier: str) -> None:
    """Count one request by `identifier`, and raise `throttled` if it exceeds the limit `name`."""
    max_request_count, window_seconds = settings.RATE_LIMITS[name]
    window_index, elapsed_seconds = divmod(time.time(), window_seconds)
    digest = salted_hmac(name, identifier, algorithm="sha256").hexdigest()
    key = f"rate-limit:{name}:{digest}:{window_index:.0f}"
    cache.add(key, 0, timeout=2 * window_seconds)
    if cache.incr(key) > max_request_count:
        raise ApiError(
            "throttled",
            f"The limit is {max_request_count} requests in {window_seconds} seconds.",
            retry_after_seconds=math.ceil(window_seconds - elapsed_seconds),
        )


def get_client_address(request: HttpRequest) -> str:
    """Return the client's IPv4 address, or its /64 prefix: one IPv6 client controls all of it.

    No header is read here. The ASGI server applies X-Forwarded-For for trusted proxies only.
    """
    address: str = request.META["REMOTE_ADDR"]
    if ":" not in address:
        return address
    return str(IPv6Address(address).ipv4_mapped or IPv6Network((address, 64), strict=False))
