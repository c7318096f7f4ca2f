"""Indexes example sentences by the words that they contain."""

import re
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from content_builder.lexicon import Lexeme, Lexicon
from content_builder.records import Sentence
from content_builder.text import HAN_RANGE, convert_to_hiragana, has_kana, has_kanji, is_simplified
from content_builder.tokenizer import is_lemma_of
from content_builder.word_spans import generate_word_spans

MIN_SENTENCE_LENGTH = 6
MAX_SENTENCE_LENGTH = 45

_MARKUP_PATTERN = re.compile(r"[【】\[\]<>＜＞（）()／/：→～〜]")
# An untranslated name (Tom) or a stray space.
_UNEDITED_PATTERN = re.compile(rf"[A-Z][a-z]{{2}}|[{HAN_RANGE}，]\s+[{HAN_RANGE}]|¨")
# Usage of Taiwan that script conversion does not change.
_REGIONAL_PATTERN = re.compile(
    "咖哩|影印|公车|原子笔|义大利|姊|计程车|脚踏车|行动电话|公克|公尺|甚么|穿著|日圆|[百千万]圆"
)
_OFFENSIVE_PATTERN = re.compile("色情|做爱|性交|强奸|妓|他妈的|混蛋|婊|阴茎|去死|自杀|白痴")


@dataclass(frozen=True, slots=True)
class Occurrence:
    """A sentence that contains a word. A lower `source_index` is a better source."""

    sentence: Sentence
    source_index: int
    lemma: str
    is_in_compound: bool = False


def is_usable_example(sentence: Sentence) -> bool:
    return (
        MIN_SENTENCE_LENGTH <= len(sentence.japanese) <= MAX_SENTENCE_LENGTH
        and sentence.japanese.endswith(("。", "？", "！", "」"))
        and not _MARKUP_PATTERN.search(sentence.japanese + sentence.chinese)
        and has_kanji(sentence.chinese)
        and not has_kana(sentence.chinese)
        and is_simplified(sentence.chinese)
        and not _UNEDITED_PATTERN.search(sentence.chinese)
        and not _REGIONAL_PATTERN.search(sentence.chinese)
        and not _OFFENSIVE_PATTERN.search(sentence.chinese)
    )


class Corpus:
    def __init__(self, sources: Sequence[Iterable[Sentence]], lexicon: Lexicon) -> None:
        """`sources` holds the sentences of each source, best source first."""
        # Indexed by written form and hiragana reading.
        self._occurrences: dict[tuple[str, str], list[Occurrence]] = defaultdict(list)
        for source_index, sentences in enumerate(sources):
            for sentence in filter(is_usable_example, dict.fromkeys(sentences)):
                for span in generate_word_spans(sentence.japanese, lexicon):
                    self._occurrences[span.form, span.reading].append(
                        Occurrence(sentence, source_index, span.lemma, span.is_in_compound)
                    )

    def find_occurrences(
        self, lexeme: Lexeme, written_form: str, *, is_in_compound: bool = False
    ) -> list[Occurrence]:
        """Return the sentences that write `lexeme` as `written_form`, in any inflection."""
        occurrences = self._occurrences.get((written_form, convert_to_hiragana(lexeme.kana)), [])
        return [
            occurrence
            for occurrence in occurrences
            if occurrence.is_in_compound == is_in_compound
            and (has_kanji(written_form) or is_lemma_of(occurrence.lemma, lexeme))
        ]
