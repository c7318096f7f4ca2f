"""The word list of the College Japanese Test (大学日语四六级)."""

import csv
from pathlib import Path

from content_builder.records import ListedWord
from content_builder.text import has_kanji


def parse_words(path: Path) -> list[ListedWord]:
    words = []
    with path.open(encoding="utf-8-sig", newline="") as file:
        for row in csv.DictReader(file):
            term, reading = row["term"].split("・")[0], row["reading"].split("・")[0]
            # The term of a loanword is its Latin-script origin, such as "法 enquête".
            is_spelling = has_kanji(term) and not any(character.isascii() for character in term)
            words.append(ListedWord(term if is_spelling else reading, reading))
    return words
