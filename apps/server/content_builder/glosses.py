"""Splits a dictionary sense into short glosses and joins the selected ones."""

import re
from collections.abc import Iterable

from content_builder.text import HAN_RANGE, convert_to_simplified, is_simplified

GLOSS_SEPARATOR = "；"
MAX_GLOSS_LENGTH = 8

_CLAUSE_SEPARATOR_PATTERN = re.compile(r"[；，。,;！!？?](?![^（]*）)")
_ITEM_SEPARATOR_PATTERN = re.compile(r"[、/／](?![^（]*）)")
_NOTE_PATTERN = re.compile(r"（[^（）]*）")
_SHORT_NOTE_PATTERN = re.compile(f"（[{HAN_RANGE}、]{{1,6}}）")
# Up to two capital letters admit T恤 and 卡拉OK.
_GLOSS_PATTERN = re.compile(f"[A-Z]?…*[{HAN_RANGE}][{HAN_RANGE}…]*[A-Z]{{0,2}}")
_DESCRIPTION_PATTERN = re.compile(
    "^(?:[特尤泛多也亦又常或]指|一般指|指.{3}|表示.{2}|用[于来作以].|一种.|即.{3}|亦作|参见.|形容.{2})"
    "|.(?:[简略旧别]称|缩写|之略|之一|的一种|连用形|的意思)$"
)


def split_glosses(text: str) -> list[str]:
    """Return the leading glosses of `text` in Simplified script.

    Parsing stops at the first clause that is not a gloss, because later clauses continue a
    description and are meaningless in isolation.
    """
    text = convert_to_simplified(text).replace("(", "（").replace(")", "）")
    text = re.sub(r"\.{3,}|[…⋯]+", "…", text)
    text = re.sub(r"\s*([（）])\s*", r"\1", _NOTE_PATTERN.sub(_filter_note, text))
    glosses = []
    for clause in _CLAUSE_SEPARATOR_PATTERN.split(text):
        parts = [part.strip() for part in _ITEM_SEPARATOR_PATTERN.split(clause) if part.strip()]
        if not all(map(_is_gloss, parts)):
            break
        glosses += parts
    return glosses


def normalize_gloss(gloss: str) -> str:
    """Return the form in which the glosses of two sources are compared."""
    return re.sub("(?<=.)的$", "", _NOTE_PATTERN.sub("", gloss))


def contains_gloss(text: str, glosses: Iterable[str]) -> bool:
    return any(normalize_gloss(gloss) in text for gloss in glosses)


def format_meaning(glosses: Iterable[str]) -> str:
    """Join `glosses`, without those that only repeat an earlier one."""
    distinct_glosses: list[str] = []
    for gloss in glosses:
        if not any(_is_redundant(gloss, earlier_gloss) for earlier_gloss in distinct_glosses):
            distinct_glosses.append(gloss)
    return GLOSS_SEPARATOR.join(distinct_glosses)


def _is_redundant(gloss: str, earlier_gloss: str) -> bool:
    """Match one character of `earlier_gloss` (窗户, 窗) or its adverbial form (慢慢, 慢慢地)."""
    if len(gloss) == 1:
        return gloss in normalize_gloss(earlier_gloss)
    return gloss.removesuffix("地") == earlier_gloss.removesuffix("地") and len(earlier_gloss) > 1


def _filter_note(note: re.Match[str]) -> str:
    return note[0] if _SHORT_NOTE_PATTERN.fullmatch(note[0]) else ""


def _is_gloss(text: str) -> bool:
    core = _NOTE_PATTERN.sub("", text)
    return (
        len(core) <= MAX_GLOSS_LENGTH
        and _GLOSS_PATTERN.fullmatch(core) is not None
        and _DESCRIPTION_PATTERN.search(core) is None
        and is_simplified(text)
    )
