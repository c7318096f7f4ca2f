from functools import partial

import pytest

from config.tests.helpers import get_error, run_concurrently
from dev.sample_records import build_card, build_cards, build_push, build_study_log
from progress.models import Card
from progress.tests.helpers import list_word_ids, pull_records, push_records

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def three_record_pages(monkeypatch):
    monkeypatch.setattr("progress.pull.PAGE_RECORD_COUNT", 3)


def test_pull_from_the_latest_cursor_is_empty(user_client):
    push_records(user_client, **build_push())

    assert pull_records(user_client, since=7) == {
        "cards": [],
        "customWords": [],
        "studyLogs": [],
        "focusSessions": [],
        "challengeScores": [],
        "paperAttempts": [],
        "settings": None,
        "cursor": 7,
        "hasMore": False,
        "serverTime": "2027-01-08T12:00:00.000Z",
    }


def test_cursor_counts_only_the_records_of_its_user(user_client, other_client):
    push_records(other_client, cards=build_cards(5))

    assert pull_records(user_client)["cursor"] == 0


def test_pull_returns_an_older_record_that_was_pushed_after_the_cursor(user_client):
    push_records(user_client, cards=[build_card(wordId="b", updatedAt="2027-01-08T11:00:00Z")])
    cursor = pull_records(user_client)["cursor"]

    push_records(user_client, cards=[build_card(wordId="a", updatedAt="2027-01-08T08:00:00Z")])

    assert list_word_ids(pull_records(user_client, since=cursor)) == ["a"]


def test_pages_span_record_types(user_client, three_record_pages):
    push_records(user_client, cards=build_cards(2), studyLogs=[build_study_log() for _ in range(4)])

    first = pull_records(user_client)
    second = pull_records(user_client, since=first["cursor"])

    assert (len(first["cards"]), len(first["studyLogs"]), first["hasMore"]) == (2, 1, True)
    assert (len(second["cards"]), len(second["studyLogs"]), second["hasMore"]) == (0, 3, False)


def test_overwritten_versions_do_not_count_toward_the_page_size(user_client, three_record_pages):
    for hour in range(5):
        push_records(user_client, cards=build_cards(2, updatedAt=f"2027-01-08T0{hour}:00:00Z"))

    page = pull_records(user_client)

    assert (len(page["cards"]), page["cursor"], page["hasMore"]) == (2, 10, False)


def test_record_updated_between_pages_is_returned_again(user_client, three_record_pages):
    push_records(user_client, cards=build_cards(4))
    cursor = pull_records(user_client)["cursor"]

    push_records(user_client, cards=build_cards(1, updatedAt="2027-01-08T09:00:00Z"))

    assert list_word_ids(pull_records(user_client, since=cursor)) == ["jlpt-n5:3", "jlpt-n5:0"]


def test_cursor_that_was_never_issued_returns_all_records(user_client):
    push_records(user_client, cards=[build_card()])

    page = pull_records(user_client, since=500)

    assert (list_word_ids(page), page["cursor"]) == (["jlpt-n5:1"], 1)


@pytest.mark.parametrize("since", ["-1", "abc", "2027-01-08T00:00:00Z"])
def test_pull_returns_400_for_invalid_cursor(user_client, since):
    assert get_error(user_client.get("/sync/pull", {"since": since})) == (400, "invalid_request")


@pytest.mark.parametrize("array_length", [1, 100])
def test_pull_uses_nine_queries(user_client, django_assert_num_queries, array_length):
    push_records(user_client, **build_push(array_length))

    with django_assert_num_queries(9):
        pull_records(user_client)


def test_pull_queries_only_the_changed_tables(user_client, django_assert_num_queries):
    push_records(user_client, **build_push())
    push_records(user_client, studyLogs=[build_study_log()])

    with django_assert_num_queries(3):
        pull_records(user_client, since=7)


def test_pull_is_compressed(user_client):
    push_records(user_client, cards=build_cards(20))

    response = user_client.get("/sync/pull", headers={"Accept-Encoding": "gzip"})

    assert response["Content-Encoding"] == "gzip"


def test_pull_forbids_caching(user_client):
    assert "no-store" in user_client.get("/sync/pull")["Cache-Control"]


def test_pulls_during_concurrent_pushes_skip_no_record(transactional_db, client_factory, user):
    finished_devices = []

    def push_cards(device):
        try:
            for index in range(10):
                push_records(client_factory(user), cards=[build_card(wordId=f"{device}:{index}")])
        finally:
            finished_devices.append(device)

    def pull_word_ids():
        word_ids, cursor, is_last_pull = [], 0, False
        while not is_last_pull:
            is_last_pull = len(finished_devices) == 4
            page = pull_records(client_factory(user), since=cursor)
            word_ids += list_word_ids(page)
            cursor = page["cursor"]
        return word_ids

    word_ids, *_ = run_concurrently(
        [pull_word_ids, *(partial(push_cards, name) for name in "abcd")]
    )

    assert sorted(word_ids) == [f"{device}:{index}" for device in "abcd" for index in range(10)]


def test_latest_of_concurrent_updates_wins(transactional_db, client_factory, user):
    cards = [build_card(stage=hour, updatedAt=f"2027-01-08T0{hour}:00:00Z") for hour in range(6)]

    run_concurrently([partial(push_records, client_factory(user), cards=[card]) for card in cards])

    assert Card.objects.get().stage == 5
