"""Ranks users by their best challenge score. Of two equal scores, the earlier is listed first."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from accounts.models import User
from progress.models import BestScore, ScoreCount, UserSettings

ALL_TIME_PERIOD = "all"
ENTRY_COUNT = 50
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
    nicknames = read_nicknames([user.id, *(best.user_id for best in top_scores)])

    def build_entry(rank: int, best: BestScore) -> LeaderboardEntry:
        nickname = nicknames.get(best.user_id, "").strip() or f"学员{best.user_id.hex[:4].upper()}"
        return LeaderboardEntry(rank, nickname, best.score, best.user_id == user.id)

    entries = [build_entry(rank, best) for rank, best in enumerate(top_scores, start=1)]
    user_entry = next((entry for entry in entries if entry.is_current_user), None)
    if user_entry is None and (user_best := best_scores.filter(user=user).first()):
        user_entry = build_entry(_calculate_unlisted_rank(user_best), user_best)
    return Leaderboard(entries, user_entry)


def read_nicknames(user_ids: list[UUID]) -> dict[UUID, str]:
    return dict(UserSettings.objects.filter(user__in=user_ids).values_list("user_id", "nickname"))


def _calculate_unlisted_rank(best: BestScore) -> int:
    """Equal scores below the list share a rank, which thus takes one row per higher score."""
    higher_scores = ScoreCount.objects.filter(period=best.period, score__gt=best.score)
    return max(sum(higher_scores.values_list("user_count", flat=True)), ENTRY_COUNT) + 1
