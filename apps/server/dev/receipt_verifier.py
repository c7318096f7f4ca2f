"""Verifies the receipts of the app's fake store."""

from datetime import datetime

from billing.verifiers import InvalidReceiptError, VerifiedPurchase

PRODUCT_IDS = ("com.kotoha.app.premium.monthly", "com.kotoha.app.premium.yearly")


def verify_fake_receipt(payload: str) -> VerifiedPurchase:
    """Parse `fake-receipt|<transaction id>|<product id>|<expiry in ISO 8601>`."""
    match payload.split("|"):
        case ["fake-receipt", transaction_id, product_id, expiry] if transaction_id:
            if product_id not in PRODUCT_IDS:
                raise InvalidReceiptError(f"Unknown product id {product_id!r}")
            return VerifiedPurchase(transaction_id, product_id, _parse_expiry(expiry))
    raise InvalidReceiptError("payload is not a receipt of the fake store")


def _parse_expiry(expiry: str) -> datetime:
    try:
        expires_at = datetime.fromisoformat(expiry)
    except ValueError as error:
        raise InvalidReceiptError(f"expiry must be in ISO 8601, got {expiry!r}") from error
    if expires_at.tzinfo is None:
        raise InvalidReceiptError(f"expiry must have a UTC offset, got {expiry!r}")
    return expires_at
