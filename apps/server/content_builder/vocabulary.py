"""Joins a dictionary word with its meaning, example, part of speech and pitch accent."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence

from content_builder.corpus import Corpus, Occurrence, is_usable_example
from content_builder.examples import select_example
from content_builder.exclusions import WILDCARD, Exclusions
from content_builder.lexicon import Lexeme, Lexicon
from content_builder.meanings import DictionaryName, rank_candidates, select_candidates
from content_builder.parts_of_speech import format_part_of_speech
from content_builder.records import Definition, Sentence, Word, WordKey
from content_builder.text import compute_digest, has_kanji
from content_builder.tokenizer import find_pitch_accent, tokenize_sentence

GLOSS_SEPARATOR = "；"

DefinitionsByDictionary = dict[DictionaryName, list[Definition]]


class Vocabulary:
    def __init__(
        self,
        lexicon: Lexicon,
        definitions: Mapping[DictionaryName, Iterable[Definition]],
        corpus: Corpus,
        exclusions: Exclusions,
    ) -> None:
        self.lexicon = lexicon
        self.exclusions = exclusions
        self._corpus = corpus
        # Indexed by word key and by JMdict id.
        self._definitions: dict[WordKey | int, DefinitionsByDictionary] = defaultdict(dict)
        for dictionary_name, dictionary_definitions in definitions.items():
            for definition in dictionary_definitions:
                lexeme = lexicon.find_lexeme(definition.headword, definition.reading)
                if (
                    lexeme
                    and definition.gloss_weights
                    and _is_reliable_match(lexeme, dictionary_name)
                ):
                    for key in (lexeme.key, lexeme.entry.id):
                        self._definitions[key].setdefault(dictionary_name, []).append(definition)

    def build_word(self, lexeme: Lexeme) -> Word | None:
        """Return the published row of `lexeme`, or None without a meaning or a part of speech."""
        glosses = self.select_glosses(lexeme)
        kanji = self._select_spelling(lexeme)
        written_form = kanji or lexeme.kana
        tokens = tokenize_sentence(written_form)
        part_of_speech = format_part_of_speech(
            lexeme.entry.tags,
            is_nominal=all(token.is_nominal for token in tokens),
            is_plain_noun=tokens[-1].is_plain_noun,
        )
        if not glosses or not part_of_speech:
            return None
        example = self._select_example(lexeme, written_form, glosses)
        pitch_accent = find_pitch_accent(lexeme, written_form)
        is_accent_excluded = str(pitch_accent) in self.exclusions.pitch_accents.get(lexeme.key, ())
        return Word(
            id=compute_digest(*lexeme.key),
            kanji=kanji,
            kana=lexeme.kana,
            meaning_zh=GLOSS_SEPARATOR.join(glosses),
            pos=part_of_speech,
            example_ja=example.japanese if example else None,
            example_zh=example.chinese if example else None,
            pitch_accent=None if is_accent_excluded else pitch_accent,
        )

    def select_glosses(self, lexeme: Lexeme) -> list[str]:
        excluded_glosses = self.exclusions.glosses.get(lexeme.key, set())
        if WILDCARD in excluded_glosses:
            return []
        candidates = rank_candidates(lexeme.key.headword, self._get_definitions(lexeme))
        return [candidate.gloss for candidate in select_candidates(candidates, excluded_glosses)]

    def get_frequency_rank(self, lexeme: Lexeme) -> tuple[int, bool, int, str]:
        """Return a sort key: corpus count, then JMdict priority. The digest avoids kana order."""
        written_form = self._select_spelling(lexeme) or lexeme.kana
        return (
            -self._count_occurrences(lexeme, written_form),
            not lexeme.entry.is_common,
            lexeme.entry.frequency_band,
            compute_digest(*lexeme.key),
        )

    def _get_definitions(self, lexeme: Lexeme) -> DefinitionsByDictionary:
        """Fall back to the other spellings and readings of the same JMdict entry."""
        return self._definitions[lexeme.key] or self._definitions[lexeme.entry.id]

    def _count_occurrences(self, lexeme: Lexeme, written_form: str) -> int:
        return len(self._corpus.find_occurrences(lexeme, written_form))

    def _select_spelling(self, lexeme: Lexeme) -> str | None:
        """Return the kanji. If the list or JMdict writes the word in kana, the corpus decides."""
        if lexeme.spelling and not lexeme.entry.is_usually_kana:
            return lexeme.spelling
        spelling = lexeme.key.headword
        kanji_count = self._count_occurrences(lexeme, spelling) if has_kanji(spelling) else 0
        return spelling if kanji_count > self._count_occurrences(lexeme, lexeme.kana) else None

    def _select_example(
        self, lexeme: Lexeme, written_form: str, glosses: Sequence[str]
    ) -> Sentence | None:
        excluded_digests = self.exclusions.example_digests.get(lexeme.key, set())
        if WILDCARD in excluded_digests:
            return None
        linked_examples = [
            sentence
            for definition in self._definitions[lexeme.key].get("tufs", [])
            for sentence in filter(is_usable_example, definition.examples)
        ]
        # The tokenizer misreads some words (一日, 二十歳); their linked examples need no match.
        occurrences = self._corpus.find_occurrences(lexeme, written_form) or [
            Occurrence(sentence, 0, written_form) for sentence in linked_examples
        ]
        allowed_occurrences = (
            occurrence
            for occurrence in occurrences
            if occurrence.sentence.digest not in excluded_digests
            and occurrence.sentence.digest not in self.exclusions.sentence_digests
        )
        return select_example(allowed_occurrences, linked_examples, glosses)


def _is_reliable_match(lexeme: Lexeme, dictionary_name: DictionaryName) -> bool:
    """Outside TUFS, a kana headword that matches a kanji word usually defines a homophone."""
    return lexeme.spelling is not None or lexeme.entry.is_usually_kana or dictionary_name == "tufs"
