"""Stores pushed records. The later `updated_at` wins, and the stored record wins a tie."""

from collections.abc import Sequence
from typing import TypeVar

from django.db import transaction
from django.db.models import CharField
from django.db.models.functions import Cast

from accounts.live_updates import notify_user
from accounts.models import User
from accounts.services import lock_user
from progress.leaderboard import notify_nickname_change, update_best_scores
from progress.models import (
    Card,
    ChallengeScore,
    CustomWord,
    FocusSession,
    PaperAttempt,
    StudyLog,
    SyncedRecord,
    SyncState,
    UserSettings,
)

Record = TypeVar("Record", bound=SyncedRecord)


@transaction.atomic
def apply_changes(user: User, records: Sequence[SyncedRecord], client_id: str | None) -> None:
    # The lock makes sequence numbers commit in order, so a cursor never skips a record.
    lock_user(user)
    state, _ = SyncState.objects.get_or_create(user=user)
    initial_sequence = state.last_sequence

    words = _select_newer_records(user, CustomWord, records)
    _store_records(state, words)
    deleted_word_ids = [word.key for word in words if word.deleted]
    if deleted_word_ids:
        Card.objects.filter(user=user, word_id__in=deleted_word_ids).delete()
    cards = _select_newer_records(user, Card, records)
    _store_records(state, _exclude_cards_of_deleted_words(user, cards))

    _store_records(state, _select_newer_records(user, StudyLog, records))
    _store_records(state, _select_newer_records(user, FocusSession, records))
    _store_records(state, _select_newer_records(user, PaperAttempt, records))

    scores = _select_newer_records(user, ChallengeScore, records)
    _store_records(state, scores)
    update_best_scores(user, scores)

    for user_settings in _select_newer_records(user, UserSettings, records):
        notify_nickname_change(user, user_settings.nickname)
        _store_records(state, [user_settings])

    if state.last_sequence > initial_sequence:
        state.save()
        notify_user(user.id, "recordsChanged", excluded_client_id=client_id)


def _select_newer_records(
    user: User, model: type[Record], records: Sequence[SyncedRecord]
) -> list[Record]:
    """Return the `model` instances in `records` that replace or add a row, one per key."""
    candidates = [record for record in records if isinstance(record, model)]
    if not candidates:
        return []
    stored_rows = model.objects.filter(
        user=user, **{f"{model.key_field}__in": [record.key for record in candidates]}
    ).values_list(model.key_field, "updated_at")
    updated_at_by_key = {str(key): updated_at for key, updated_at in stored_rows}

    newer_records = {}
    for record in candidates:
        key = record.key
        if key not in updated_at_by_key or record.updated_at > updated_at_by_key[key]:
            updated_at_by_key[key] = record.updated_at
            newer_records[key] = record
    return list(newer_records.values())


def _exclude_cards_of_deleted_words(user: User, cards: list[Card]) -> list[Card]:
    custom_word_ids = [card.word_id for card in cards if card.is_custom]
    if not custom_word_ids:
        return cards
    # Compared as text, because a card's word_id need not be a UUID.
    deleted_word_ids = set(
        CustomWord.objects.annotate(word_id=Cast("record_id", CharField()))
        .filter(user=user, deleted=True, word_id__in=custom_word_ids)
        .values_list("word_id", flat=True)
    )
    return [card for card in cards if card.word_id not in deleted_word_ids]


def _store_records(state: SyncState, records: list[Record]) -> None:
    """Upsert `records` of one model in one query."""
    if not records:
        return
    for record in records:
        state.assign_sequence(record)
    model = type(records[0])
    unique_fields = {"user_id", model.key_field}
    model.objects.bulk_create(
        records,
        update_conflicts=True,
        unique_fields=unique_fields,
        update_fields={field.attname for field in model._meta.fields} - {"id", *unique_fields},
    )
