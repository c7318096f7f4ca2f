from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from billing.services import has_premium
from config.errors import ApiError


def require_premium(request: Request) -> None:
    if not has_premium(request.user):
        raise ApiError("premium_required", "An active premium entitlement is required.")


class HasPremium(BasePermission):
    """Raises instead of returning False, which DRF would turn into 401 for an anonymous user."""

    def has_permission(self, request: Request, view: APIView) -> bool:
        require_premium(request)
        return True
