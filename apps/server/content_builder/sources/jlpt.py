"""Jonathan Waller's JLPT vocabulary lists."""

import csv
from pathlib import Path

from content_builder.records import ListedWord


def parse_words(path: Path) -> list[ListedWord]:
    with path.open(encoding="utf-8", newline="") as file:
        return [
            ListedWord(
                headword=row["kanji"] or row["kana"],
                reading=row["kana"],
                jmdict_id=int(row["jmdict_seq"]) if row["jmdict_seq"] else None,
            )
            for row in csv.DictReader(file)
        ]
