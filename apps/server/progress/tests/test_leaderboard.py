from datetime import UTC, datetime
from functools import partial

import pytest

from accounts.models import User
from billing.services import grant_entitlement
from config.tests.helpers import get_error, run_concurrently
from dev.sample_records import build_challenge_score, build_settings
from progress.best_scores import update_best_scores
from progress.leaderboard import get_week_period
from progress.models import ChallengeScore, ScoreCount
from progress.tests.helpers import push_records

pytestmark = pytest.mark.usefixtures("clock")

PRODUCT_ID = "com.kotoha.app.premium.yearly"


@pytest.fixture
def premium_client(user_client, user):
    grant_entitlement(user, PRODUCT_ID, datetime(2028, 1, 1, tzinfo=UTC))
    push_records(user_client, settings=build_settings(nickname="小林"))
    return user_client


@pytest.fixture
def sixty_best_scores(db):
    """Scores 1 to 60 in the current week, each achieved on 2027-01-06."""
    users = User.objects.bulk_create(User(email=f"{index}@example.com") for index in range(60))
    achieved_at = datetime(2027, 1, 6, tzinfo=UTC)
    for score, user in enumerate(users, start=1):
        update_best_scores(user, [ChallengeScore(score=score, at=achieved_at)])


def push_score(client, score, at="2027-01-07T00:00:00.000Z"):
    push_records(client, challengeScores=[build_challenge_score(score=score, at=at)])


def list_scores(client, period):
    entries = client.get("/leaderboard", {"period": period}).json()["entries"]
    return [entry["score"] for entry in entries]


def get_own_rank(client):
    return client.get("/leaderboard").json()["currentUserEntry"]["rank"]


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
    ("at", "expected_rank"), [("2027-01-05T00:00:00Z", 1), ("2027-01-07T00:00:00Z", 2)]
)
def test_earlier_of_equal_scores_is_listed_first(
    premium_client, sixty_best_scores, at, expected_rank
):
    push_score(premium_client, 60, at)

    assert get_own_rank(premium_client) == expected_rank


@pytest.mark.parametrize("at", ["2027-01-05T00:00:00Z", "2027-01-07T00:00:00Z"])
def test_equal_scores_below_the_list_share_a_rank(premium_client, sixty_best_scores, at):
    push_score(premium_client, 5, at)

    assert get_own_rank(premium_client) == 56


def test_unlisted_score_equal_to_the_last_listed_has_rank_51(premium_client, sixty_best_scores):
    push_score(premium_client, 11)

    assert get_own_rank(premium_client) == 51


def test_rank_counts_a_user_with_an_improved_score_once(
    premium_client, other_client, sixty_best_scores
):
    push_score(premium_client, 0)

    push_score(other_client, 10)
    push_score(other_client, 20)

    assert get_own_rank(premium_client) == 62


def test_rank_does_not_count_a_deleted_account(premium_client, other_client, sixty_best_scores):
    push_score(premium_client, 0)
    push_score(other_client, 10)

    other_client.delete("/account")

    assert get_own_rank(premium_client) == 61


def test_concurrent_pushes_are_all_counted(transactional_db, client_factory):
    clients = [client_factory(User.objects.create_user(f"{name}@example.com")) for name in "abcdef"]

    run_concurrently([partial(push_score, client, 10) for client in clients])

    assert ScoreCount.objects.get(period="all", score=10).user_count == 6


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
