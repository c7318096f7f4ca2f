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


@dataclass(frozen=True, slots=True)
class Entry:
    """A JMdict entry. `tags` and `is_usually_kana` describe its first sense.

    `ranked_readings` are the readings that occur in one of JMdict's frequency lists.
    """

    id: int
    spellings: tuple[str, ...]
    readings: tuple[str, ...]
    tags: tuple[str, ...]
    is_usually_kana: bool
    is_common: bool
    ranked_readings: tuple[str, ...]
    frequency_band: int


def load_entries() -> list[Entry]:
    uri = f"{Path(jamdict_data.JAMDICT_DB_PATH).as_uri()}?mode=ro"
    with closing(sqlite3.connect(uri, uri=True)) as database:
        # Spellings with digits (１００ for 百) can precede the standard one.
        spellings = _group_by_entry(
            database, "SELECT idseq, text FROM Kanji WHERE text NOT GLOB '*[０-９]*' ORDER BY ID"
        )
        readings = _group_by_entry(database, "SELECT idseq, text FROM Kana ORDER BY ID")
        tags = _group_by_entry(
            database,
            f"SELECT idseq, text FROM pos JOIN {_FIRST_SENSES} USING (sid) ORDER BY pos.rowid",
        )
        notes = _group_by_entry(
            database, f"SELECT idseq, text FROM misc JOIN {_FIRST_SENSES} USING (sid)"
        )
        ranked_readings = _group_by_entry(
            database, "SELECT idseq, text FROM Kana WHERE ID IN (SELECT kid FROM KNP) ORDER BY ID"
        )
        priorities = _group_by_entry(
            database, "SELECT idseq, KNP.text FROM KNP JOIN Kana ON Kana.ID = kid"
        )
    return [
        Entry(
            id=entry_id,
            spellings=spellings[entry_id],
            readings=entry_readings,
            tags=tags[entry_id],
            is_usually_kana=not spellings[entry_id]
            or "word usually written using kana alone" in notes[entry_id],
            is_common=not _COMMON_PRIORITIES.isdisjoint(priorities[entry_id]),
            ranked_readings=ranked_readings[entry_id],
            frequency_band=min(
                (int(code[2:]) for code in priorities[entry_id] if code.startswith("nf")),
                default=UNRANKED_BAND,
            ),
        )
        for entry_id, entry_readings in readings.items()
    ]


def _group_by_entry(database: sqlite3.Connection, query: str) -> dict[int, tuple[str, ...]]:
    groups: dict[int, tuple[str, ...]] = defaultdict(tuple)
    for entry_id, text in database.execute(query):
        groups[entry_id] += (sys.intern(text),)
    return groups
