import json

import pytest

from config.tests.helpers import get_error
from dev.sample_records import build_card, build_push, build_settings
from progress.record_types import RECORD_TYPE_NAMES
from progress.tests.helpers import list_word_ids, pull_records, push_records

pytestmark = pytest.mark.usefixtures("clock")

EXTREME_VALUES = [
    *(None, True, -1, 2**63, 1e308, [], [[]], [None], {}, {"\x00": 1}, {"\ud800": 1}),
    *("", "\x00", "\ud800", "字" * 501, "0001-01-01T00:00:00+08:00", "0001-01-01T00:00:00Z"),
]


def push_changed_record(client, record_type, changes):
    """Push one record with `changes` applied, and return the rejected records."""
    records = build_push()[record_type]
    (records if record_type == "settings" else records[0]).update(changes)
    # Unlike the test client, json.dumps can encode a lone surrogate.
    body = json.dumps({record_type: records})
    response = client.post("/sync/push", body, content_type="application/json")
    assert response.status_code == 200, changes
    return response.json()["rejectedRecords"]


def test_invalid_record_is_listed_with_its_reason(user_client):
    assert push_changed_record(user_client, "cards", {"stage": 9}) == [
        {
            "recordType": "cards",
            "id": "jlpt-n5:0",
            "code": "invalid_request",
            "detail": "stage: Ensure this value is less than or equal to 8.",
        }
    ]


def test_invalid_records_do_not_block_valid_records(user_client):
    cards = [build_card(wordId="a"), build_card(stage=9), None, "text", build_card(wordId="b")]

    push_records(user_client, cards=cards, settings=build_settings(dailyNewGoal=0))

    assert list_word_ids(pull_records(user_client)) == ["a", "b"]


def test_rejected_settings_have_a_null_id(user_client):
    [rejected] = push_changed_record(user_client, "settings", {"speechRate": 2})

    assert (rejected["recordType"], rejected["id"]) == ("settings", None)


@pytest.mark.parametrize(
    ("record_type", "field", "value"),
    [
        ("cards", "state", "forgotten"),
        ("cards", "dueAt", "tomorrow"),
        ("cards", "wrongCount", -1),
        ("customWords", "id", "00000000-0000-0000-0000-000000000001"),
        ("customWords", "kana", ""),
        ("customWords", "kana", "sakura"),
        ("customWords", "kana", "あ" * 41),
        ("customWords", "kanji", "桜" * 41),
        ("customWords", "meaningZh", " "),
        ("customWords", "meaningZh", "a" * 201),
        ("customWords", "note", "a" * 501),
        ("customWords", "note", "a\x00"),
        ("studyLogs", "date", "2027-02-30"),
        ("focusSessions", "plannedMin", 121),
        ("challengeScores", "score", 151),
        ("challengeScores", "at", "2027-01-08T12:05:00.001Z"),
        ("paperAttempts", "answers", {"q1": 4}),
        ("paperAttempts", "answers", dict.fromkeys(range(301), 0)),
        ("settings", "dailyNewGoal", 4),
        ("settings", "reminderTime", "24:00"),
        ("settings", "nickname", "a" * 21),
        ("settings", "bookPlans", build_settings()["bookPlans"] * 201),
    ],
    ids=lambda value: ascii(value)[:24],
)
def test_invalid_value_is_rejected_with_the_field_name(user_client, record_type, field, value):
    [rejected] = push_changed_record(user_client, record_type, {field: value})

    assert rejected["detail"].startswith(field)


@pytest.mark.parametrize(
    ("record_type", "field", "value"),
    [
        ("cards", "stage", 8),
        ("cards", "lastAnsweredAt", None),
        ("customWords", "kana", "コーヒー"),
        ("customWords", "meaningZh", "🌸" * 200),
        ("customWords", "note", " <b>'; DROP TABLE--\n"),
        ("studyLogs", "total", 0),
        ("challengeScores", "score", 150),
    ],
    ids=lambda value: ascii(value)[:24],
)
def test_boundary_value_is_stored_verbatim(user_client, record_type, field, value):
    push_changed_record(user_client, record_type, {field: value})

    assert pull_records(user_client)[record_type][0][field] == value


@pytest.mark.parametrize("record_type", RECORD_TYPE_NAMES)
def test_extreme_value_in_any_field_breaks_neither_push_nor_pull(user_client, record_type):
    records = build_push()[record_type]
    for field in records if record_type == "settings" else records[0]:
        for value in EXTREME_VALUES:
            push_changed_record(user_client, record_type, {field: value})

    assert user_client.get("/sync/pull").status_code == 200


@pytest.mark.parametrize(
    "body", ["[]", "null", '{"cards": {}}', '{"cards": null}', '{"card": []}', '{"clientId": []}']
)
def test_malformed_body_returns_400(user_client, body):
    response = user_client.post("/sync/push", body, content_type="application/json")

    assert get_error(response) == (400, "invalid_request")
