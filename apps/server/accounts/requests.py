from rest_framework.request import Request

from accounts.models import User


class AuthenticatedRequest(Request):
    """The type of `request` in a view whose permissions refuse anonymous clients."""

    user: User
