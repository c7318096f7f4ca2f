from django.contrib import admin
from django.contrib.auth.admin import UserAdmin as DjangoUserAdmin
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse

from accounts.models import User
from accounts.services import delete_account
from config.errors import ApiError
from config.rate_limits import enforce_rate_limit, get_client_address


def handle_admin_login(request: HttpRequest) -> HttpResponse:
    """The admin's login view, with a rate limit on password attempts."""
    if request.method == "POST":
        email = User.objects.normalize_email(
            User.normalize_username(request.POST.get("username", ""))
        )
        try:
            enforce_rate_limit("admin_login_per_address", get_client_address(request))
            enforce_rate_limit("admin_login_per_email", email)
        except ApiError as error:
            return HttpResponse(
                f"Too many login attempts. Try again in {error.retry_after_seconds} seconds.",
                content_type="text/plain",
                status=error.status_code,
            )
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
            "Permissions",
            {"fields": ("is_active", "is_staff", "is_superuser", "groups", "user_permissions")},
        ),
    )
    add_fieldsets = ((None, {"fields": ("email", "password1", "password2")}),)

    def delete_model(self, request: HttpRequest, obj: User) -> None:
        delete_account(obj)

    def delete_queryset(self, request: HttpRequest, queryset: QuerySet[User]) -> None:
        for user in queryset:
            delete_account(user)
