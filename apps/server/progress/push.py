"""Stores pushed records. The later `updated_at` wins, and the stored record wins a tie."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import TypeVar

from django.db import transaction

from accounts.live_updates import notify_user
from accounts.models import User
from accounts.services import lock_user
from progress.best_scores import handle_nickname_change, update_best_scores
from progress.leaderboard import read_nicknames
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

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")

Record = TypeVar("Record", bound=SyncedRecord)


@transaction.atomic
def apply_changes(
    user: User, records: Sequence[SyncedRecord], client_id: str | None
) -> list[SyncedRecord]:
    """Store `records`, and return those that were refused because their quota is full."""
    # The lock makes sequence numbers commit in order, so a cursor never skips a record.
    lock_user(user)
    state, _ = SyncState.objects.get_or_create(user=user)
    initial_sequence = state.last_sequence
    writer = RecordWriter(state)

    words = writer.store_records(_select_records(CustomWord, records))
    if deleted_word_ids := [word.key for word in words if word.deleted]:
        deleted_count, _ = Card.objects.filter(user=user, word_id__in=deleted_word_ids).delete()
        state.add_to_record_count(Card, -deleted_count)
    writer.store_records(_exclude_cards_of_deleted_words(user, _select_records(Card, records)))

    writer.store_records(_select_records(StudyLog, records))
    writer.store_records(_select_records(FocusSession, records))
    writer.store_records(_select_records(PaperAttempt, records))
    update_best_scores(user, writer.store_records(_select_records(ChallengeScore, records)))

    for user_settings in _select_records(UserSettings, records):
        previous_nickname = read_nicknames([user.id]).get(user.id, "")
        if writer.store_records([user_settings]) and user_settings.nickname != previous_nickname:
            handle_nickname_change(user)

    if state.last_sequence > initial_sequence:
        state.save()
        notify_user(user.id, "recordsChanged", excluded_client_id=client_id)
    return writer.records_over_quota


@dataclass(frozen=True)
class RecordWriter:
    state: SyncState
    records_over_quota: list[SyncedRecord] = field(default_factory=list)

    def store_records(self, records: list[Record]) -> list[Record]:
        """Store `records` of one model, and return those that replaced or added a row."""
        if not records:
            return []
        model = type(records[0])
        updated_at_by_key = self._read_update_times(model, [record.key for record in records])
        accepted_records = {}
        for record in records:
            key = record.key
            if key not in updated_at_by_key:
                if self.state.get_record_count(model) >= model.quota:
                    self.records_over_quota.append(record)
                    continue
                self.state.add_to_record_count(model, 1)
            elif record.updated_at <= updated_at_by_key[key]:
                continue
            self.state.assign_sequence(record)
            updated_at_by_key[key] = record.updated_at
            accepted_records[key] = record
        return _upsert_records(model, list(accepted_records.values()))

    def _read_update_times(self, model: type[Record], keys: list[str]) -> dict[str, datetime]:
        rows = model.objects.filter(user=self.state.user_id, **{f"{model.key_field}__in": keys})
        return {str(key): time for key, time in rows.values_list(model.key_field, "updated_at")}


def _select_records(model: type[Record], records: Sequence[SyncedRecord]) -> list[Record]:
    return [record for record in records if isinstance(record, model)]


def _exclude_cards_of_deleted_words(user: User, cards: list[Card]) -> list[Card]:
    custom_word_ids = [card.word_id for card in cards if UUID_PATTERN.fullmatch(card.word_id)]
    if not custom_word_ids:
        return cards
    tombstones = CustomWord.objects.filter(user=user, record_id__in=custom_word_ids, deleted=True)
    deleted_word_ids = {word.key for word in tombstones}
    return [card for card in cards if card.word_id not in deleted_word_ids]


def _upsert_records(model: type[Record], records: list[Record]) -> list[Record]:
    unique_fields = {"user_id", model.key_field}
    return model.objects.bulk_create(
        records,
        update_conflicts=True,
        unique_fields=unique_fields,
        update_fields={field.attname for field in model._meta.fields} - {"id", *unique_fields},
    )
