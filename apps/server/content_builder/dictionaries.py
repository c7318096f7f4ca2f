"""Indexes the definitions of every dictionary by word and decides which dictionaries apply."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Iterator, Mapping

from content_builder.exclusions import WILDCARD
from content_builder.lexicon import Lexeme, Lexicon
from content_builder.meanings import Candidate, DictionaryName, rank_candidates, select_candidates
from content_builder.records import Definition, Sentence, WordKey

DefinitionsByDictionary = dict[DictionaryName, list[Definition]]

# A later tier applies only to a word that has no gloss in an earlier one.
_DICTIONARY_TIERS: tuple[tuple[DictionaryName, ...], ...] = (
    ("tufs", "wiktionary", "krdict"),
    ("wiktionary_fallback",),
)


class DefinitionIndex:
    """In each method, `excluded_values` holds glosses, dictionary names or `WILDCARD`."""

    def __init__(
        self, definitions: Mapping[DictionaryName, Iterable[Definition]], lexicon: Lexicon
    ) -> None:
        # Indexed by word key and by JMdict id.
        self._definitions: dict[WordKey | int, DefinitionsByDictionary] = defaultdict(dict)
        for dictionary_name, dictionary_definitions in definitions.items():
            for definition in dictionary_definitions:
                reading = definition.reading or lexicon.infer_reading(definition.headword)
                lexeme = lexicon.find_lexeme(definition.headword, reading) if reading else None
                if lexeme and definition.gloss_weights:
                    self._add_definition(lexeme, dictionary_name, definition)

    def select_glosses(self, lexeme: Lexeme, excluded_values: Collection[str]) -> list[str]:
        for candidates in self._rank_each_tier(lexeme, excluded_values):
            if selected_candidates := select_candidates(candidates, excluded_values):
                return [candidate.gloss for candidate in selected_candidates]
        return []

    def list_glosses(self, lexeme: Lexeme, excluded_values: Collection[str]) -> list[str]:
        """Return every gloss of `lexeme` that is not excluded, best first."""
        return [
            candidate.gloss
            for candidates in self._rank_each_tier(lexeme, excluded_values)
            for candidate in candidates
            if candidate.gloss not in excluded_values
        ]

    def get_linked_examples(self, lexeme: Lexeme) -> list[Sentence]:
        """Return the sentences that TUFS wrote for `lexeme`."""
        definitions = self._definitions[lexeme.key].get("tufs", [])
        return [sentence for definition in definitions for sentence in definition.examples]

    def _add_definition(
        self, lexeme: Lexeme, dictionary_name: DictionaryName, definition: Definition
    ) -> None:
        # A kana headword that matches a kanji word can define a homophone: never in TUFS,
        # sometimes in Wiktionary and usually in krdict.
        if lexeme.spelling is None and not lexeme.entry.is_usually_kana:
            if dictionary_name == "krdict":
                return
            if dictionary_name == "wiktionary":
                dictionary_name = "wiktionary_fallback"
        for key in (lexeme.key, lexeme.entry.id):
            self._definitions[key].setdefault(dictionary_name, []).append(definition)

    def _rank_each_tier(
        self, lexeme: Lexeme, excluded_values: Collection[str]
    ) -> Iterator[list[Candidate]]:
        if WILDCARD in excluded_values:
            return
        for tier in _DICTIONARY_TIERS:
            definitions = self._find_definitions(lexeme, tier)
            yield rank_candidates(
                lexeme.key.headword,
                {name: rows for name, rows in definitions.items() if name not in excluded_values},
            )

    def _find_definitions(
        self, lexeme: Lexeme, tier: Collection[DictionaryName]
    ) -> DefinitionsByDictionary:
        """Fall back to the other spellings and readings of the same JMdict entry."""
        by_key, by_entry = (
            {name: rows for name, rows in self._definitions[key].items() if name in tier}
            for key in (lexeme.key, lexeme.entry.id)
        )
        return by_key or by_entry
