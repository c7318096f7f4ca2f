"""Reads the JMdict entries that the jamdict-data package ships as a SQLite database."""

import sqlite3
import sys
from collections import defaultdict
from contextlib import closing
from dataclasses import dataclass
from pathlib import Path

import jamdict_data

# JMdict ranks words in 48 bands of 500 by newspaper frequency.
UNRANKED_BAND = 49

_COMMON_PRIORITIES = {"ichi1", "news1", "spec1", "spec2", "gai1"}
_FIRST_SENSES = "(SELECT MIN(ID) AS sid, idseq FROM Sense GROUP BY idseq)"
# Spellings in digits (１００) or Latin letters (ＦＡＸ) can precede the standard one.
_SPELLINGS_QUERY = (
    "SELECT idseq, text FROM Kanji"
    " WHERE text NOT GLOB '*[０-９]*' AND text GLOB '*[^Ａ-Ｚａ-ｚ]*' ORDER BY ID"
)
_READINGS_QUERY = "SELECT idseq, text FROM Kana ORDER BY ID"
_RANKED_READINGS_QUERY = (
    "SELECT idseq, text FROM Kana WHERE ID IN (SELECT kid FROM KNP) ORDER BY ID"
)
_PRIORITIES_QUERY = "SELECT idseq, KNP.text FROM KNP JOIN Kana ON Kana.ID = kid"
_FIRST_SENSE_TAGS_QUERY = (
    f"SELECT idseq, text FROM pos JOIN {_FIRST_SENSES} USING (sid) ORDER BY pos.rowid"
)
_FIRST_SENSE_NOTES_QUERY = f"SELECT idseq, text FROM misc JOIN {_FIRST_SENSES} USING (sid)"
_ALL_TAGS_QUERY = "SELECT idseq, text FROM pos JOIN Sense ON Sense.ID = sid ORDER BY pos.rowid"
_ENGLISH_GLOSSES_QUERY = "SELECT idseq, text FROM SenseGloss JOIN Sense ON Sense.ID = sid"


@dataclass(frozen=True, slots=True)
class Entry:
    """A JMdict entry. `tags` and `is_usually_kana` describe its first sense.

    `other_tags` holds the tags that only its later senses have.
    `ranked_readings` are the readings that occur in one of JMdict's frequency lists.
    `english_glosses` identify synonyms and are never published.
    """

    id: int
    spellings: tuple[str, ...]
    readings: tuple[str, ...]
    tags: tuple[str, ...]
    other_tags: tuple[str, ...]
    is_usually_kana: bool
    is_common: bool
    ranked_readings: tuple[str, ...]
    frequency_band: int
    english_glosses: tuple[str, ...]


def load_entries() -> list[Entry]:
    uri = f"{Path(jamdict_data.JAMDICT_DB_PATH).as_uri()}?mode=ro"
    with closing(sqlite3.connect(uri, uri=True)) as database:
        spellings = _group_by_entry(database, _SPELLINGS_QUERY)
        readings = _group_by_entry(database, _READINGS_QUERY)
        ranked_readings = _group_by_entry(database, _RANKED_READINGS_QUERY)
        priorities = _group_by_entry(database, _PRIORITIES_QUERY)
        tags = _group_by_entry(database, _FIRST_SENSE_TAGS_QUERY)
        notes = _group_by_entry(database, _FIRST_SENSE_NOTES_QUERY)
        all_tags = _group_by_entry(database, _ALL_TAGS_QUERY)
        english_glosses = _group_by_entry(database, _ENGLISH_GLOSSES_QUERY)
    return [
        Entry(
            id=entry_id,
            spellings=spellings[entry_id],
            readings=entry_readings,
            tags=tags[entry_id],
            other_tags=tuple(tag for tag in all_tags[entry_id] if tag not in tags[entry_id]),
            is_usually_kana=not spellings[entry_id]
            or "word usually written using kana alone" in notes[entry_id],
            is_common=not _COMMON_PRIORITIES.isdisjoint(priorities[entry_id]),
            ranked_readings=ranked_readings[entry_id],
            frequency_band=min(
                (int(code[2:]) for code in priorities[entry_id] if code.startswith("nf")),
                default=UNRANKED_BAND,
            ),
            english_glosses=english_glosses[entry_id],
        )
        for entry_id, entry_readings in readings.items()
    ]


def _group_by_entry(database: sqlite3.Connection, query: str) -> dict[int, tuple[str, ...]]:
    groups: dict[int, tuple[str, ...]] = defaultdict(tuple)
    for entry_id, text in database.execute(query):
        groups[entry_id] += (sys.intern(text),)
    return groups
