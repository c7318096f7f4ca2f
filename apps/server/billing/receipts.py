"""Accepts posted receipts and queues their verification."""

import hashlib
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from accounts.models import User
from accounts.services import lock_user
from billing.models import Purchase, Receipt, ReceiptStatus
from billing.tasks import verify_receipt
from config.errors import ApiError

# A repeated receipt is verified again after this interval: its job may have been lost, and
# Google Play keeps one purchase token across renewals.
REVERIFICATION_INTERVAL = timedelta(minutes=5)
MAX_NEW_RECEIPTS_PER_HOUR = 60


def submit_receipt(user: User, payload: str) -> Receipt:
    """Return the verification state of `payload`, and queue a verification if one is due."""
    if settings.RECEIPT_VERIFIER is None:
        raise ApiError("billing_unavailable", "No receipt verifier is configured.")
    digest = hashlib.sha256(payload.encode()).hexdigest()
    if Purchase.objects.filter(receipt__digest=digest).exclude(user=user).exists():
        raise ApiError("receipt_already_claimed", "The purchase belongs to another account.")

    receipt = _get_or_create_receipt(user, digest)
    now = timezone.now()
    if receipt.queued_at is None or now - receipt.queued_at >= REVERIFICATION_INTERVAL:
        receipt.status = ReceiptStatus.PENDING
        Receipt.objects.filter(id=receipt.id).update(status=receipt.status)
        verify_receipt.delay(receipt.id, payload)
        # Stored last, so that the next request queues the job again after a broker failure.
        Receipt.objects.filter(id=receipt.id).update(queued_at=now)
    return receipt


@transaction.atomic
def _get_or_create_receipt(user: User, digest: str) -> Receipt:
    """Only new receipts count toward the limit, because each costs a row and a store request."""
    lock_user(user)
    receipts = Receipt.objects.filter(user=user)
    if receipt := receipts.filter(digest=digest).first():
        return receipt
    window = timedelta(hours=1)
    if receipts.filter(created_at__gt=timezone.now() - window).count() >= MAX_NEW_RECEIPTS_PER_HOUR:
        raise ApiError(
            "throttled",
            f"The limit is {MAX_NEW_RECEIPTS_PER_HOUR} new receipts in an hour.",
            retry_after_seconds=window.seconds,
        )
    return Receipt.objects.create(user=user, digest=digest)
