"""Identifies the dictionary word behind a headword and a reading, so that sources can be joined."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass

from content_builder.jmdict import Entry
from content_builder.parts_of_speech import (
    GODAN_VERB,
    ICHIDAN_VERB,
    IRREGULAR_VERB,
    NA_ADJECTIVE,
    NOUN,
    get_main_terms,
)
from content_builder.records import WordKey
from content_builder.text import convert_to_hiragana, extract_kanji, has_kanji, normalize_width

# Listed ending, dictionary ending, and the part of speech that the result must have.
_DEINFLECTION_RULES = [
    ("します", "する", IRREGULAR_VERB),
    *(
        (f"{stem_ending}ます", ending, GODAN_VERB)
        for stem_ending, ending in zip("いきぎしちにびみり", "うくぐすつぬぶむる", strict=True)
    ),
    ("ます", "る", ICHIDAN_VERB),
    ("います", "る", GODAN_VERB),
    ("します", "", NOUN),
    ("します", "", IRREGULAR_VERB),
    ("する", "", IRREGULAR_VERB),
    ("だ", "", NA_ADJECTIVE),
]
# The rules cannot derive 来る, and they derive the literary 足る before 足りる.
_IRREGULAR_FORMS = {
    ("来ます", "きます"): ("来る", "くる"),
    ("足ります", "たります"): ("足りる", "たりる"),
}
_MIN_STEM_LENGTH = 2


@dataclass(frozen=True, slots=True)
class Lexeme:
    """One spelling and reading of a JMdict entry. `spelling` is None for a kana headword."""

    entry: Entry
    spelling: str | None
    kana: str

    @property
    def key(self) -> WordKey:
        if not self.entry.spellings:
            # Variants such as コンピュータ and コンピューター share one key.
            return WordKey(self.entry.readings[0], convert_to_hiragana(self.entry.readings[0]))
        spelling = None if self.entry.is_usually_kana else self.spelling
        return WordKey(spelling or self.entry.spellings[0], convert_to_hiragana(self.kana))

    @property
    def is_main_form(self) -> bool:
        return self.kana == self.entry.readings[0] and self._has_main_spelling

    @property
    def _has_main_spelling(self) -> bool:
        return self.spelling is None or self.spelling == self.entry.spellings[0]

    def standardize_reading(self) -> "Lexeme":
        """Replace an obscure reading of a kanji word (墓地 as はかち) with the usual one."""
        readings = self.entry.ranked_readings
        if self.spelling and self._has_main_spelling and readings and self.kana not in readings:
            return Lexeme(self.entry, self.spelling, readings[0])
        return self


class Lexicon:
    def __init__(self, entries: Iterable[Entry], preferred_ids: Iterable[int]) -> None:
        """`preferred_ids` decides between the homophones of a kana headword; earlier ids win."""
        self._ranks = {entry_id: rank for rank, entry_id in enumerate(dict.fromkeys(preferred_ids))}
        self._entries_by_form: dict[str, tuple[Entry, ...]] = defaultdict(tuple)
        for entry in entries:
            for form in (*entry.spellings, *entry.readings):
                self._entries_by_form[form] += (entry,)

    def has_form(self, form: str) -> bool:
        return form in self._entries_by_form

    def get_readings(self, spelling: str) -> set[str]:
        """Return, in hiragana, every reading of every entry that has `spelling`."""
        entries = self._entries_by_form.get(spelling, ())
        return {convert_to_hiragana(reading) for entry in entries for reading in entry.readings}

    def get_english_glosses(self, form: str) -> set[str]:
        """Return every English gloss of every entry that has `form`."""
        entries = self._entries_by_form.get(form, ())
        return {gloss for entry in entries for gloss in entry.english_glosses}

    def infer_reading(self, spelling: str) -> str | None:
        """Return the usual reading of `spelling`, or None if it has several (札: さつ, ふだ)."""
        entries = _prefer_common(self._entries_by_form.get(spelling, ()))
        return entries[0].readings[0] if len(entries) == 1 else None

    def find_lexeme(
        self, headword: str, reading: str, jmdict_id: int | None = None
    ) -> Lexeme | None:
        """Return the dictionary form of a word, or None if it is unknown or ambiguous."""
        forms = _generate_dictionary_forms(normalize_width(headword), normalize_width(reading))
        for form, kana, required_term in forms:
            entries = [
                entry
                for entry in self._entries_by_form.get(form, ())
                if _find_reading(entry, kana)
                and (required_term is None or required_term in get_main_terms(entry.tags))
            ]
            # A list's id of an uncommon entry is usually a mistake (ボタン as 牡丹).
            entries = _prefer_common(entries)
            entries = [entry for entry in entries if entry.id == jmdict_id] or entries
            if entries and has_kanji(form):
                return self._select_by_spelling(entries, form, kana)
            if entries:
                return self._select_by_kana(entries, form)
        return None

    def _get_rank(self, entry: Entry) -> int:
        return self._ranks.get(entry.id, len(self._ranks))

    def _select_by_spelling(self, entries: list[Entry], form: str, kana: str) -> Lexeme:
        entry = min(entries, key=self._get_rank)
        # JMdict lists the standard spelling before its variants.
        spelling = next(spelling for spelling in entry.spellings if _are_variants(spelling, form))
        return Lexeme(entry, spelling, _find_reading(entry, kana))

    def _select_by_kana(self, entries: list[Entry], kana: str) -> Lexeme | None:
        if len(entries) > 1:
            entries = [entry for entry in entries if entry.is_usually_kana]
        return Lexeme(min(entries, key=self._get_rank), None, kana) if entries else None


def _prefer_common(entries: Sequence[Entry]) -> list[Entry]:
    return [entry for entry in entries if entry.is_common] or list(entries)


def _are_variants(spelling: str, other_spelling: str) -> bool:
    """Return whether two spellings differ only in what they write in kana (終る, さ来週)."""
    kanji, other_kanji = set(extract_kanji(spelling)), set(extract_kanji(other_spelling))
    return kanji <= other_kanji or other_kanji <= kanji


def _find_reading(entry: Entry, kana: str) -> str:
    """Return the reading of `entry` that equals `kana` in either syllabary, or ""."""
    hiragana = convert_to_hiragana(kana)
    return next((item for item in entry.readings if convert_to_hiragana(item) == hiragana), "")


def _generate_dictionary_forms(
    headword: str, reading: str
) -> Iterator[tuple[str, str, str | None]]:
    headword, reading = _IRREGULAR_FORMS.get((headword, reading), (headword, reading))
    yield headword, reading, None
    for ending, replacement, required_term in _DEINFLECTION_RULES:
        if headword.endswith(ending) and reading.endswith(ending):
            form = headword.removesuffix(ending) + replacement
            if len(form) >= _MIN_STEM_LENGTH:
                yield form, reading.removesuffix(ending) + replacement, required_term
    # Some lists append する to the reading only.
    yield headword, reading.removesuffix("する"), IRREGULAR_VERB
