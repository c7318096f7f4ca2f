import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from config.tests.helpers import get_error
from dev.sample_records import (
    build_card,
    build_cards,
    build_challenge_score,
    build_custom_word,
    build_push,
    build_settings,
    build_study_log,
)
from progress.models import Card
from progress.tests.helpers import pull_records, push_records

pytestmark = pytest.mark.usefixtures("clock")


@pytest.mark.parametrize(
    "record_type",
    ["cards", "studyLogs", "focusSessions", "challengeScores", "paperAttempts", "settings"],
)
def test_pull_returns_a_pushed_record_unchanged(user_client, record_type):
    records = build_push()[record_type]

    push_records(user_client, **{record_type: records})

    assert pull_records(user_client)[record_type] == records


def test_push_returns_the_server_time(user_client):
    assert push_records(user_client) == {
        "rejectedRecords": [],
        "serverTime": "2027-01-08T12:00:00.000Z",
    }


def test_datetime_with_an_offset_is_returned_in_utc(user_client):
    push_records(user_client, cards=[build_card(dueAt="2027-01-09T07:30:00+08:00")])

    assert pull_records(user_client)["cards"][0]["dueAt"] == "2027-01-08T23:30:00.000Z"


def test_book_plans_default_to_an_empty_array(user_client):
    settings = build_settings()
    del settings["bookPlans"]

    push_records(user_client, settings=settings)

    assert pull_records(user_client)["settings"]["bookPlans"] == []


def test_push_accepts_1000_records(user_client):
    push_records(user_client, cards=build_cards(1000))

    assert Card.objects.count() == 1000


def test_push_returns_413_for_1001_records(user_client):
    body = {"cards": build_cards(1000), "settings": build_settings()}

    assert get_error(user_client.post("/sync/push", body)) == (413, "payload_too_large")
    assert Card.objects.count() == 0


def test_failed_push_stores_nothing(user_client, monkeypatch):
    def raise_error(*arguments):
        raise RuntimeError

    monkeypatch.setattr("progress.push.update_best_scores", raise_error)
    user_client.raise_request_exception = False

    assert get_error(user_client.post("/sync/push", build_push())) == (500, "server_error")
    assert Card.objects.count() == 0


def test_push_query_count_is_independent_of_the_record_count(user_client, other_client):
    def count_queries(client, array_length):
        body = build_push(array_length)
        body["cards"] += [build_card(wordId=word["id"]) for word in body["customWords"]]
        with CaptureQueriesContext(connection) as queries:
            push_records(client, **body)
        return len(queries)

    assert count_queries(user_client, 1) == count_queries(other_client, 100)


def test_repeated_push_changes_nothing(user_client):
    body = build_push(3)
    push_records(user_client, **body)
    expected = pull_records(user_client)

    push_records(user_client, **body)

    assert pull_records(user_client) == expected


@pytest.mark.parametrize(
    ("updated_at", "expected_stage"),
    [
        ("2027-01-08T08:59:59.999Z", 1),
        ("2027-01-08T09:00:00.000Z", 1),
        ("2027-01-08T09:00:00.001Z", 2),
    ],
)
def test_only_a_later_update_replaces_a_card(user_client, updated_at, expected_stage):
    push_records(user_client, cards=[build_card(stage=1, updatedAt="2027-01-08T09:00:00.000Z")])

    push_records(user_client, cards=[build_card(stage=2, updatedAt=updated_at)])

    assert Card.objects.get().stage == expected_stage


def test_latest_settings_win(user_client):
    for goal, hour in [(10, "08"), (30, "10"), (20, "09")]:
        updated_at = f"2027-01-08T{hour}:00:00.000Z"
        push_records(user_client, settings=build_settings(dailyNewGoal=goal, updatedAt=updated_at))

    assert pull_records(user_client)["settings"]["dailyNewGoal"] == 30


def test_latest_duplicate_in_one_push_wins(user_client):
    cards = [build_card(stage=hour, updatedAt=f"2027-01-08T0{hour}:00:00Z") for hour in (1, 3, 2)]

    push_records(user_client, cards=cards)

    assert Card.objects.get().stage == 3


def test_offline_answer_pushed_twice_keeps_the_later_card_and_both_logs(user_client):
    card_a = build_card(stage=0, updatedAt="2027-01-08T08:00:00.000Z")
    card_b = build_card(stage=2, updatedAt="2027-01-08T09:00:00.000Z")
    log_a, log_b = build_study_log(), build_study_log()

    push_records(user_client, cards=[card_b], studyLogs=[log_b])
    push_records(user_client, cards=[card_a], studyLogs=[log_a])
    push_records(user_client, cards=[card_a], studyLogs=[log_a])

    page = pull_records(user_client)
    assert (page["cards"], page["studyLogs"]) == ([card_b], [log_b, log_a])


def test_update_exactly_five_minutes_ahead_is_stored(user_client):
    push_records(user_client, cards=[build_card(updatedAt="2027-01-08T12:05:00.000Z")])

    assert Card.objects.count() == 1


def test_update_over_five_minutes_ahead_refuses_the_whole_push(user_client):
    log = build_study_log(updatedAt="2027-01-08T12:05:00.001Z")

    response = user_client.post("/sync/push", {"cards": [build_card()], "studyLogs": [log]})

    assert get_error(response) == (400, "clock_skew")
    assert response.json()["serverTime"] == "2027-01-08T12:00:00.000Z"
    assert Card.objects.count() == 0


def test_score_from_a_fast_clock_returns_clock_skew_instead_of_a_rejection(user_client):
    score = build_challenge_score(at="2027-01-09T12:00:00Z", updatedAt="2027-01-09T12:00:00Z")

    response = user_client.post("/sync/push", {"challengeScores": [score]})

    assert get_error(response) == (400, "clock_skew")


def test_user_cannot_read_the_records_of_another_user(user_client, other_client):
    push_records(user_client, **build_push(2))
    expected = pull_records(user_client)

    push_records(other_client, **build_push())

    assert pull_records(user_client) == expected


def test_user_cannot_overwrite_the_records_of_another_user(user_client, other_client):
    body = build_push()
    push_records(user_client, **body)
    expected = pull_records(user_client)
    for records in body.values():
        record = records[0] if isinstance(records, list) else records
        record["updatedAt"] = "2027-01-08T11:00:00.000Z"

    push_records(other_client, **body)

    assert pull_records(user_client) == expected


def test_pushed_user_id_is_ignored(user_client, user, other_user):
    word = build_custom_word(userId=str(other_user.id))

    push_records(user_client, customWords=[word])

    assert pull_records(user_client)["customWords"] == [{**word, "userId": str(user.id)}]
