"""An unofficial core word list for the postgraduate entrance exam (考研日语 203)."""

import json
from pathlib import Path

from content_builder.records import ListedWord

_CHAPTERS = [*"一二三四五六七八九十", "十一", "十二", "十三", "十四", "十五"]


def parse_words(path: Path) -> list[ListedWord]:
    pages = json.loads(path.read_bytes())["pages"]
    pages.sort(key=lambda page: _CHAPTERS.index(page["chapter"]))
    return [ListedWord(headword, reading) for page in pages for headword, reading in page["rows"]]
