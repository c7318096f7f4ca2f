"""Indexes example sentences by the words that they contain."""

import re
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass

from content_builder.lexicon import Lexeme, Lexicon
from content_builder.records import Sentence
from content_builder.text import convert_to_hiragana, has_kana, has_kanji, is_simplified
from content_builder.tokenizer import Token, is_lemma_of, tokenize_sentence

MIN_SENTENCE_LENGTH = 6
MAX_SENTENCE_LENGTH = 45

_MAX_TOKENS_PER_WORD = 4
_MARKUP_PATTERN = re.compile(r"[【】\[\]<>＜＞（）()／/：→～〜]")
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


def is_usable_example(sentence: Sentence) -> bool:
    return (
        MIN_SENTENCE_LENGTH <= len(sentence.japanese) <= MAX_SENTENCE_LENGTH
        and sentence.japanese.endswith(("。", "？", "！", "」"))
        and not _MARKUP_PATTERN.search(sentence.japanese + sentence.chinese)
        and has_kanji(sentence.chinese)
        and not has_kana(sentence.chinese)
        and is_simplified(sentence.chinese)
        and not _REGIONAL_PATTERN.search(sentence.chinese)
        and not _OFFENSIVE_PATTERN.search(sentence.chinese)
    )


class Corpus:
    def __init__(self, sources: Sequence[Iterable[Sentence]], lexicon: Lexicon) -> None:
        """`sources` holds the sentences of each source, best source first."""
        self._occurrences: dict[tuple[str, str], list[Occurrence]] = defaultdict(list)
        for source_index, sentences in enumerate(sources):
            for sentence in filter(is_usable_example, dict.fromkeys(sentences)):
                for *leading, last in _generate_spans(sentence.japanese, lexicon):
                    form = "".join(token.surface for token in leading) + last.base
                    reading = (
                        "".join(token.surface_reading for token in leading) + last.base_reading
                    )
                    occurrence = Occurrence(sentence, source_index, form if leading else last.lemma)
                    self._occurrences[form, reading].append(occurrence)

    def find_occurrences(self, lexeme: Lexeme, written_form: str) -> list[Occurrence]:
        """Return the sentences that write `lexeme` as `written_form`, in any inflection."""
        occurrences = self._occurrences.get((written_form, convert_to_hiragana(lexeme.kana)), [])
        if has_kanji(written_form):
            return occurrences
        return [item for item in occurrences if is_lemma_of(item.lemma, lexeme)]


def _is_grammatical(token: Token, previous_token: Token) -> bool:
    """Return whether `token` is a particle or an auxiliary, such as いる in ている."""
    follows_te_form = previous_token.lemma in {"て", "だ"}
    return token.is_function_word or (token.can_be_auxiliary and follows_te_form)


def _generate_spans(text: str, lexicon: Lexicon) -> Iterator[list[Token]]:
    """Yield each token sequence that is a dictionary word and not a part of a compound noun."""
    tokens = tokenize_sentence(text)
    compound_end = 0
    for start, first_token in enumerate(tokens):
        if start > 0 and _is_grammatical(first_token, tokens[start - 1]):
            continue
        for end in range(min(start + _MAX_TOKENS_PER_WORD, len(tokens)), start, -1):
            span = tokens[start:end]
            form = "".join(token.surface for token in span[:-1]) + span[-1].base
            if end > compound_end and lexicon.has_form(form):
                yield span
                if all(token.is_nominal for token in span):
                    compound_end = end
