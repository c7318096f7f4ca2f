from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.requests import AuthenticatedRequest
from billing.models import EntitlementSource
from billing.receipts import submit_receipt
from billing.serializers import (
    EntitlementSerializer,
    ReceiptResultSerializer,
    ReceiptSubmissionSerializer,
)
from billing.services import find_entitlement
from config.errors import SIGNED_IN_ERRORS, describe_errors


class EntitlementView(APIView):
    @extend_schema(
        operation_id="getEntitlement",
        responses={200: EntitlementSerializer, **describe_errors(*SIGNED_IN_ERRORS)},
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """Return the user's entitlement. An expired one keeps `productId` and `expiresAt`."""
        entitlement = find_entitlement(request.user)
        fields = {
            "premium": entitlement.is_active if entitlement else False,
            "product_id": entitlement.product_id if entitlement else None,
            "expires_at": entitlement.expires_at if entitlement else None,
            "source": EntitlementSource.STORE,
        }
        return Response(EntitlementSerializer(fields).data)


class ReceiptView(APIView):
    @extend_schema(
        operation_id="submitReceipt",
        request=ReceiptSubmissionSerializer,
        responses={
            202: ReceiptResultSerializer,
            **describe_errors(
                "invalid_request",
                *SIGNED_IN_ERRORS,
                "receipt_already_claimed",
                "payload_too_large",
                "billing_unavailable",
                "service_unavailable",
            ),
        },
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Queue the verification of a store receipt. Post it again to poll for the result."""
        serializer = ReceiptSubmissionSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        receipt = submit_receipt(request.user, serializer.validated_data["receipt"])
        return Response(ReceiptResultSerializer(receipt).data, status=202)
