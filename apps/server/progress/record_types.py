from dataclasses import dataclass
from typing import Any

from rest_framework.serializers import Serializer

from progress import models
from progress import record_serializers as serializers


@dataclass(frozen=True)
class RecordType:
    # The key in the body of a push and of a pull.
    name: str
    model: type[models.SyncedRecord]
    serializer_class: type[Serializer[Any]]
    # The JSON field that identifies a record.
    id_name: str | None = "id"


ARRAY_TYPES = (
    RecordType("cards", models.Card, serializers.CardSerializer, id_name="wordId"),
    RecordType("customWords", models.CustomWord, serializers.CustomWordSerializer),
    RecordType("studyLogs", models.StudyLog, serializers.StudyLogSerializer),
    RecordType("focusSessions", models.FocusSession, serializers.FocusSessionSerializer),
    RecordType("challengeScores", models.ChallengeScore, serializers.ChallengeScoreSerializer),
    RecordType("paperAttempts", models.PaperAttempt, serializers.PaperAttemptSerializer),
)
SETTINGS_TYPE = RecordType(
    "settings", models.UserSettings, serializers.UserSettingsSerializer, id_name=None
)
RECORD_TYPES = (*ARRAY_TYPES, SETTINGS_TYPE)
RECORD_TYPE_NAMES = [record_type.name for record_type in RECORD_TYPES]
RECORD_TYPES_BY_MODEL = {record_type.model: record_type for record_type in RECORD_TYPES}
