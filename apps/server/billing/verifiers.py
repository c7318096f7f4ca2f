"""The interface of the function that the RECEIPT_VERIFIER setting names."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime


@dataclass(frozen=True)
class VerifiedPurchase:
    # Identifies the subscription: every renewal has the same value.
    transaction_id: str
    product_id: str
    expires_at: datetime


class InvalidReceiptError(Exception):
    """The store does not accept the receipt. Any other exception of a verifier is retried."""


ReceiptVerifier = Callable[[str], VerifiedPurchase]
