from typing import ClassVar, Self

from django.conf import settings
from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

MAX_CARD_STAGE = 8
MAX_CHALLENGE_SCORE = 150
MAX_ID_LENGTH = 200


class CardState(models.TextChoices):
    NEW = "new"
    LEARNING = "learning"
    REVIEW = "review"
    MASTERED = "mastered"


class StudyKind(models.TextChoices):
    STUDY = "study"
    LISTEN = "listen"
    MATCH = "match"
    SPELL = "spell"
    CHALLENGE = "challenge"
    PAPER = "paper"


class Noise(models.TextChoices):
    NONE = "none"
    RAIN = "rain"
    CAFE = "cafe"
    FOREST = "forest"
    WAVES = "waves"


class SyncState(models.Model):
    """The sequence numbers and record counts of a user. Written under the user's lock."""

    user = models.OneToOneField(settings.AUTH_USER_MODEL, models.CASCADE, primary_key=True)
    last_sequence = models.PositiveBigIntegerField(default=0)
    # By model name. A pull queries only the tables that changed after its cursor.
    last_sequence_by_model = models.JSONField(default=dict)
    # By model name. Kept here so that a push checks the quota without counting rows.
    record_count_by_model = models.JSONField(default=dict)

    def __str__(self) -> str:
        return f"{self.user_id}: {self.last_sequence}"

    def assign_sequence(self, record: "SyncedRecord") -> None:
        self.last_sequence += 1
        self.last_sequence_by_model[record._meta.model_name] = self.last_sequence
        record.sequence = self.last_sequence

    def has_changes(self, model: type["SyncedRecord"], since: int) -> bool:
        return bool(self.last_sequence_by_model.get(model._meta.model_name, 0) > since)

    def get_record_count(self, model: type["SyncedRecord"]) -> int:
        return int(self.record_count_by_model.get(model._meta.model_name, 0))

    def add_to_record_count(self, model: type["SyncedRecord"], difference: int) -> None:
        record_count = self.get_record_count(model) + difference
        self.record_count_by_model[model._meta.model_name] = record_count


class SyncedRecord(models.Model):
    """A record that devices push and pull.

    Book, word and paper ids are not foreign keys: a record outlives the content it refers to.
    """

    # The field that identifies a record among those of one user.
    key_field: ClassVar[str] = "record_id"
    # The most records of this model that one user can store: over 50 a day for ten years.
    quota: ClassVar[int] = 200_000

    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, db_index=False)
    # Reassigned on every write. A pull returns the records whose sequence exceeds its cursor.
    sequence = models.PositiveBigIntegerField()
    updated_at = models.DateTimeField()

    objects: ClassVar[models.Manager[Self]]

    class Meta:
        abstract = True
        indexes = (models.Index(fields=["user", "sequence"], name="%(class)s_user_sequence"),)

    def __str__(self) -> str:
        return self.key

    @property
    def key(self) -> str:
        return str(getattr(self, self.key_field))


class Card(SyncedRecord):
    key_field = "word_id"

    word_id = models.CharField(max_length=MAX_ID_LENGTH)
    book_id = models.CharField(max_length=MAX_ID_LENGTH, null=True)
    is_custom = models.BooleanField()
    stage = models.PositiveSmallIntegerField()
    due_at = models.DateTimeField()
    correct_count = models.PositiveIntegerField()
    wrong_count = models.PositiveIntegerField()
    state = models.CharField(max_length=16, choices=CardState)
    last_answered_at = models.DateTimeField(null=True)
    introduced_on = models.DateField(null=True)
    in_wrong_list = models.BooleanField()

    class Meta(SyncedRecord.Meta):
        constraints = (
            models.UniqueConstraint(fields=["user", "word_id"], name="card_unique_per_user"),
            models.CheckConstraint(
                condition=models.Q(stage__lte=MAX_CARD_STAGE), name="card_stage_in_range"
            ),
        )


class CustomWord(SyncedRecord):
    record_id = models.UUIDField()
    kanji = models.CharField(max_length=40, null=True)
    kana = models.CharField(max_length=40)
    meaning_zh = models.CharField(max_length=200)
    note = models.CharField(max_length=500, null=True)
    created_at = models.DateTimeField()
    deleted = models.BooleanField()

    class Meta(SyncedRecord.Meta):
        constraints = (
            models.UniqueConstraint(
                fields=["user", "record_id"], name="custom_word_unique_per_user"
            ),
            models.CheckConstraint(
                condition=models.Q(deleted=False)
                | models.Q(kanji=None, kana="", meaning_zh="", note=None),
                name="custom_word_tombstone_has_no_text",
            ),
        )


class StudyLog(SyncedRecord):
    record_id = models.UUIDField()
    date = models.DateField()
    kind = models.CharField(max_length=16, choices=StudyKind)
    new_count = models.PositiveIntegerField()
    review_count = models.PositiveIntegerField()
    correct = models.PositiveIntegerField()
    total = models.PositiveIntegerField()
    minutes = models.PositiveIntegerField()
    duration_seconds = models.PositiveIntegerField()

    class Meta(SyncedRecord.Meta):
        constraints = (
            models.UniqueConstraint(fields=["user", "record_id"], name="study_log_unique_per_user"),
        )


class FocusSession(SyncedRecord):
    record_id = models.UUIDField()
    started_at = models.DateTimeField()
    planned_min = models.PositiveSmallIntegerField()
    actual_min = models.PositiveIntegerField()
    completed = models.BooleanField()
    noise = models.CharField(max_length=16, choices=Noise)

    class Meta(SyncedRecord.Meta):
        constraints = (
            models.UniqueConstraint(
                fields=["user", "record_id"], name="focus_session_unique_per_user"
            ),
        )


class ChallengeScore(SyncedRecord):
    record_id = models.UUIDField()
    score = models.PositiveSmallIntegerField()
    at = models.DateTimeField()

    class Meta(SyncedRecord.Meta):
        constraints = (
            models.UniqueConstraint(
                fields=["user", "record_id"], name="challenge_score_unique_per_user"
            ),
            models.CheckConstraint(
                condition=models.Q(score__lte=MAX_CHALLENGE_SCORE), name="challenge_score_in_range"
            ),
        )


class PaperAttempt(SyncedRecord):
    # An attempt holds up to 300 answers, so it is far larger than any other record.
    quota = 20_000

    record_id = models.UUIDField()
    paper_id = models.CharField(max_length=MAX_ID_LENGTH)
    answers = models.JSONField()
    section_scores = models.JSONField()
    section_index = models.PositiveIntegerField()
    section_started_at = models.DateTimeField(null=True)
    started_at = models.DateTimeField()
    submitted_at = models.DateTimeField(null=True)

    class Meta(SyncedRecord.Meta):
        constraints = (
            models.UniqueConstraint(
                fields=["user", "record_id"], name="paper_attempt_unique_per_user"
            ),
        )


class UserSettings(SyncedRecord):
    key_field = "user_id"

    active_book_id = models.CharField(max_length=MAX_ID_LENGTH, null=True)
    daily_new_goal = models.PositiveSmallIntegerField()
    speech_rate = models.FloatField()
    reminder_time = models.CharField(max_length=5, null=True)
    focus_min = models.PositiveSmallIntegerField()
    short_break_min = models.PositiveSmallIntegerField()
    long_break_min = models.PositiveSmallIntegerField()
    rounds_to_long = models.PositiveSmallIntegerField()
    nickname = models.CharField(max_length=20, blank=True)
    book_plans = models.JSONField(default=list, encoder=DjangoJSONEncoder)

    class Meta(SyncedRecord.Meta):
        verbose_name_plural = "user settings"
        constraints = (
            models.UniqueConstraint(fields=["user"], name="user_settings_unique_per_user"),
        )


class BestScore(models.Model):
    """A user's highest ChallengeScore in one period. Each push keeps it current."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, db_index=False)
    # "all", or an ISO week such as "2027-W01".
    period = models.CharField(max_length=8)
    score = models.PositiveSmallIntegerField()
    achieved_at = models.DateTimeField()

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["user", "period"], name="best_score_unique_per_period"),
        )
        indexes = (
            models.Index(fields=["period", "-score", "achieved_at", "id"], name="best_score_rank"),
        )

    def __str__(self) -> str:
        return f"{self.period}: {self.score}"


class ScoreCount(models.Model):
    """The number of BestScore rows with one period and score. A rank is a sum of these."""

    period = models.CharField(max_length=8)
    score = models.PositiveSmallIntegerField()
    # Signed, because PostgreSQL checks the row that an upsert proposes, which holds a difference.
    user_count = models.IntegerField()

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["period", "score"], name="score_count_unique_per_period"
            ),
        )

    def __str__(self) -> str:
        return f"{self.period}, score {self.score}: {self.user_count}"
