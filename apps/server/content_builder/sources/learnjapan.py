"""A word list and grammar notes that follow 新标准日本语."""

import csv
import re
from dataclasses import dataclass
from pathlib import Path

from content_builder.records import ListedWord
from content_builder.sources.notation import parse_textbook_word

# Intermediate lesson 1 is parsed as lesson 49, so one number orders the whole course.
ELEMENTARY_LESSON_COUNT = 48


@dataclass(frozen=True, slots=True)
class GrammarNote:
    id: str
    lesson: int
    pattern: str
    summary: str
    explanation: str


def parse_words(path: Path) -> list[ListedWord]:
    """Read headword, reading and lesson only: `desc` reproduces the publisher's glosses."""
    words = []
    for kana, _, part_of_speech, *_, annotated_word, lesson_code, _ in _read_rows(path):
        reading = re.sub(r"@\d*", "", kana)
        word = parse_textbook_word(
            annotated_word.replace("!", ""), reading, _parse_lesson(lesson_code)
        )
        # A proper noun (专) such as the surname 森 would receive the common noun's meaning.
        if word and part_of_speech != "专":
            words.append(word)
    return words


def parse_grammar_notes(path: Path) -> list[GrammarNote]:
    return [
        GrammarNote(
            id=note_id,
            lesson=_parse_lesson(lesson_code),
            pattern=pattern,
            summary=summary.replace("\\n", "\n"),
            # An unquoted comma splits an explanation into several fields.
            explanation="，".join(explanation_parts).replace("\\n", "\n"),
        )
        for note_id, lesson_code, pattern, summary, *explanation_parts in _read_rows(path)
    ]


def _read_rows(path: Path) -> list[list[str]]:
    with path.open(encoding="utf-8", newline="") as file:
        return [[field.strip() for field in row] for row in csv.reader(file) if row][1:]


def _parse_lesson(lesson_code: str) -> int:
    offset = ELEMENTARY_LESSON_COUNT if lesson_code.startswith("m") else 0
    return offset + int(lesson_code[1:3])
