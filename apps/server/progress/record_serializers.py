"""The seven synced records. Each serializer validates a push and declares the schema."""

from datetime import UTC, timedelta
from functools import partial
from typing import Any
from uuid import UUID

from django.utils import timezone
from rest_framework import serializers

from content.models import MAX_QUESTION_COUNT, MAX_QUESTION_ID_LENGTH
from progress import models

MAX_CLOCK_SKEW = timedelta(minutes=5)


def validate_record_id(record_id: UUID) -> None:
    if record_id.version != 4:
        raise serializers.ValidationError(f"Must be a version 4 UUID, got {record_id}.")


def validate_attempt_keys(mapping: dict[str, object]) -> None:
    if len(mapping) > MAX_QUESTION_COUNT:
        raise serializers.ValidationError(
            f"Must have at most {MAX_QUESTION_COUNT} keys, got {len(mapping)}."
        )
    key_field = TextField(max_length=MAX_QUESTION_ID_LENGTH)
    for key in mapping:
        key_field.run_validation(key)


RecordIdField = partial(serializers.UUIDField, source="record_id", validators=[validate_record_id])
ContentIdField = partial(serializers.CharField, max_length=models.MAX_ID_LENGTH)
TextField = partial(serializers.CharField, allow_blank=True, trim_whitespace=False)
CountField = partial(serializers.IntegerField, min_value=0, max_value=2**31 - 1)
MinutesField = partial(serializers.IntegerField, min_value=1, max_value=120)
TimestampField = partial(serializers.DateTimeField, default_timezone=UTC)


class CardSerializer(serializers.Serializer[models.Card]):
    wordId = ContentIdField(source="word_id")
    bookId = ContentIdField(source="book_id", allow_null=True)
    isCustom = serializers.BooleanField(source="is_custom")
    stage = serializers.IntegerField(min_value=0, max_value=models.MAX_CARD_STAGE)
    dueAt = TimestampField(source="due_at")
    correctCount = CountField(source="correct_count")
    wrongCount = CountField(source="wrong_count")
    state = serializers.ChoiceField(models.CardState.choices)
    lastAnsweredAt = TimestampField(source="last_answered_at", allow_null=True)
    introducedOn = serializers.DateField(source="introduced_on", allow_null=True)
    inWrongList = serializers.BooleanField(source="in_wrong_list")
    updatedAt = TimestampField(source="updated_at")


class CustomWordSerializer(serializers.Serializer[models.CustomWord]):
    id = RecordIdField()
    userId = ContentIdField(source="user_id", allow_null=True, help_text="Ignored in a push.")
    kanji = TextField(max_length=40, allow_null=True)
    kana = serializers.RegexField(r"^[ぁ-ゖゝゞァ-ヺーヽヾ・]+$", max_length=40, allow_blank=True)
    meaningZh = TextField(source="meaning_zh", max_length=200)
    note = TextField(max_length=500, allow_null=True)
    createdAt = TimestampField(source="created_at")
    updatedAt = TimestampField(source="updated_at")
    deleted = serializers.BooleanField(help_text="A deleted word is stored without its text.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["deleted"]:
            return {**attrs, "kanji": None, "kana": "", "meaning_zh": "", "note": None}
        for name, value in (("kana", attrs["kana"]), ("meaningZh", attrs["meaning_zh"])):
            if not value.strip():
                raise serializers.ValidationError({name: "Must not be blank unless deleted."})
        return attrs


class StudyLogSerializer(serializers.Serializer[models.StudyLog]):
    id = RecordIdField()
    date = serializers.DateField()
    kind = serializers.ChoiceField(models.StudyKind.choices)
    newCount = CountField(source="new_count")
    reviewCount = CountField(source="review_count")
    correct = CountField()
    total = CountField()
    minutes = CountField()
    durationSeconds = CountField(source="duration_seconds")
    updatedAt = TimestampField(source="updated_at")


class FocusSessionSerializer(serializers.Serializer[models.FocusSession]):
    id = RecordIdField()
    startedAt = TimestampField(source="started_at")
    plannedMin = MinutesField(source="planned_min")
    actualMin = CountField(source="actual_min")
    completed = serializers.BooleanField()
    noise = serializers.ChoiceField(models.Noise.choices)
    updatedAt = TimestampField(source="updated_at")


class ChallengeScoreSerializer(serializers.Serializer[models.ChallengeScore]):
    id = RecordIdField()
    score = serializers.IntegerField(min_value=0, max_value=models.MAX_CHALLENGE_SCORE)
    at = TimestampField()
    updatedAt = TimestampField(source="updated_at")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        # If updatedAt is ahead too, the push fails with clock_skew, which the client can correct.
        if attrs["updated_at"] <= timezone.now() + MAX_CLOCK_SKEW < attrs["at"]:
            message = f"Must not be in the future, got {attrs['at'].isoformat()}."
            raise serializers.ValidationError({"at": message})
        return attrs


class PaperAttemptSerializer(serializers.Serializer[models.PaperAttempt]):
    id = RecordIdField()
    paperId = ContentIdField(source="paper_id")
    answers = serializers.DictField(
        child=serializers.IntegerField(min_value=0, max_value=3, allow_null=True),
        validators=[validate_attempt_keys],
        help_text="The index of the chosen option, by question id.",
    )
    sectionScores = serializers.DictField(
        source="section_scores",
        child=CountField(),
        validators=[validate_attempt_keys],
        help_text="The score, by section name.",
    )
    sectionIndex = CountField(source="section_index")
    sectionStartedAt = TimestampField(source="section_started_at", allow_null=True)
    startedAt = TimestampField(source="started_at")
    submittedAt = TimestampField(source="submitted_at", allow_null=True)
    updatedAt = TimestampField(source="updated_at")


class PomodoroSettingsSerializer(serializers.Serializer[models.UserSettings]):
    focusMin = MinutesField(source="focus_min")
    shortBreakMin = MinutesField(source="short_break_min")
    longBreakMin = MinutesField(source="long_break_min")
    roundsToLong = serializers.IntegerField(source="rounds_to_long", min_value=1, max_value=12)


class BookPlanSerializer(serializers.Serializer[Any]):
    bookId = ContentIdField(source="book_id")
    targetDate = serializers.DateField(source="target_date", allow_null=True)
    startLesson = CountField(source="start_lesson", allow_null=True)
    skipsKnownWords = serializers.BooleanField(source="skips_known_words")


class UserSettingsSerializer(serializers.Serializer[models.UserSettings]):
    activeBookId = ContentIdField(source="active_book_id", allow_null=True)
    dailyNewGoal = serializers.IntegerField(source="daily_new_goal", min_value=5, max_value=200)
    speechRate = serializers.FloatField(source="speech_rate", min_value=0.5, max_value=1.5)
    reminderTime = serializers.RegexField(
        r"^([01][0-9]|2[0-3]):[0-5][0-9]$", source="reminder_time", allow_null=True
    )
    pomodoro = PomodoroSettingsSerializer(source="*")
    nickname = TextField(max_length=20, help_text="An empty string selects the default nickname.")
    bookPlans = serializers.ListField(
        source="book_plans", child=BookPlanSerializer(), max_length=200, required=False
    )
    updatedAt = TimestampField(source="updated_at")
