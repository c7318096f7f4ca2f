"""Every write to the tables of the leaderboard. The caller holds the user's lock."""

from collections import Counter
from collections.abc import Collection

from django.db import connection

from accounts.live_updates import notify_group
from accounts.models import User
from progress.leaderboard import ALL_TIME_PERIOD, get_week_period
from progress.models import BestScore, ChallengeScore

LEADERBOARD_GROUP = "leaderboard"

# The ORM's upsert can replace a stored value but cannot add to it.
ADD_TO_SCORE_COUNT_SQL = """
    INSERT INTO progress_scorecount AS stored (period, score, user_count) VALUES (%s, %s, %s)
    ON CONFLICT (period, score) DO UPDATE SET user_count = stored.user_count + excluded.user_count
"""


def update_best_scores(user: User, scores: list[ChallengeScore]) -> None:
    """Raise the user's weekly and all-time best scores."""
    if not scores:
        return
    candidates: dict[str, BestScore] = {}
    for score in sorted(scores, key=lambda score: (-score.score, score.at)):
        for period in (ALL_TIME_PERIOD, get_week_period(score.at)):
            if period not in candidates:
                candidates[period] = BestScore(
                    user=user, period=period, score=score.score, achieved_at=score.at
                )

    replaced_scores = []
    for stored in BestScore.objects.filter(user=user, period__in=list(candidates)):
        candidate = candidates[stored.period]
        if (-stored.score, stored.achieved_at) <= (-candidate.score, candidate.achieved_at):
            del candidates[stored.period]
        else:
            replaced_scores.append(stored)

    if candidates:
        BestScore.objects.bulk_create(
            candidates.values(),
            update_conflicts=True,
            unique_fields=["user", "period"],
            update_fields=["score", "achieved_at"],
        )
        _update_score_counts(added=candidates.values(), removed=replaced_scores)
        _notify_subscribers()


def handle_user_deletion(instance: User, **signal_arguments: object) -> None:
    if best_scores := list(BestScore.objects.filter(user=instance)):
        _update_score_counts(added=[], removed=best_scores)
        _notify_subscribers()


def handle_nickname_change(user: User) -> None:
    if BestScore.objects.filter(user=user).exists():
        _notify_subscribers()


def _update_score_counts(added: Collection[BestScore], removed: Collection[BestScore]) -> None:
    differences = Counter((best.period, best.score) for best in added)
    differences.subtract((best.period, best.score) for best in removed)
    # Sorted, so that concurrent transactions lock the rows in one order and cannot deadlock.
    rows = sorted((*key, difference) for key, difference in differences.items())
    with connection.cursor() as cursor:
        cursor.executemany(ADD_TO_SCORE_COUNT_SQL, rows)


def _notify_subscribers() -> None:
    notify_group(LEADERBOARD_GROUP, "leaderboardChanged")
