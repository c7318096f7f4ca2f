"""Reads the records that changed after a cursor."""

from datetime import datetime
from functools import cache
from typing import Any

from django.db.models import CharField, F, Func, Q, Value
from rest_framework.fields import DateField, DateTimeField

from accounts.models import User
from progress.models import SyncState, UserSettings
from progress.record_serializers import UserSettingsSerializer
from progress.record_types import ARRAY_TYPES, RECORD_TYPES, RecordType

PAGE_RECORD_COUNT = 20_000

# The formats of ApiRenderer, which PostgreSQL produces faster. Django's connections use UTC.
TO_CHAR_TEMPLATES: dict[type, str] = {
    DateField: "YYYY-MM-DD",
    DateTimeField: 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"',
}


def read_changes(user: User, since: int, now: datetime) -> dict[str, Any]:
    """Return one page in the shape of SyncPullSerializer.

    No lock is needed: a concurrent push moves a record past `cursor`, into the next pull.
    """
    state = SyncState.objects.filter(user=user).first() or SyncState(user=user)
    if since > state.last_sequence:
        # This database never issued the cursor, for example after a restore from a backup.
        since = 0
    cursor = _find_page_end(user, since, state.last_sequence)
    page_filter = Q(user=user, sequence__gt=since, sequence__lte=cursor)

    arrays = {
        record_type.name: (
            _read_rows(record_type, page_filter)
            if state.has_changes(record_type.model, since)
            else []
        )
        for record_type in ARRAY_TYPES
    }
    return {
        **arrays,
        "settings": _read_settings(page_filter) if state.has_changes(UserSettings, since) else None,
        "cursor": cursor,
        "hasMore": cursor < state.last_sequence,
        "serverTime": now,
    }


def _find_page_end(user: User, since: int, last_sequence: int) -> int:
    """Return the sequence of the page's last record. Overwritten records leave gaps."""
    if last_sequence - since <= PAGE_RECORD_COUNT:
        return last_sequence
    first_query, *other_queries = (
        record_type.model.objects.filter(user=user, sequence__range=(since + 1, last_sequence))
        .order_by("sequence")
        .values_list("sequence", flat=True)[:PAGE_RECORD_COUNT]
        for record_type in RECORD_TYPES
    )
    sequences = first_query.union(*other_queries, all=True).order_by("sequence")
    return next(iter(sequences[PAGE_RECORD_COUNT - 1 : PAGE_RECORD_COUNT]), last_sequence)


def _read_rows(record_type: RecordType, page_filter: Q) -> list[dict[str, object]]:
    """Read JSON-ready rows. Model instances and serializers are too slow for a full page."""
    columns = _build_columns(record_type)
    rows = record_type.model.objects.filter(page_filter).order_by("sequence")
    return [dict(zip(columns, row, strict=True)) for row in rows.values_list(*columns.values())]


def _read_settings(page_filter: Q) -> dict[str, object] | None:
    user_settings = UserSettings.objects.filter(page_filter).first()
    return UserSettingsSerializer(user_settings).data if user_settings else None


@cache
def _build_columns(record_type: RecordType) -> dict[str, str | Func]:
    """Map each JSON field of the record's serializer to the SQL expression of its value."""
    columns: dict[str, str | Func] = {}
    for name, field in record_type.serializer_class().fields.items():
        source, template = str(field.source), TO_CHAR_TEMPLATES.get(type(field))
        columns[name] = (
            Func(F(source), Value(template), function="to_char", output_field=CharField())
            if template
            else source
        )
    return columns
