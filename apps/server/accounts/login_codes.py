"""The life cycle of a login code: request, generate, consume, purge."""

import math
import secrets
import uuid
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from accounts.models import LoginCode
from config.errors import ApiError

CODE_LIFETIME = timedelta(minutes=10)
RESEND_INTERVAL = timedelta(seconds=60)
MAX_ATTEMPT_COUNT = 5
# An expired code is kept this long, to answer code_expired rather than invalid_code.
EXPIRED_CODE_RETENTION = timedelta(hours=1)


@transaction.atomic
def create_login_code(email: str) -> LoginCode:
    """Record a request for a code, which invalidates any earlier code of `email`."""
    now = timezone.now()
    login_code, is_created = LoginCode.objects.select_for_update().get_or_create(
        email=email, defaults={"request_id": uuid.uuid4(), "requested_at": now}
    )
    if is_created:
        return login_code

    remaining_seconds = math.ceil((login_code.requested_at + RESEND_INTERVAL - now).total_seconds())
    if remaining_seconds > 0:
        raise ApiError(
            "throttled",
            f"A code was already requested. Retry in {remaining_seconds} seconds.",
            retry_after_seconds=remaining_seconds,
        )
    replacement = LoginCode(
        id=login_code.id, email=email, request_id=uuid.uuid4(), requested_at=now
    )
    replacement.save()
    return replacement


def generate_code(login_code: LoginCode) -> str:
    """Return six random digits, and store their keyed hash in `login_code`."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    LoginCode.objects.filter(request_id=login_code.request_id).update(
        code_hash=_hash_code(login_code.email, code)
    )
    return code


def consume_login_code(email: str, code: str) -> None:
    """Delete the login code of `email` if `code` matches it. Otherwise raise ApiError."""
    with transaction.atomic():
        login_code = LoginCode.objects.select_for_update().filter(email=email).first()
        if login_code is not None:
            if timezone.now() >= login_code.requested_at + CODE_LIFETIME:
                raise ApiError("code_expired", "code has expired. Request a new one.")
            if login_code.attempt_count >= MAX_ATTEMPT_COUNT:
                raise ApiError("code_expired", "code has no attempts left. Request a new one.")
            if constant_time_compare(login_code.code_hash, _hash_code(email, code)):
                login_code.delete()
                return
            login_code.attempt_count += 1
            login_code.save(update_fields=["attempt_count"])
    # Raised outside the transaction, which must commit the failed attempt.
    raise ApiError("invalid_code", "code does not match.")


def purge_expired_codes() -> None:
    cutoff = timezone.now() - CODE_LIFETIME - EXPIRED_CODE_RETENTION
    LoginCode.objects.filter(requested_at__lt=cutoff).delete()


def _hash_code(email: str, code: str) -> str:
    return salted_hmac("accounts.LoginCode", f"{email}:{code}", algorithm="sha256").hexdigest()
