from collections.abc import Sequence
from typing import Any

from django.contrib import admin
from django.contrib.auth.admin import UserAdmin as DjangoUserAdmin
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.utils.translation import gettext_lazy as _
from redis import RedisError

from accounts.models import User
from accounts.services import delete_account
from config.errors import ApiError
from config.rate_limits import enforce_shared_rate_limit, get_client_address


def handle_admin_login(request: HttpRequest) -> HttpResponse:
    """The admin's login view, with a rate limit on password attempts."""
    if request.method == "POST":
        email = User.objects.normalize_email(
            User.normalize_username(request.POST.get("username", ""))
        )
        try:
            enforce_shared_rate_limit("admin_login_per_address", get_client_address(request))
            enforce_shared_rate_limit("admin_login_per_email", email)
        except ApiError as error:
            message = f"登录尝试过于频繁，请在 {error.retry_after_seconds} 秒后重试。"
            return HttpResponse(message, status=429)
        except RedisError:
            return HttpResponse("无法连接 Redis，暂时不能登录，请稍后重试。", status=503)
    return admin.site.login(request)


@admin.register(User)
class UserAdmin(DjangoUserAdmin):  # type: ignore[type-arg]  # generic only in the stubs
    list_display = ("email", "is_active", "is_staff", "created_at")
    search_fields = ("email",)
    ordering = ("email",)
    readonly_fields = ("id", "created_at")
    fieldsets = (
        (None, {"fields": ("id", "email", "password", "created_at")}),
        (
            _("Permissions"),
            {"fields": ("is_active", "is_staff", "is_superuser", "groups", "user_permissions")},
        ),
    )
    add_fieldsets = ((None, {"fields": ("email", "password1", "password2")}),)

    def get_deleted_objects(
        self, objs: Sequence[User] | QuerySet[User], request: HttpRequest
    ) -> tuple[list[Any], dict[str, int], set[str], list[str]]:
        """List only the users on the confirmation page. Django would load all of their records."""
        return list(objs), {str(self.opts.verbose_name_plural): len(objs)}, set(), []

    def delete_model(self, request: HttpRequest, obj: User) -> None:
        delete_account(obj)

    def delete_queryset(self, request: HttpRequest, queryset: QuerySet[User]) -> None:
        for user in queryset:
            delete_account(user)
