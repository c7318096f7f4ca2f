from django.conf import settings
from django.db import models
from django.utils import timezone


class EntitlementSource(models.TextChoices):
    STORE = "store"


class Entitlement(models.Model):
    """The premium period of one user. The row is kept after `expires_at`."""

    user = models.OneToOneField(settings.AUTH_USER_MODEL, models.CASCADE, primary_key=True)
    product_id = models.CharField(max_length=200)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"{self.product_id} until {self.expires_at.isoformat()}"

    @property
    def is_active(self) -> bool:
        return self.expires_at > timezone.now()


class Purchase(models.Model):
    """A store subscription, owned by the first user who had one of its receipts verified."""

    transaction_id = models.TextField(primary_key=True)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE)

    def __str__(self) -> str:
        return self.transaction_id


class ReceiptStatus(models.TextChoices):
    PENDING = "pending"
    VERIFIED = "verified"
    REJECTED = "rejected"


class Receipt(models.Model):
    """The verification state of a receipt that a user posted. Only its digest is stored."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE)
    digest = models.CharField(max_length=64)
    status = models.CharField(max_length=8, choices=ReceiptStatus, default=ReceiptStatus.PENDING)
    purchase = models.ForeignKey(Purchase, models.CASCADE, null=True)
    created_at = models.DateTimeField(auto_now_add=True)
    queued_at = models.DateTimeField(null=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=("digest", "user"), name="receipt_is_unique_per_user"),
        )

    def __str__(self) -> str:
        return self.digest
