"""Model-labelled lists of rejected candidates. They remove content and never add any."""

import csv
from collections import defaultdict
from dataclasses import dataclass, field
from pathlib import Path

from content_builder.records import WordKey

EXCLUSIONS_DIRECTORY = Path(__file__).parent
# In place of a gloss or a sentence digest, this value rejects every candidate of the word.
WILDCARD = "*"


@dataclass(frozen=True)
class Exclusions:
    glosses: dict[WordKey, set[str]] = field(default_factory=dict)
    example_digests: dict[WordKey, set[str]] = field(default_factory=dict)
    book_ids: dict[WordKey, set[str]] = field(default_factory=dict)
    pitch_accents: dict[WordKey, set[str]] = field(default_factory=dict)
    parts_of_speech: dict[WordKey, set[str]] = field(default_factory=dict)
    sentence_digests: set[str] = field(default_factory=set)
    jmdict_ids: set[int] = field(default_factory=set)
    grammar_glosses: dict[str, set[str]] = field(default_factory=dict)


def load_exclusions(directory: Path) -> Exclusions:
    return Exclusions(
        glosses=_read_values_by_word(directory / "glosses.tsv"),
        example_digests=_read_values_by_word(directory / "examples.tsv"),
        book_ids=_read_values_by_word(directory / "book_words.tsv"),
        pitch_accents=_read_values_by_word(directory / "pitch_accents.tsv"),
        parts_of_speech=_read_values_by_word(directory / "parts_of_speech.tsv"),
        sentence_digests={row[0] for row in _read_rows(directory / "sentences.tsv")},
        jmdict_ids={int(row[0]) for row in _read_rows(directory / "jmdict_entries.tsv")},
        grammar_glosses={
            note_id: set(glosses.split())
            for note_id, glosses in _read_rows(directory / "grammar_glosses.tsv")
        },
    )


def _read_rows(path: Path) -> list[list[str]]:
    with path.open(encoding="utf-8", newline="") as file:
        return list(csv.reader(file, delimiter="\t"))[1:]


def _read_values_by_word(path: Path) -> dict[WordKey, set[str]]:
    values_by_word: dict[WordKey, set[str]] = defaultdict(set)
    for headword, reading, values in _read_rows(path):
        values_by_word[WordKey(headword, reading)].update(values.split())
    return dict(values_by_word)
