"""Assigns words to daily-life topics by the semantic categories of krdict."""

from collections.abc import Iterable

from content_builder.lexicon import Lexeme
from content_builder.records import Definition
from content_builder.vocabulary import Vocabulary

CATEGORY_PREFIXES_BY_BOOK_ID = {
    "daily-food": ("식생활",),
    "daily-home": ("주생활",),
    "daily-clothing": ("의생활", "개념 > 색깔"),
    "daily-family": ("삶 > 친족 관계", "삶 > 가족 행사", "삶 > 삶의 행위", "사회 생활 > 인간관계"),
    "daily-travel": ("사회 생활 > 교통", "삶 > 여가"),
    "daily-nature": ("자연", "동식물"),
    "daily-health": (
        "삶 > 병과 증상",
        "삶 > 약품류",
        "삶 > 치료",
        "인간 > 신체 부위",
        "인간 > 신체 내부 구성",
        "인간 > 생리 현상",
    ),
    "daily-school": ("교육",),
    "daily-shopping": ("경제 생활",),
    "daily-work": ("사회 생활 > 직", "사회 생활 > 소통 수단", "사회 생활 > 통신 행위"),
}


def find_topic_lexemes(
    category_prefixes: tuple[str, ...], definitions: Iterable[Definition], vocabulary: Vocabulary
) -> list[Lexeme]:
    """Return the common words whose published meaning is the sense that has the category."""
    lexemes = []
    for definition in definitions:
        if not definition.topic or not definition.topic.startswith(category_prefixes):
            continue
        lexeme = vocabulary.lexicon.find_lexeme(definition.headword, definition.reading)
        if (
            lexeme
            and lexeme.entry.is_common
            and lexeme.is_main_form
            and definition.gloss_weights.keys() & vocabulary.select_glosses(lexeme)
        ):
            lexemes.append(lexeme)
    return lexemes
