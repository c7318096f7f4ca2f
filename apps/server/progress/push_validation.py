"""Splits the body of a push into valid and rejected records."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import Any

from rest_framework.serializers import ValidationError

from accounts.models import User
from config.errors import ApiError
from progress.models import SyncedRecord
from progress.record_serializers import MAX_CLOCK_SKEW
from progress.record_types import ARRAY_TYPES, RECORD_TYPE_NAMES, SETTINGS_TYPE, RecordType
from progress.rejected_records import RejectedRecord, reject_invalid_item
from progress.serializers import SyncClientSerializer

MAX_PUSH_RECORD_COUNT = 1000


@dataclass(frozen=True)
class ValidatedPush:
    client_id: str | None
    records: list[SyncedRecord] = field(default_factory=list)
    rejected_records: list[RejectedRecord] = field(default_factory=list)


def validate_push(body: object, user: User, now: datetime) -> ValidatedPush:
    """Return unsaved records of `user`. Raise if `body` as a whole is unacceptable."""
    if not isinstance(body, dict):
        raise ValidationError(f"The request body must be an object, got {type(body).__name__}.")
    client = SyncClientSerializer(data=body)
    client.is_valid(raise_exception=True)
    push = ValidatedPush(client.validated_data.get("client_id"))

    for record_type, items in _group_items(body).items():
        # Constructing a serializer costs more than validating a record, so one serves all items.
        serializer = record_type.serializer_class()
        for item in items:
            try:
                values = serializer.run_validation(item)
            except ValidationError as error:
                push.rejected_records.append(reject_invalid_item(record_type, item, error))
            else:
                push.records.append(record_type.model(**{**values, "user_id": user.id}))

    latest_update = max((record.updated_at for record in push.records), default=now)
    if latest_update > now + MAX_CLOCK_SKEW:
        raise ApiError(
            "clock_skew",
            f"updatedAt {latest_update.isoformat()} is more than {MAX_CLOCK_SKEW.seconds} seconds "
            "ahead of serverTime.",
            server_time=now,
        )
    return push


def _group_items(body: dict[str, Any]) -> dict[RecordType, list[object]]:
    # Acknowledging an unknown key would tell the client that its records are stored.
    unknown_keys = body.keys() - {*RECORD_TYPE_NAMES, "clientId"}
    if unknown_keys:
        raise ValidationError({min(unknown_keys): "Unknown record type."})

    items_by_type = {record_type: body.get(record_type.name, []) for record_type in ARRAY_TYPES}
    for record_type, items in items_by_type.items():
        if not isinstance(items, list):
            raise ValidationError({record_type.name: "Must be an array."})
    if body.get(SETTINGS_TYPE.name) is not None:
        items_by_type[SETTINGS_TYPE] = [body[SETTINGS_TYPE.name]]

    record_count = sum(len(items) for items in items_by_type.values())
    if record_count > MAX_PUSH_RECORD_COUNT:
        raise ApiError(
            "payload_too_large",
            f"A push holds at most {MAX_PUSH_RECORD_COUNT} records, got {record_count}.",
        )
    return items_by_type
