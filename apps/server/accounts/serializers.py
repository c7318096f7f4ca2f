from typing import Any

from rest_framework import serializers

from accounts.models import User
from accounts.services import AuthSession


class LoginCodeRequestSerializer(serializers.Serializer[Any]):
    email = serializers.EmailField(max_length=254)

    def validate_email(self, email: str) -> str:
        return User.objects.normalize_email(email)


class LoginCodeVerificationSerializer(LoginCodeRequestSerializer):
    code = serializers.RegexField(r"^[0-9]{6}$")


class LoginCodeSentSerializer(serializers.Serializer[Any]):
    resendAfterSeconds = serializers.IntegerField()


class TokenRefreshSerializer(serializers.Serializer[Any]):
    refreshToken = serializers.CharField(source="refresh_token")


class UserSerializer(serializers.Serializer[User]):
    id = serializers.UUIDField()
    # Not `format: email`: client validators reject some addresses that Django accepts.
    email = serializers.CharField()


class TokenPairSerializer(serializers.Serializer[AuthSession]):
    accessToken = serializers.CharField(source="access_token")
    refreshToken = serializers.CharField(source="refresh_token")


class AuthSessionSerializer(TokenPairSerializer):
    user = UserSerializer()
