"""Writes the editor files that `manage.py publish_content` reads."""

import csv
import json
import tomllib
from collections.abc import Iterable, Mapping
from dataclasses import astuple, fields
from pathlib import Path

from content_builder.papers import Paper
from content_builder.records import Word

CATALOG_PATH = Path(__file__).with_name("catalog.toml")


def write_content(
    output_directory: Path, books: Mapping[str, Iterable[Word]], papers: Iterable[Paper]
) -> None:
    """Overwrite the files of this build. Other files in `output_directory` are kept."""
    (output_directory / "papers").mkdir(parents=True, exist_ok=True)
    (output_directory / "catalog.toml").write_text(_format_catalog(), encoding="utf-8")
    for book_id, words in books.items():
        with (output_directory / f"{book_id}.csv").open("w", encoding="utf-8", newline="") as file:
            writer = csv.writer(file, lineterminator="\n")
            writer.writerow(field.name for field in fields(Word))
            writer.writerows(astuple(word) for word in words)
    for paper in papers:
        document = json.dumps(paper, ensure_ascii=False, indent=2)
        (output_directory / "papers" / f"{paper['id']}.json").write_text(document, encoding="utf-8")


def _format_catalog() -> str:
    catalog = tomllib.loads(CATALOG_PATH.read_text(encoding="utf-8"))
    lines = []
    for book in catalog["books"]:
        if book["category"] != "grammar":
            book["attribution"] += catalog["dictionary_attribution"]
        # JSON strings and booleans are valid TOML values.
        values = (f"{key} = {json.dumps(value, ensure_ascii=False)}" for key, value in book.items())
        lines += ["[[books]]", *values, ""]
    return "\n".join(lines)
