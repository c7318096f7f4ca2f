"""A word list that follows Genki."""

import json
from pathlib import Path

from content_builder.records import ListedWord
from content_builder.sources.notation import parse_textbook_word


def parse_words(path: Path) -> list[ListedWord]:
    return [
        word
        for row in json.loads(path.read_bytes())
        if (word := parse_textbook_word(row["Kanji"], row["Kana"], row["Lesson"]))
    ]
