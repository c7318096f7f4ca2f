"""The vocabulary module of Tokyo University of Foreign Studies, as a PostgreSQL dump."""

import re
from collections import defaultdict
from pathlib import Path

from content_builder.glosses import split_glosses
from content_builder.records import Definition, Sentence
from content_builder.text import convert_traditional, has_kanji

_COPY_PATTERN = re.compile(r"^COPY (\w+) \((.*?)\) FROM stdin;\n(.*?)^\\\.$", re.M | re.S)
_READING_PATTERN = re.compile(r"【よみ】\s*(\S+)")
_NOTATION_PATTERN = re.compile(r"[（(].*?[）)]|[～\s]")

Row = dict[str, str]


def parse_definitions(path: Path) -> list[Definition]:
    tables = _parse_tables(path.read_text(encoding="utf-8"))
    headwords = {row["id"]: _split_variants(row["basic"]) for row in tables["t_word"]}
    examples = _group_examples_by_usage(tables)
    definitions = []
    for usage in tables["t_usage"]:
        reading = _READING_PATTERN.search(usage["explanation"])
        if usage["selected"] != "1" or not reading:
            continue
        readings = _split_variants(reading[1])
        lines = usage["explanation"].split("【")[0].splitlines()
        glosses = [gloss for line in lines for gloss in split_glosses(line)]
        definitions += [
            Definition(
                headword=headword,
                reading=kana,
                gloss_weights={gloss: index**-0.5 for index, gloss in enumerate(glosses, 1)},
                examples=tuple(examples[usage["usage_id"]]),
            )
            for headword in headwords[usage["word_id"]]
            for kana in (readings if has_kanji(headword) else [headword])
        ]
    return definitions


def _split_variants(text: str) -> list[str]:
    return _NOTATION_PATTERN.sub("", text).split("／")


def _parse_tables(dump: str) -> dict[str, list[Row]]:
    return {
        table: [
            dict(zip(columns.split(", "), map(_unescape_field, line.split("\t")), strict=True))
            for line in body.split("\n")[:-1]
        ]
        for table, columns, body in _COPY_PATTERN.findall(dump)
    }


def _unescape_field(field: str) -> str:
    return field.replace("\\N", "").replace("\\r", "").replace("\\n", "\n")


def _group_examples_by_usage(tables: dict[str, list[Row]]) -> dict[str, list[Sentence]]:
    sentences = {
        row["id"]: Sentence(
            re.sub(r"\s", "", row["targetlanguage"]), convert_traditional(row["trans"].strip())
        )
        for row in tables["t_instance"]
    }
    examples = defaultdict(list)
    for link in tables["t_usage_inst_rel"]:
        if link["inst_id"] in sentences:
            examples[link["usage_id"]].append(sentences[link["inst_id"]])
    return examples
