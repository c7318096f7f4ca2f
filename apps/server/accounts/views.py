from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import services
from accounts.login_codes import RESEND_INTERVAL
from accounts.requests import AuthenticatedRequest
from accounts.serializers import (
    AuthSessionSerializer,
    LoginCodeRequestSerializer,
    LoginCodeSentSerializer,
    LoginCodeVerificationSerializer,
    TokenPairSerializer,
    TokenRefreshSerializer,
)
from config.errors import SIGNED_IN_ERRORS, TOKEN_ERRORS, describe_errors
from config.rate_limits import enforce_shared_rate_limit, get_client_address


class LoginCodeView(APIView):
    authentication_classes = ()
    permission_classes = ()

    @extend_schema(
        operation_id="requestLoginCode",
        request=LoginCodeRequestSerializer,
        responses={
            200: LoginCodeSentSerializer,
            **describe_errors("invalid_request", "throttled", "service_unavailable"),
        },
    )
    def post(self, request: Request) -> Response:
        """Mail a six-digit login code. The response is the same with and without an account."""
        serializer = LoginCodeRequestSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        enforce_shared_rate_limit("login_code_per_address", get_client_address(request))
        services.request_login_code(**serializer.validated_data)
        return Response({"resendAfterSeconds": RESEND_INTERVAL.seconds})


class VerificationView(APIView):
    authentication_classes = ()
    permission_classes = ()

    @extend_schema(
        operation_id="verifyLoginCode",
        request=LoginCodeVerificationSerializer,
        responses={
            200: AuthSessionSerializer,
            **describe_errors(
                "invalid_request",
                "invalid_code",
                "code_expired",
                "throttled",
                "service_unavailable",
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Exchange a login code for tokens. The first sign-in creates the account."""
        serializer = LoginCodeVerificationSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        enforce_shared_rate_limit("verification_per_address", get_client_address(request))
        session = services.verify_login_code(**serializer.validated_data)
        return Response(AuthSessionSerializer(session).data)


class TokenRefreshView(APIView):
    authentication_classes = ()
    permission_classes = ()

    @extend_schema(
        operation_id="refreshTokens",
        request=TokenRefreshSerializer,
        responses={
            200: TokenPairSerializer,
            **describe_errors("invalid_request", *TOKEN_ERRORS),
        },
    )
    def post(self, request: Request) -> Response:
        """Issue a new token pair. The submitted refresh token stays valid until it expires."""
        serializer = TokenRefreshSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        session = services.refresh_session(**serializer.validated_data)
        return Response(TokenPairSerializer(session).data)


class AccountView(APIView):
    @extend_schema(
        operation_id="deleteAccount",
        responses={204: None, **describe_errors(*SIGNED_IN_ERRORS)},
    )
    def delete(self, request: AuthenticatedRequest) -> Response:
        """Erase the account and all of its records."""
        services.delete_account(request.user)
        return Response(status=204)
