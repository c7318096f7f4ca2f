"""Selects the wrong options of each question type. No distractor is a second correct answer."""

import re
from collections.abc import Sequence
from random import Random

from content_builder.lexicon import Lexicon
from content_builder.near_misses import generate_near_misses
from content_builder.records import Word
from content_builder.text import extract_kanji

_OKURIGANA_PATTERN = re.compile("([ぁ-ゖ]*).*?([ぁ-ゖ]*)")


def find_reading_distractors(word: Word, lexicon: Lexicon, random: Random) -> list[str]:
    """Return near misses of the kanji's reading: one sound change first, then two."""
    prefix, suffix = _get_okurigana(word.written_form)
    stem = word.kana.removeprefix(prefix).removesuffix(suffix)
    single_changes = list(generate_near_misses(stem))
    random.shuffle(single_changes)
    double_changes = [miss for change in single_changes for miss in generate_near_misses(change)]
    valid_readings = lexicon.get_readings(word.written_form)
    readings = dict.fromkeys(prefix + miss + suffix for miss in single_changes + double_changes)
    return [reading for reading in readings if reading not in valid_readings]


def find_spelling_distractors(word: Word, pool: Sequence[Word], lexicon: Lexicon) -> list[str]:
    """Return spellings of the same shape that cannot be read as `word`, shared kanji first."""
    spellings = dict.fromkeys(
        other.kanji
        for other in pool
        if other.kanji
        and len(other.kanji) == len(word.written_form)
        and _get_okurigana(other.kanji) == _get_okurigana(word.written_form)
        and word.kana not in lexicon.get_readings(other.kanji)
    )
    return sorted(spellings, key=set(extract_kanji(word.written_form)).isdisjoint)


def find_meaning_distractors(word: Word, pool: Sequence[Word], lexicon: Lexicon) -> list[str]:
    """Return meanings of the same part of speech that share no character with `word` or each other.

    Chinese synonyms usually share a character (争论, 辩论). The others (一定, 千万) are detected by
    a shared English gloss in JMdict.
    """
    english_glosses = lexicon.get_english_glosses(word.written_form)
    used_characters = set(extract_kanji(word.written_form + word.meaning_zh))
    meanings = []
    for other in pool:
        characters = extract_kanji(other.written_form + other.meaning_zh)
        if (
            other.pos == word.pos
            and used_characters.isdisjoint(characters)
            and english_glosses.isdisjoint(lexicon.get_english_glosses(other.written_form))
        ):
            meanings.append(other.meaning_zh)
            used_characters.update(characters)
    return meanings


def _get_okurigana(spelling: str) -> tuple[str, ...]:
    """Return the hiragana before the first kanji and after the last."""
    match = _OKURIGANA_PATTERN.fullmatch(spelling)
    return match.groups() if match else ("", "")
