"""A word list that follows みんなの日本語."""

import json
from pathlib import Path

from content_builder.records import ListedWord
from content_builder.sources.notation import parse_textbook_word


def parse_words(path: Path) -> list[ListedWord]:
    """Read headword, reading and lesson only: the other fields contain model output."""
    return [
        word
        for card in json.loads(path.read_bytes())["cards"]
        if (word := parse_textbook_word(card["kanji"] or "", card["kana"], card["lesson"]))
    ]
