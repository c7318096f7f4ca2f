"""Ranks users by their best challenge score. Of two equal scores, the earlier ranks higher."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from accounts.live_updates import notify_group
from accounts.models import User
from progress.models import BestScore, ChallengeScore, UserSettings

ALL_TIME_PERIOD = "all"
ENTRY_COUNT = 50
LEADERBOARD_GROUP = "leaderboard"
WEEK_TIME_ZONE = ZoneInfo("Asia/Shanghai")


@dataclass(frozen=True)
class LeaderboardEntry:
    rank: int
    nickname: str
    score: int
    is_current_user: bool


@dataclass(frozen=True)
class Leaderboard:
    entries: list[LeaderboardEntry]
    current_user_entry: LeaderboardEntry | None


def get_week_period(time: datetime) -> str:
    year, week, _ = time.astimezone(WEEK_TIME_ZONE).isocalendar()
    return f"{year}-W{week:02d}"


def build_leaderboard(user: User, period: str) -> Leaderboard:
    best_scores = BestScore.objects.filter(period=period)
    top_scores = list(best_scores.order_by("-score", "achieved_at", "id")[:ENTRY_COUNT])
    nicknames = _read_nicknames([user.id, *(best.user_id for best in top_scores)])

    def build_entry(rank: int, best: BestScore) -> LeaderboardEntry:
        nickname = nicknames.get(best.user_id, "").strip() or f"学员{best.user_id.hex[:4].upper()}"
        return LeaderboardEntry(rank, nickname, best.score, best.user_id == user.id)

    entries = [build_entry(rank, best) for rank, best in enumerate(top_scores, start=1)]
    user_entry = next((entry for entry in entries if entry.is_current_user), None)
    if user_entry is None and (user_best := best_scores.filter(user=user).first()):
        user_entry = build_entry(_calculate_rank(user_best), user_best)
    return Leaderboard(entries, user_entry)


def update_best_scores(user: User, scores: list[ChallengeScore]) -> None:
    """Raise the user's weekly and all-time best scores. The caller holds the user's lock."""
    if not scores:
        return
    candidates: dict[str, BestScore] = {}
    for score in sorted(scores, key=lambda score: (-score.score, score.at)):
        for period in (ALL_TIME_PERIOD, get_week_period(score.at)):
            if period not in candidates:
                candidates[period] = BestScore(
                    user=user, period=period, score=score.score, achieved_at=score.at
                )

    for stored in BestScore.objects.filter(user=user, period__in=list(candidates)):
        candidate = candidates[stored.period]
        if (-stored.score, stored.achieved_at) <= (-candidate.score, candidate.achieved_at):
            del candidates[stored.period]

    if candidates:
        BestScore.objects.bulk_create(
            candidates.values(),
            update_conflicts=True,
            unique_fields=["user", "period"],
            update_fields=["score", "achieved_at"],
        )
        notify_leaderboard_subscribers()


def notify_nickname_change(user: User, nickname: str) -> None:
    """Notify subscribers if `user` is ranked and `nickname` differs from the stored one."""
    is_renamed = _read_nicknames([user.id]).get(user.id, "") != nickname
    if is_renamed and BestScore.objects.filter(user=user).exists():
        notify_leaderboard_subscribers()


def handle_user_deletion(**signal_arguments: object) -> None:
    notify_leaderboard_subscribers()


def notify_leaderboard_subscribers() -> None:
    notify_group(LEADERBOARD_GROUP, "leaderboardChanged")


def _read_nicknames(user_ids: list[UUID]) -> dict[UUID, str]:
    return dict(UserSettings.objects.filter(user__in=user_ids).values_list("user_id", "nickname"))


def _calculate_rank(best: BestScore) -> int:
    # One range of the best_score_rank index, which an OR of three conditions would not be.
    return (
        BestScore.objects.filter(period=best.period, score__gte=best.score)
        .exclude(score=best.score, achieved_at__gt=best.achieved_at)
        .exclude(score=best.score, achieved_at=best.achieved_at, id__gt=best.id)
        .count()
    )
