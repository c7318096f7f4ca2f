from typing import Any

from rest_framework import serializers

from progress.leaderboard import Leaderboard, LeaderboardEntry
from progress.record_serializers import (
    CardSerializer,
    ChallengeScoreSerializer,
    CustomWordSerializer,
    FocusSessionSerializer,
    PaperAttemptSerializer,
    StudyLogSerializer,
    UserSettingsSerializer,
)
from progress.record_types import RECORD_TYPE_NAMES


class SyncClientSerializer(serializers.Serializer[Any]):
    clientId = serializers.CharField(
        source="client_id",
        max_length=100,
        required=False,
        help_text="The WebSocket that authenticated with this id is not notified of the push.",
    )


class SyncPushSerializer(SyncClientSerializer):
    cards = CardSerializer(many=True, required=False)
    customWords = CustomWordSerializer(many=True, required=False)
    studyLogs = StudyLogSerializer(many=True, required=False)
    focusSessions = FocusSessionSerializer(many=True, required=False)
    challengeScores = ChallengeScoreSerializer(many=True, required=False)
    paperAttempts = PaperAttemptSerializer(many=True, required=False)
    settings = UserSettingsSerializer(required=False)


class RejectedRecordSerializer(serializers.Serializer[Any]):
    recordType = serializers.ChoiceField(RECORD_TYPE_NAMES, source="record_type")
    id = serializers.CharField(allow_null=True)
    code = serializers.CharField()
    detail = serializers.CharField()


class SyncPushResultSerializer(serializers.Serializer[Any]):
    rejectedRecords = RejectedRecordSerializer(source="rejected_records", many=True)
    serverTime = serializers.DateTimeField(source="server_time")


class SyncPullQuerySerializer(serializers.Serializer[Any]):
    since = serializers.IntegerField(
        min_value=0, default=0, help_text="The cursor of the previous pull."
    )


class SyncPullSerializer(serializers.Serializer[Any]):
    cards = CardSerializer(many=True)
    customWords = CustomWordSerializer(many=True)
    studyLogs = StudyLogSerializer(many=True)
    focusSessions = FocusSessionSerializer(many=True)
    challengeScores = ChallengeScoreSerializer(many=True)
    paperAttempts = PaperAttemptSerializer(many=True)
    settings = UserSettingsSerializer(allow_null=True)
    cursor = serializers.IntegerField()
    hasMore = serializers.BooleanField()
    serverTime = serializers.DateTimeField()


class LeaderboardQuerySerializer(serializers.Serializer[Any]):
    period = serializers.ChoiceField(["week", "all"], default="week")


class LeaderboardEntrySerializer(serializers.Serializer[LeaderboardEntry]):
    rank = serializers.IntegerField()
    nickname = serializers.CharField()
    score = serializers.IntegerField()
    isCurrentUser = serializers.BooleanField(source="is_current_user")


class LeaderboardSerializer(serializers.Serializer[Leaderboard]):
    entries = LeaderboardEntrySerializer(many=True)
    currentUserEntry = LeaderboardEntrySerializer(source="current_user_entry", allow_null=True)
