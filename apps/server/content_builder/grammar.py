"""Converts grammar notes to cards: a pattern, a short gloss and an explanation."""

import re
from collections.abc import Collection, Iterator

from content_builder.exclusions import WILDCARD
from content_builder.grammar_text import normalize_tildes, split_lines
from content_builder.records import Word
from content_builder.sources.learnjapan import GrammarNote
from content_builder.text import HAN_RANGE, convert_to_simplified, has_kana, has_kanji

_MAX_GLOSS_LENGTH = 32
_LABEL_PATTERN = re.compile(rf"\s*[\[【]([{HAN_RANGE}、，/ ]+)[]】]")
_CHINESE_TEXT = f"[{HAN_RANGE}…～~、/／（）]"
_QUOTED_TRANSLATION_PATTERN = re.compile(f"“((?:{_CHINESE_TEXT}|[，？AB]){{2,}})”")
_USAGE_CLAUSE_PATTERN = re.compile(
    rf"(?:(?<![{HAN_RANGE}])|(?<=而是))(?:表示|用于|用来|询问|提示)"
    rf"(?:{_CHINESE_TEXT}|[12]){{2,}}(?<!时)(?=[，。；：\s]|$)"
)
_CLAUSE_PATTERN = re.compile(rf"(?<![^，。；：\s]){_CHINESE_TEXT}{{4,}}(?<!时)(?=[，。；：\s]|$)")


def build_grammar_word(note: GrammarNote, excluded_glosses: Collection[str]) -> Word | None:
    """Return the card of `note`, or None if it has no Japanese pattern or no usable gloss."""
    # The notes spell the particle へ with the katakana of the same shape.
    pattern = normalize_tildes(_LABEL_PATTERN.sub("", note.pattern)).replace("～ヘ", "～へ")
    glosses = (
        gloss
        for gloss in _generate_glosses(note)
        if has_kanji(gloss) and len(gloss) <= _MAX_GLOSS_LENGTH and gloss not in excluded_glosses
    )
    gloss = next(glosses, None)
    if not gloss or not has_kana(pattern) or WILDCARD in excluded_glosses:
        return None
    gloss = normalize_tildes(gloss if has_kana(gloss) else convert_to_simplified(gloss))
    lines = [*split_lines(note.summary), *split_lines(note.explanation)]
    explanation_lines = [line for line in lines if _join_senses(line).strip("“”") not in gloss]
    return Word(
        id=note.id,
        kanji=None,
        kana=pattern,
        meaning_zh="\n".join([gloss, *explanation_lines]),
        pos="语法",
        lesson=note.lesson,
    )


def _join_senses(text: str) -> str:
    return "；".join(re.findall(r"[^\s①-⑨。；]+", text))


def _generate_glosses(note: GrammarNote) -> Iterator[str]:
    """Yield excerpts of the note that can serve as its short gloss, best first."""
    yield _join_senses(note.summary)
    yield _join_senses(note.summary.partition("\n")[0])
    yield from _QUOTED_TRANSLATION_PATTERN.findall(note.explanation)
    yield from _USAGE_CLAUSE_PATTERN.findall(note.explanation)
    yield "；".join(_LABEL_PATTERN.findall(note.pattern))
    yield from _CLAUSE_PATTERN.findall(note.explanation)
