"""한국어기초사전, whose Korean senses each have a Japanese and a Chinese equivalent."""

import io
import math
import re
from collections.abc import Iterator
from pathlib import Path
from xml.etree.ElementTree import Element, iterparse

from content_builder.glosses import split_glosses
from content_builder.records import Definition
from content_builder.text import HAN_RANGE

_LEVEL_WEIGHTS = {"초급": 3.0, "중급": 2.0, "고급": 1.5}
_BARE_AMPERSAND_PATTERN = re.compile(rb"&(?!#?\w+;)")
_REPEATED_KANJI_PATTERN = re.compile(rf"([{HAN_RANGE}])\1")
_ITEM_PATTERN = re.compile("([^【】]+)(?:【(.+)】)?")


def parse_definitions(path: Path) -> Iterator[Definition]:
    # One file has an unescaped ampersand in an attribute.
    document = _BARE_AMPERSAND_PATTERN.sub(b"&amp;", path.read_bytes())
    for _, element in iterparse(io.BytesIO(document)):
        if element.tag == "LexicalEntry":
            yield from _parse_entry(element)
            element.clear()


def _read_features(element: Element) -> dict[str, str]:
    return {feature.attrib["att"]: feature.attrib["val"] for feature in element.findall("feat")}


def _parse_entry(entry: Element) -> Iterator[Definition]:
    features = _read_features(entry)
    if features.get("lexicalUnit") != "단어":
        return
    level_weight = _LEVEL_WEIGHTS.get(features.get("vocabularyLevel", ""), 1.0)
    for sense_index, sense in enumerate(entry.findall("Sense"), 1):
        # The category of an entry describes its first sense.
        topic = features.get("semanticCategory") if sense_index == 1 else None
        yield from _parse_sense(sense, level_weight / math.sqrt(sense_index), topic)


def _parse_sense(sense: Element, sense_weight: float, topic: str | None) -> Iterator[Definition]:
    equivalents = map(_read_features, sense.findall("Equivalent"))
    lemmas = {features.get("language"): features.get("lemma", "") for features in equivalents}
    chinese = lemmas.get("중국어", "")
    if "无对应" in chinese:
        return
    glosses = split_glosses(chinese)
    items = lemmas.get("일본어", "").split("。")
    for item_index, item in enumerate(items, 1):
        match = _ITEM_PATTERN.fullmatch(item.strip())
        if not match:
            continue
        item_weight = sense_weight / (item_index * len(items))
        gloss_weights = {
            gloss: item_weight / math.sqrt(gloss_index)
            for gloss_index, gloss in enumerate(glosses, 1)
        }
        for reading in match[1].split("・"):
            # The dictionary repeats a kanji (様様) where the standard spelling has 々.
            for spelling in _REPEATED_KANJI_PATTERN.sub(r"\1々", match[2] or reading).split("・"):
                yield Definition(
                    spelling, reading, gloss_weights, topic=topic if item_index == 1 else None
                )
