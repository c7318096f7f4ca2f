"""Removes the usage notation that textbook lists attach to a word."""

import re

from content_builder.records import ListedWord
from content_builder.text import has_kanji, normalize_width

_NOTATION_PATTERN = re.compile(r"\[.*?]|\(.*?\)|「.*?」|I+\s*$|[\s。<]")
_AFFIX_MARK_PATTERN = re.compile("[~〜―—−-]")
_VARIANT_SEPARATOR_PATTERN = re.compile("[/∕,、]")


def parse_textbook_word(headword: str, reading: str, lesson: int) -> ListedWord | None:
    """Return the first variant, or None for a kana affix, which would match a homophone."""
    reading = _remove_notation(reading)
    headword = _remove_notation(headword) or reading
    if not reading or (_AFFIX_MARK_PATTERN.search(reading) and not has_kanji(headword)):
        return None
    return ListedWord(
        _AFFIX_MARK_PATTERN.sub("", headword), _AFFIX_MARK_PATTERN.sub("", reading), lesson
    )


def _remove_notation(text: str) -> str:
    return _VARIANT_SEPARATOR_PATTERN.split(_NOTATION_PATTERN.sub("", normalize_width(text)))[0]
