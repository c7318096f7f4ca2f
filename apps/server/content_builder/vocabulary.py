"""Joins a dictionary word with its meaning, example, part of speech and pitch accent."""

from collections.abc import Sequence

from content_builder.attested_glosses import add_attested_gloss
from content_builder.corpus import Corpus, Occurrence, is_usable_example
from content_builder.dictionaries import DefinitionIndex
from content_builder.examples import select_example
from content_builder.exclusions import WILDCARD, Exclusions
from content_builder.glosses import contains_gloss, format_meaning
from content_builder.lexicon import Lexeme, Lexicon
from content_builder.parts_of_speech import format_part_of_speech
from content_builder.records import Sentence, Word
from content_builder.text import compute_digest, has_kanji
from content_builder.tokenizer import find_pitch_accent, tokenize_sentence


class Vocabulary:
    def __init__(
        self,
        lexicon: Lexicon,
        definition_index: DefinitionIndex,
        corpus: Corpus,
        exclusions: Exclusions,
    ) -> None:
        self.lexicon = lexicon
        self.exclusions = exclusions
        self._corpus = corpus
        self._definition_index = definition_index

    def build_word(self, lexeme: Lexeme) -> Word | None:
        """Return the published row of `lexeme`, or None without a meaning or a part of speech."""
        glosses = self.select_glosses(lexeme)
        kanji = self._select_spelling(lexeme)
        written_form = kanji or lexeme.kana
        part_of_speech = self._select_part_of_speech(lexeme, written_form)
        if not glosses or not part_of_speech:
            return None
        example = self._select_example(lexeme, written_form, glosses)
        pitch_accent = find_pitch_accent(lexeme, written_form)
        is_accent_excluded = str(pitch_accent) in self.exclusions.pitch_accents.get(lexeme.key, ())
        return Word(
            id=compute_digest(*lexeme.key),
            kanji=kanji,
            kana=lexeme.kana,
            meaning_zh=format_meaning(glosses),
            pos=part_of_speech,
            example_ja=example.japanese if example else None,
            example_zh=example.chinese if example else None,
            pitch_accent=None if is_accent_excluded else pitch_accent,
        )

    def select_glosses(self, lexeme: Lexeme) -> list[str]:
        """Return the best dictionary glosses, completed by one that the corpus attests."""
        excluded_values = self.exclusions.glosses.get(lexeme.key, ())
        occurrences = self._corpus.find_occurrences(lexeme, self._select_written_form(lexeme))
        return add_attested_gloss(
            self._definition_index.select_glosses(lexeme, excluded_values),
            self._definition_index.list_glosses(lexeme, excluded_values),
            [item.sentence.chinese for item in self._remove_excluded(lexeme, occurrences)],
        )

    def compute_frequency_key(self, lexeme: Lexeme) -> tuple[int, bool, int, str]:
        """Return a sort key: corpus count, then JMdict priority. The digest avoids kana order."""
        return (
            -self._count_occurrences(lexeme, self._select_written_form(lexeme)),
            not lexeme.entry.is_common,
            lexeme.entry.frequency_band,
            compute_digest(*lexeme.key),
        )

    def _count_occurrences(self, lexeme: Lexeme, written_form: str) -> int:
        return len(self._corpus.find_occurrences(lexeme, written_form))

    def _select_written_form(self, lexeme: Lexeme) -> str:
        return self._select_spelling(lexeme) or lexeme.kana

    def _select_spelling(self, lexeme: Lexeme) -> str | None:
        """Return the kanji. If the list or JMdict writes the word in kana, the corpus decides.

        JMdict decides for a word that the corpus has in neither form.
        """
        if lexeme.spelling and not lexeme.entry.is_usually_kana:
            return lexeme.spelling
        spelling = lexeme.key.headword
        if not has_kanji(spelling):
            return None
        kanji_count = self._count_occurrences(lexeme, spelling)
        kana_count = self._count_occurrences(lexeme, lexeme.kana)
        if kanji_count == kana_count == 0:
            return None if lexeme.entry.is_usually_kana else spelling
        return spelling if kanji_count > kana_count else None

    def _select_part_of_speech(self, lexeme: Lexeme, written_form: str) -> str:
        """Use JMdict's first sense, or the later senses if every term of the first is excluded."""
        tokens = tokenize_sentence(written_form)
        first_sense, later_senses = (
            format_part_of_speech(
                tags,
                is_nominal=all(token.is_nominal for token in tokens),
                is_plain_noun=tokens[-1].is_plain_noun,
                excluded_terms=self.exclusions.parts_of_speech.get(lexeme.key, ()),
            )
            for tags in (lexeme.entry.tags, lexeme.entry.other_tags)
        )
        return first_sense or later_senses

    def _select_example(
        self, lexeme: Lexeme, written_form: str, glosses: Sequence[str]
    ) -> Sentence | None:
        linked_examples = list(
            filter(is_usable_example, self._definition_index.get_linked_examples(lexeme))
        )
        occurrences = (
            self._corpus.find_occurrences(lexeme, written_form)
            # The tokenizer misreads some words (一日, 二十歳); their linked examples need no match.
            or [Occurrence(sentence, 0, written_form) for sentence in linked_examples]
            or self._find_compound_occurrences(lexeme, written_form, glosses)
        )
        return select_example(self._remove_excluded(lexeme, occurrences), linked_examples, glosses)

    def _find_compound_occurrences(
        self, lexeme: Lexeme, written_form: str, glosses: Sequence[str]
    ) -> list[Occurrence]:
        """Return the compounds that keep the meaning of the word: 平均 in 平均身長 (平均身高)."""
        occurrences = self._corpus.find_occurrences(lexeme, written_form, is_in_compound=True)
        return [
            occurrence
            for occurrence in occurrences
            if len(written_form) > 1 and contains_gloss(occurrence.sentence.chinese, glosses)
        ]

    def _remove_excluded(
        self, lexeme: Lexeme, occurrences: Sequence[Occurrence]
    ) -> list[Occurrence]:
        word_digests = self.exclusions.example_digests.get(lexeme.key, set())
        if WILDCARD in word_digests:
            return []
        excluded_digests = word_digests | self.exclusions.sentence_digests
        return [item for item in occurrences if item.sentence.digest not in excluded_digests]
