"""Records that pass between the stages of the build."""

from dataclasses import dataclass
from typing import NamedTuple

from content_builder.text import compute_digest


class WordKey(NamedTuple):
    """The join key: the dictionary spelling of a word and its reading in hiragana."""

    headword: str
    reading: str


@dataclass(frozen=True, slots=True)
class ListedWord:
    """A row of a word list. `headword` equals `reading` when the list gives only kana."""

    headword: str
    reading: str
    lesson: int | None = None
    jmdict_id: int | None = None


@dataclass(frozen=True, slots=True)
class Sentence:
    japanese: str
    chinese: str

    @property
    def digest(self) -> str:
        return compute_digest(self.japanese, self.chinese)


@dataclass(frozen=True, slots=True)
class Definition:
    """The glosses of one source row. Weights are comparable only within that source.

    `reading` is empty if the row has a kanji headword and does not state its reading.
    """

    headword: str
    reading: str
    gloss_weights: dict[str, float]
    examples: tuple[Sentence, ...] = ()
    topic: str | None = None


@dataclass(frozen=True, slots=True)
class Word:
    """A row of a published book. The field names are the column names of the editor file."""

    id: str
    kanji: str | None
    kana: str
    meaning_zh: str
    pos: str
    example_ja: str | None = None
    example_zh: str | None = None
    lesson: int | None = None
    pitch_accent: int | None = None

    @property
    def written_form(self) -> str:
        return self.kanji or self.kana
