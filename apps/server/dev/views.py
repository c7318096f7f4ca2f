from datetime import timedelta
from typing import Any

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.serializers import AuthSessionSerializer
from accounts.services import create_session, get_or_create_user
from billing.services import grant_entitlement

PRODUCT_ID = "com.kotoha.app.premium.yearly"
EXPIRY_OFFSET_BY_ACCOUNT = {"premium": timedelta(days=365), "expired": timedelta(days=-1)}


class DevLoginSerializer(serializers.Serializer[Any]):
    account = serializers.ChoiceField(["free", *EXPIRY_OFFSET_BY_ACCOUNT])


class DevLoginView(APIView):
    authentication_classes = ()
    permission_classes = ()

    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        """Sign in as <account>@kotoha.test without a login code."""
        serializer = DevLoginSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        account = serializer.validated_data["account"]
        user = get_or_create_user(f"{account}@kotoha.test")
        if account in EXPIRY_OFFSET_BY_ACCOUNT:
            grant_entitlement(user, PRODUCT_ID, timezone.now() + EXPIRY_OFFSET_BY_ACCOUNT[account])
        return Response(AuthSessionSerializer(create_session(user)).data)
