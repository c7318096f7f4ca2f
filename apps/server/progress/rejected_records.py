"""The entries of `rejectedRecords` in the response to a push."""

from dataclasses import dataclass
from typing import Literal

from rest_framework.serializers import ValidationError

from config.validation_errors import format_validation_errors
from progress.models import MAX_ID_LENGTH, SyncedRecord
from progress.record_types import RECORD_TYPES_BY_MODEL, RecordType


@dataclass(frozen=True)
class RejectedRecord:
    record_type: str
    id: str | None
    code: Literal["invalid_request", "quota_exceeded"]
    detail: str


def reject_invalid_item(
    record_type: RecordType, item: object, error: ValidationError
) -> RejectedRecord:
    item_id, detail = _get_item_id(record_type, item), format_validation_errors(error.detail)
    return RejectedRecord(record_type.name, item_id, "invalid_request", detail)


def reject_record_over_quota(record: SyncedRecord) -> RejectedRecord:
    type_name = RECORD_TYPES_BY_MODEL[type(record)].name
    detail = f"An account stores at most {record.quota} {type_name}."
    return RejectedRecord(type_name, record.key, "quota_exceeded", detail)


def _get_item_id(record_type: RecordType, item: object) -> str | None:
    """Return the id of an invalid `item`, or None if it has none that a response can carry."""
    item_id = item.get(record_type.id_name) if isinstance(item, dict) else None
    if isinstance(item_id, str) and len(item_id) <= MAX_ID_LENGTH and item_id.isprintable():
        return item_id
    return None
