from celery import shared_task
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from django.utils.module_loading import import_string

from billing.models import Receipt, ReceiptStatus
from billing.services import apply_verified_purchase
from billing.verifiers import InvalidReceiptError, ReceiptVerifier


# The retry delays add up to at most 254 s, which is less than REVERIFICATION_INTERVAL.
@shared_task(autoretry_for=(Exception,), max_retries=7, retry_backoff=2, acks_late=True)
def verify_receipt(receipt_id: int, payload: str) -> None:
    if settings.RECEIPT_VERIFIER is None:
        raise ImproperlyConfigured("RECEIPT_VERIFIER is not set in the worker's environment")
    verify_payload: ReceiptVerifier = import_string(settings.RECEIPT_VERIFIER)
    try:
        verified = verify_payload(payload)
    except InvalidReceiptError:
        Receipt.objects.filter(id=receipt_id).update(status=ReceiptStatus.REJECTED)
    else:
        apply_verified_purchase(receipt_id, verified)
