"""Assembles practice papers from the published words and their example sentences."""

import re
from collections.abc import Iterator, Sequence
from itertools import islice
from random import Random
from typing import Literal, NamedTuple, TypedDict

from content import japanese
from content_builder.distractors import (
    find_meaning_distractors,
    find_reading_distractors,
    find_spelling_distractors,
)
from content_builder.glosses import GLOSS_SEPARATOR, contains_gloss
from content_builder.lexicon import Lexicon
from content_builder.records import Word
from content_builder.text import HAN_RANGE, compute_digest

PAPERS_PER_LEVEL = 3

_SEED = "practice-papers"
_EDITION_YEAR = 2027
_EDITION_MONTH = 1
_DISTRACTOR_COUNT = 3

QuestionType = Literal["reading", "spelling", "meaning"]


class Question(TypedDict):
    id: str
    passage: None
    stem: str
    options: list[str]
    answerIndex: int
    explanation: str


class Section(TypedDict):
    name: str
    timeMin: int
    questions: list[Question]


class Paper(TypedDict):
    id: str
    title: str
    kind: Literal["practice"]
    level: str
    year: int
    month: int
    premium: bool
    sections: list[Section]


class SectionFormat(NamedTuple):
    name: str
    instruction: str
    question_count: int
    time_minutes: int


_SECTION_FORMATS: dict[QuestionType, SectionFormat] = {
    "reading": SectionFormat("汉字读音", "选出画线词语的正确读音。", 12, 6),
    "spelling": SectionFormat("汉字书写", "选出画线词语的正确写法。", 8, 4),
    "meaning": SectionFormat("词义理解", "选出画线词语在句中的意思。", 10, 5),
}


def build_papers(level: str, words: Sequence[Word], lexicon: Lexicon) -> list[Paper]:
    """Return the papers of a level. No word or sentence occurs in two of their questions."""
    words_by_sentence = {word.example_ja: word for word in words if _is_testable(word)}
    unused_words = iter(_shuffle_words(list(words_by_sentence.values()), _SEED))
    return [
        Paper(
            id=f"practice-{level.lower()}-{number}",
            title=f"{level} 文字词汇模拟卷 {number}",
            kind="practice",
            level=level,
            year=_EDITION_YEAR,
            month=_EDITION_MONTH,
            premium=True,
            sections=[
                _build_section(question_type, unused_words, words, lexicon)
                for question_type in _SECTION_FORMATS
            ],
        )
        for number in range(1, PAPERS_PER_LEVEL + 1)
    ]


def build_question(
    question_type: QuestionType, word: Word, pool: Sequence[Word], lexicon: Lexicon
) -> Question | None:
    """Return None if `word` does not suit `question_type` or has too few distractors."""
    if not _is_suitable(word, question_type):
        return None
    random = Random(f"{_SEED}:{word.id}")
    match question_type:
        case "reading":
            prompt, answer = word.written_form, word.kana
            distractors = find_reading_distractors(word, lexicon, random)
        case "spelling":
            prompt, answer = word.kana, word.written_form
            distractors = find_spelling_distractors(word, _shuffle_words(pool, word.id), lexicon)
        case "meaning":
            prompt, answer = word.written_form, word.meaning_zh
            distractors = find_meaning_distractors(word, _shuffle_words(pool, word.id), lexicon)
    if len(distractors) < _DISTRACTOR_COUNT or not word.example_ja:
        return None
    options = [answer, *distractors[:_DISTRACTOR_COUNT]]
    random.shuffle(options)
    sentence = word.example_ja.replace(word.written_form, f"【{prompt}】")
    reading = f"读作「{word.kana}」，" if word.kanji else ""
    return Question(
        id=f"{question_type}-{word.id}",
        passage=None,
        stem=f"{_SECTION_FORMATS[question_type].instruction}\n{sentence}",
        options=options,
        answerIndex=options.index(answer),
        explanation=(
            f"「{word.written_form}」{reading}意思是“{word.meaning_zh}”。\n句意：{word.example_zh}"
        ),
    )


def _build_section(
    question_type: QuestionType,
    unused_words: Iterator[Word],
    pool: Sequence[Word],
    lexicon: Lexicon,
) -> Section:
    name, _, question_count, time_minutes = _SECTION_FORMATS[question_type]
    candidates = (build_question(question_type, word, pool, lexicon) for word in unused_words)
    questions = list(islice(filter(None, candidates), question_count))
    if len(questions) < question_count:
        raise ValueError(
            f"section {question_type} needs {question_count} questions, got {len(questions)}"
        )
    return Section(name=name, timeMin=time_minutes, questions=questions)


def _is_suitable(word: Word, question_type: QuestionType) -> bool:
    if question_type == "meaning":
        # A Chinese reader matches 警察 with 警察 without knowing Japanese.
        return japanese.convert_to_simplified(word.written_form) not in word.meaning_zh
    return word.kanji is not None and re.fullmatch("[ぁ-ゖ]{2,}", word.kana) is not None


def _is_testable(word: Word) -> bool:
    """The example must show the word once, uninflected, and its translation must have a gloss.

    A word inside a compound is rejected, because it can change its reading or meaning (二泊).
    """
    sentence, written_form = word.example_ja or "", re.escape(word.written_form)
    compound_pattern = rf"[{HAN_RANGE}\dおご]{written_form}|{written_form}[{HAN_RANGE}]"
    return (
        sentence.count(word.written_form) == 1
        and not (word.kanji and re.search(compound_pattern, sentence))
        and contains_gloss(word.example_zh or "", word.meaning_zh.split(GLOSS_SEPARATOR))
    )


def _shuffle_words(words: Sequence[Word], seed: str) -> list[Word]:
    """Order by digest, so that removing one word does not reorder the others."""
    return sorted(words, key=lambda word: compute_digest(seed, word.id))
