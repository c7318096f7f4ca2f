import uuid
from typing import ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.hashers import make_password
from django.contrib.auth.models import PermissionsMixin
from django.db import models
from django.db.models.functions import Lower
from django.utils.translation import gettext_lazy as _


class UserManager(BaseUserManager["User"]):
    @classmethod
    def normalize_email(cls, email: str | None) -> str:
        return (email or "").strip().lower()

    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=self.normalize_email(username))

    def create_user(self, email: str, password: str | None = None, **flags: bool) -> "User":
        """Create a user. Without `password`, the user can sign in only with a login code."""
        return self.create(
            email=self.normalize_email(email), password=make_password(password), **flags
        )

    def create_superuser(self, email: str, password: str | None = None) -> "User":
        return self.create_user(email, password, is_staff=True, is_superuser=True)


class User(AbstractBaseUser, PermissionsMixin):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField(_("email address"), unique=True)
    is_active = models.BooleanField(_("active"), default=True)
    is_staff = models.BooleanField(_("staff status"), default=False)
    created_at = models.DateTimeField(_("date joined"), auto_now_add=True)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"

    class Meta:
        verbose_name = _("user")
        verbose_name_plural = _("users")
        constraints = (
            models.CheckConstraint(
                condition=models.Q(email=Lower("email")), name="user_email_is_lowercase"
            ),
        )

    def clean(self) -> None:
        super().clean()
        self.email = User.objects.normalize_email(self.email)


class LoginCode(models.Model):
    """The current login code of an email address, which need not have an account yet."""

    email = models.EmailField(unique=True)
    # Changes with each request, so that a delayed task cannot replace a later request's code.
    request_id = models.UUIDField(unique=True)
    # Empty until the task that sends the code has generated it.
    code_hash = models.CharField(max_length=64, blank=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    requested_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return str(self.request_id)
