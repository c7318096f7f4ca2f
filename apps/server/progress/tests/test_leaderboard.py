from datetime import UTC, datetime

import pytest

from accounts.models import User
from billing.services import grant_entitlement
from config.tests.helpers import get_error
from dev.sample_records import build_challenge_score, build_settings
from progress.leaderboard import get_week_period
from progress.models import BestScore
from progress.tests.helpers import push_records

pytestmark = pytest.mark.usefixtures("clock")

PRODUCT_ID = "com.kotoha.app.premium.yearly"


@pytest.fixture
def premium_client(user_client, user):
    grant_entitlement(user, PRODUCT_ID, datetime(2028, 1, 1, tzinfo=UTC))
    push_records(user_client, settings=build_settings(nickname="小林"))
    return user_client


@pytest.fixture
def other_client(client_factory):
    user_id = "ab12cd34-0000-4000-8000-000000000000"
    return client_factory(User.objects.create(id=user_id, email="other@example.com"))


@pytest.fixture
def sixty_best_scores(db):
    """Scores 1 to 60 in the current week, each achieved on 2027-01-06."""
    users = User.objects.bulk_create(User(email=f"{index}@example.com") for index in range(60))
    achieved_at = datetime(2027, 1, 6, tzinfo=UTC)
    BestScore.objects.bulk_create(
        BestScore(user=user, period="2027-W01", score=score, achieved_at=achieved_at)
        for score, user in enumerate(users, start=1)
    )


def push_score(client, score, at="2027-01-07T00:00:00.000Z"):
    push_records(client, challengeScores=[build_challenge_score(score=score, at=at)])


def list_scores(client, period):
    entries = client.get("/leaderboard", {"period": period}).json()["entries"]
    return [entry["score"] for entry in entries]


def test_leaderboard_ranks_nicknames_by_score(premium_client, other_client):
    push_score(premium_client, 12)
    push_score(other_client, 30)

    user_entry = {"rank": 2, "nickname": "小林", "score": 12, "isCurrentUser": True}
    assert premium_client.get("/leaderboard").json() == {
        "entries": [
            {"rank": 1, "nickname": "学员AB12", "score": 30, "isCurrentUser": False},
            user_entry,
        ],
        "currentUserEntry": user_entry,
    }


def test_leaderboard_without_scores_is_empty(premium_client):
    assert premium_client.get("/leaderboard").json() == {"entries": [], "currentUserEntry": None}


def test_user_is_listed_once_with_the_best_score(premium_client):
    for score in (12, 20, 15):
        push_score(premium_client, score)

    assert list_scores(premium_client, "week") == [20]


def test_one_push_updates_each_period(premium_client):
    scores = [
        build_challenge_score(score=10, at="2027-01-05T00:00:00Z"),
        build_challenge_score(score=40, at="2026-12-01T00:00:00Z"),
        build_challenge_score(score=20, at="2027-01-06T00:00:00Z"),
    ]

    push_records(premium_client, challengeScores=scores)

    assert (list_scores(premium_client, "week"), list_scores(premium_client, "all")) == ([20], [40])


def test_week_starts_on_monday_in_shanghai(premium_client, other_client):
    push_score(other_client, 30, at="2027-01-03T15:59:59.999Z")
    push_score(premium_client, 12, at="2027-01-03T16:00:00.000Z")

    assert list_scores(premium_client, "week") == [12]


def test_week_spans_the_new_year():
    monday, sunday = datetime(2026, 12, 28, tzinfo=UTC), datetime(2027, 1, 3, tzinfo=UTC)

    assert (get_week_period(monday), get_week_period(sunday)) == ("2026-W53", "2026-W53")


def test_leaderboard_lists_the_top_fifty(premium_client, sixty_best_scores):
    assert list_scores(premium_client, "week") == list(range(60, 10, -1))


@pytest.mark.parametrize(
    ("score", "at", "expected_rank"),
    [
        (60, "2027-01-05T00:00:00Z", 1),
        (60, "2027-01-07T00:00:00Z", 2),
        (5, "2027-01-05T00:00:00Z", 56),
        (5, "2027-01-06T00:00:00Z", 57),
        (5, "2027-01-07T00:00:00Z", 57),
    ],
)
def test_earlier_of_equal_scores_ranks_higher(
    premium_client, sixty_best_scores, score, at, expected_rank
):
    push_score(premium_client, score, at)

    assert premium_client.get("/leaderboard").json()["currentUserEntry"]["rank"] == expected_rank


def test_leaderboard_uses_six_queries(premium_client, sixty_best_scores, django_assert_num_queries):
    push_score(premium_client, 0)

    with django_assert_num_queries(6):
        premium_client.get("/leaderboard")


def test_deleted_account_is_not_listed(premium_client, other_client):
    push_score(other_client, 30)

    other_client.delete("/account")

    assert list_scores(premium_client, "all") == []


def test_leaderboard_returns_400_for_unknown_period(premium_client):
    assert get_error(premium_client.get("/leaderboard?period=day")) == (400, "invalid_request")


def test_leaderboard_returns_403_for_anonymous_user(api_client):
    assert get_error(api_client.get("/leaderboard")) == (403, "premium_required")


def test_leaderboard_returns_403_for_free_user(user_client):
    assert get_error(user_client.get("/leaderboard")) == (403, "premium_required")


def test_leaderboard_returns_403_for_expired_entitlement(user_client, user):
    grant_entitlement(user, PRODUCT_ID, datetime(2027, 1, 8, tzinfo=UTC))

    assert get_error(user_client.get("/leaderboard")) == (403, "premium_required")
