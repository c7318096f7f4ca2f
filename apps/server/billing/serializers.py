from typing import Any

from rest_framework import serializers

from billing.models import EntitlementSource, Receipt, ReceiptStatus

MAX_RECEIPT_LENGTH = 200_000


class EntitlementSerializer(serializers.Serializer[dict[str, Any]]):
    premium = serializers.BooleanField()
    productId = serializers.CharField(source="product_id", allow_null=True)
    expiresAt = serializers.DateTimeField(source="expires_at", allow_null=True)
    # The metaclass removes declared fields from the class, so Field.source is not shadowed.
    source = serializers.ChoiceField(EntitlementSource.choices)  # type: ignore[assignment]


class ReceiptSubmissionSerializer(serializers.Serializer[None]):
    receipt = serializers.CharField(max_length=MAX_RECEIPT_LENGTH)


class ReceiptResultSerializer(serializers.Serializer[Receipt]):
    status = serializers.ChoiceField(ReceiptStatus.choices)
