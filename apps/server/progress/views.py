from django.utils import timezone
from django.utils.decorators import method_decorator
from django.views.decorators.cache import never_cache
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.requests import AuthenticatedRequest
from billing.permissions import HasPremium
from config.errors import PREMIUM_ERRORS, SIGNED_IN_ERRORS, describe_errors
from progress.leaderboard import ALL_TIME_PERIOD, build_leaderboard, get_week_period
from progress.pull import read_changes
from progress.push import apply_changes
from progress.push_validation import validate_push
from progress.rejected_records import reject_record_over_quota
from progress.serializers import (
    LeaderboardQuerySerializer,
    LeaderboardSerializer,
    SyncPullQuerySerializer,
    SyncPullSerializer,
    SyncPushResultSerializer,
    SyncPushSerializer,
)


class SyncPushView(APIView):
    @extend_schema(
        operation_id="pushChanges",
        request=SyncPushSerializer,
        responses={
            200: SyncPushResultSerializer,
            **describe_errors(
                "invalid_request", "clock_skew", "payload_too_large", *SIGNED_IN_ERRORS
            ),
        },
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Store up to 1,000 records in one transaction. An invalid record blocks no other."""
        now = timezone.now()
        push = validate_push(request.data, request.user, now)
        records_over_quota = apply_changes(request.user, push.records, push.client_id)
        quota_rejections = [reject_record_over_quota(record) for record in records_over_quota]
        result = {"rejected_records": push.rejected_records + quota_rejections, "server_time": now}
        return Response(SyncPushResultSerializer(result).data)


class SyncPullView(APIView):
    @extend_schema(
        operation_id="pullChanges",
        parameters=[SyncPullQuerySerializer],
        responses={
            200: SyncPullSerializer,
            **describe_errors("invalid_request", *SIGNED_IN_ERRORS),
        },
    )
    @method_decorator(never_cache)
    def get(self, request: AuthenticatedRequest) -> Response:
        """Return up to 20,000 records that changed after the cursor `since`."""
        query = SyncPullQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        return Response(read_changes(request.user, query.validated_data["since"], timezone.now()))


class LeaderboardView(APIView):
    permission_classes = (HasPremium,)

    @extend_schema(
        operation_id="getLeaderboard",
        parameters=[LeaderboardQuerySerializer],
        responses={
            200: LeaderboardSerializer,
            **describe_errors("invalid_request", *PREMIUM_ERRORS),
        },
    )
    @method_decorator(never_cache)
    def get(self, request: AuthenticatedRequest) -> Response:
        """Return the 50 best scores and the user's rank. Weeks start on Monday in Asia/Shanghai."""
        query = LeaderboardQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        is_weekly = query.validated_data["period"] == "week"
        period = get_week_period(timezone.now()) if is_weekly else ALL_TIME_PERIOD
        return Response(LeaderboardSerializer(build_leaderboard(request.user, period)).data)
