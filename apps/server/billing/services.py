from datetime import datetime

from django.contrib.auth.models import AnonymousUser
from django.db import transaction

from accounts.live_updates import notify_user
from accounts.models import User
from billing.models import Entitlement, Purchase, Receipt, ReceiptStatus
from billing.verifiers import VerifiedPurchase


def find_entitlement(user: User | AnonymousUser) -> Entitlement | None:
    return Entitlement.objects.filter(user=user).first() if user.is_authenticated else None


def has_premium(user: User | AnonymousUser) -> bool:
    entitlement = find_entitlement(user)
    return entitlement is not None and entitlement.is_active


def grant_entitlement(user: User, product_id: str, expires_at: datetime) -> None:
    """Replace the entitlement of `user` and notify their devices."""
    Entitlement.objects.update_or_create(
        user=user, defaults={"product_id": product_id, "expires_at": expires_at}
    )
    notify_user(user.id, "entitlementChanged")


@transaction.atomic
def apply_verified_purchase(receipt_id: int, verified: VerifiedPurchase) -> None:
    """Extend the entitlement of the receipt's user, unless another user owns the purchase.

    An entitlement is never shortened, so the order of verifications does not matter.
    """
    user = User.objects.select_for_update(of=("self",)).filter(receipt=receipt_id).first()
    if user is None:  # The account was deleted after the receipt was queued.
        return
    purchase, _ = Purchase.objects.get_or_create(
        transaction_id=verified.transaction_id, defaults={"user": user}
    )
    Receipt.objects.filter(id=receipt_id).update(status=ReceiptStatus.VERIFIED, purchase=purchase)
    if purchase.user_id != user.id:
        return
    entitlement = find_entitlement(user)
    if entitlement is None or entitlement.expires_at < verified.expires_at:
        grant_entitlement(user, verified.product_id, verified.expires_at)
