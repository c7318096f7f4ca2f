from dataclasses import dataclass
from typing import cast

from django.contrib.auth.hashers import make_password
from django.db import transaction
from kombu.exceptions import OperationalError as BrokerError
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken, Token

from accounts.live_updates import disconnect_user
from accounts.login_codes import consume_login_code, create_login_code, purge_expired_codes
from accounts.models import LoginCode, User
from accounts.tasks import send_login_code
from config.errors import ApiError
from config.rate_limits import enforce_process_rate_limit, enforce_shared_rate_limit


@dataclass(frozen=True)
class AuthSession:
    access_token: str
    refresh_token: str
    user: User


def request_login_code(email: str) -> None:
    purge_expired_codes()
    with transaction.atomic():
        login_code = create_login_code(email)
        # Only requests past the resend interval count. Exceeding the limit keeps the earlier code.
        enforce_shared_rate_limit("login_code_per_email_hourly", email)
        enforce_shared_rate_limit("login_code_per_email_daily", email)
    try:
        send_login_code.delay(str(login_code.request_id))
    except BrokerError:
        # No mail will be sent, so the resend interval must not apply.
        login_code.delete()
        raise


def verify_login_code(email: str, code: str) -> AuthSession:
    """Exchange a login code for tokens. The first sign-in of `email` creates its account."""
    consume_login_code(email, code)
    user = get_or_create_user(email)
    if not user.is_active:
        raise ApiError("invalid_code", "The account is deactivated.")
    return create_session(user)


def get_or_create_user(email: str) -> User:
    user, _ = User.objects.get_or_create(email=email, defaults={"password": make_password(None)})
    return user


def create_session(user: User) -> AuthSession:
    refresh_token = RefreshToken.for_user(user)
    return AuthSession(str(refresh_token.access_token), str(refresh_token), user)


def refresh_session(refresh_token: str) -> AuthSession:
    """Issue new tokens. `refresh_token` stays valid, so a lost response signs nobody out."""
    try:
        token = RefreshToken(refresh_token)  # type: ignore[arg-type]  # annotated as Token upstream
    except TokenError as error:
        raise ApiError("token_not_valid", "refreshToken is invalid or expired.") from error
    enforce_process_rate_limit("token_refresh_per_user", token["user_id"])
    return create_session(get_token_user(token))


def get_token_user(token: Token) -> User:
    """Raises AuthenticationFailed if the user of `token` is deleted or deactivated."""
    return cast(User, JWTAuthentication().get_user(token))


def lock_user(user: User) -> None:
    """Serialize the current transaction with the user's other writes and with deletion."""
    if not User.objects.select_for_update().filter(id=user.id).exists():
        raise ApiError("user_not_found", "The user was deleted during the request.")


@transaction.atomic
def delete_account(user: User) -> None:
    lock_user(user)
    disconnect_user(user.id)
    LoginCode.objects.filter(email=user.email).delete()
    user.delete()
