"""Valid sync records in their JSON form, for tests and benchmarks."""

from typing import Any
from uuid import uuid4

Record = dict[str, Any]

UPDATED_AT = "2026-01-05T08:00:00.000Z"


def build_card(**overrides: object) -> Record:
    return {
        "wordId": "jlpt-n5:1",
        "bookId": "jlpt-n5",
        "isCustom": False,
        "stage": 1,
        "dueAt": "2026-01-05T08:30:00.250Z",
        "correctCount": 1,
        "wrongCount": 0,
        "state": "learning",
        "lastAnsweredAt": UPDATED_AT,
        "introducedOn": "2026-01-05",
        "inWrongList": False,
        "updatedAt": UPDATED_AT,
        **overrides,
    }


def build_cards(card_count: int, **overrides: object) -> list[Record]:
    return [build_card(wordId=f"jlpt-n5:{index}", **overrides) for index in range(card_count)]


def build_custom_word(**overrides: object) -> Record:
    return {
        "id": str(uuid4()),
        "userId": None,
        "kanji": "桜",
        "kana": "さくら",
        "meaningZh": "樱花",
        "note": None,
        "createdAt": UPDATED_AT,
        "updatedAt": UPDATED_AT,
        "deleted": False,
        **overrides,
    }


def build_study_log(**overrides: object) -> Record:
    return {
        "id": str(uuid4()),
        "date": "2026-01-05",
        "kind": "study",
        "newCount": 6,
        "reviewCount": 4,
        "correct": 8,
        "total": 10,
        "minutes": 2,
        "durationSeconds": 95,
        "updatedAt": UPDATED_AT,
        **overrides,
    }


def build_focus_session(**overrides: object) -> Record:
    return {
        "id": str(uuid4()),
        "startedAt": "2026-01-05T07:35:00.000Z",
        "plannedMin": 25,
        "actualMin": 24,
        "completed": False,
        "noise": "rain",
        "updatedAt": UPDATED_AT,
        **overrides,
    }


def build_challenge_score(**overrides: object) -> Record:
    return {"id": str(uuid4()), "score": 12, "at": UPDATED_AT, "updatedAt": UPDATED_AT, **overrides}


def build_paper_attempt(**overrides: object) -> Record:
    return {
        "id": str(uuid4()),
        "paperId": "n5-practice-1",
        "answers": {"q1": 2, "q2": None},
        "sectionScores": {"文字・語彙": 1},
        "sectionIndex": 1,
        "sectionStartedAt": None,
        "startedAt": "2026-01-05T07:30:00.000Z",
        "submittedAt": UPDATED_AT,
        "updatedAt": UPDATED_AT,
        **overrides,
    }


def build_settings(**overrides: object) -> Record:
    return {
        "activeBookId": "jlpt-n5",
        "dailyNewGoal": 20,
        "speechRate": 0.9,
        "reminderTime": "20:30",
        "pomodoro": {"focusMin": 25, "shortBreakMin": 5, "longBreakMin": 15, "roundsToLong": 4},
        "nickname": "",
        "bookPlans": [
            {
                "bookId": "jlpt-n5",
                "targetDate": "2026-07-05",
                "startLesson": None,
                "skipsKnownWords": True,
            }
        ],
        "updatedAt": UPDATED_AT,
        **overrides,
    }


def build_push(array_length: int = 1) -> Record:
    """Return a push with settings and `array_length` records of each other type."""
    return {
        "cards": build_cards(array_length),
        "customWords": [build_custom_word() for _ in range(array_length)],
        "studyLogs": [build_study_log() for _ in range(array_length)],
        "focusSessions": [build_focus_session() for _ in range(array_length)],
        "challengeScores": [build_challenge_score() for _ in range(array_length)],
        "paperAttempts": [build_paper_attempt() for _ in range(array_length)],
        "settings": build_settings(),
    }
