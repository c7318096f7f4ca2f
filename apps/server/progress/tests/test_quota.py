import pytest

from dev.sample_records import build_card, build_cards, build_custom_word, build_study_log
from progress.models import Card, StudyLog, SyncedRecord
from progress.tests.helpers import list_word_ids, pull_records, push_records

LATER_TIME = "2026-01-05T09:00:00.000Z"


@pytest.fixture(autouse=True)
def two_record_quota(monkeypatch):
    monkeypatch.setattr(SyncedRecord, "quota", 2)


def test_record_over_the_quota_is_listed_as_rejected(user_client):
    assert push_records(user_client, cards=build_cards(3))["rejectedRecords"] == [
        {
            "recordType": "cards",
            "id": "jlpt-n5:2",
            "code": "quota_exceeded",
            "detail": "An account stores at most 2 cards.",
        }
    ]


def test_quota_counts_the_records_of_earlier_pushes(user_client):
    for word_id in "abc":
        push_records(user_client, cards=[build_card(wordId=word_id)])

    assert list_word_ids(pull_records(user_client)) == ["a", "b"]


def test_stored_record_is_updated_when_the_quota_is_full(user_client):
    push_records(user_client, cards=build_cards(2))

    push_records(user_client, cards=build_cards(1, stage=5, updatedAt=LATER_TIME))

    assert Card.objects.get(word_id="jlpt-n5:0").stage == 5


def test_update_does_not_count_toward_the_quota(user_client):
    push_records(user_client, cards=build_cards(1))

    push_records(user_client, cards=build_cards(2, updatedAt=LATER_TIME))

    assert Card.objects.count() == 2


def test_each_record_type_has_its_own_quota(user_client):
    push_records(user_client, cards=build_cards(2), studyLogs=[build_study_log()])

    assert StudyLog.objects.count() == 1


def test_card_of_a_deleted_word_no_longer_counts(user_client):
    word = build_custom_word()
    push_records(user_client, customWords=[word], cards=[build_card(wordId=word["id"])])
    push_records(user_client, customWords=[{**word, "deleted": True, "updatedAt": LATER_TIME}])

    assert push_records(user_client, cards=build_cards(2))["rejectedRecords"] == []
