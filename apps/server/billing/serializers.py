from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from billing.models import Receipt, ReceiptStatus

MAX_RECEIPT_LENGTH = 200_000


@extend_schema_field({"type": "string", "enum": ["store"]}, component_name="EntitlementSource")
class EntitlementSourceField(serializers.CharField):
    pass


@extend_schema_field(
    {"type": "string", "enum": ReceiptStatus.values}, component_name="ReceiptStatus"
)
class ReceiptStatusField(serializers.CharField):
    pass


class EntitlementSerializer(serializers.Serializer[dict[str, Any]]):
    premium = serializers.BooleanField()
    productId = serializers.CharField(source="product_id", allow_null=True)
    expiresAt = serializers.DateTimeField(source="expires_at", allow_null=True)
    # The metaclass removes declared fields from the class, so Field.source is not shadowed.
    source = EntitlementSourceField()  # type: ignore[assignment]


class ReceiptSubmissionSerializer(serializers.Serializer[None]):
    receipt = serializers.CharField(max_length=MAX_RECEIPT_LENGTH)


class ReceiptResultSerializer(serializers.Serializer[Receipt]):
    status = ReceiptStatusField()
