"""The Japanese entries of Chinese Wiktionary."""

import gzip
import json
import re
from collections.abc import Iterable, Iterator
from pathlib import Path
from typing import NamedTuple

from content_builder.glosses import split_glosses
from content_builder.records import Definition
from content_builder.text import KANA_RANGE, convert_to_simplified, has_kanji

# The weight of a gloss decreases with its position in the row.
_POSITION_EXPONENT = -0.6
_REJECTED_TAGS = {
    "Internet",
    "archaic",
    "character",
    "dated",
    "derogatory",
    "dialectal",
    "nidan",
    "obsolete",
    "offensive",
    "rare",
    "slang",
    "vulgar",
    "yodan",
}
_REJECTED_LABEL_PATTERN = re.compile("arch(?!it)|obs|dated|sl|vulg|derog|euph|net|rare|dial")
_REJECTED_TEXT_PATTERN = re.compile(
    "人名|姓氏|[男女]性名|旧字体|罗马字|的另一种|拼写|尚未创建|请协助|Template|===="
    "|性交|性行为|性关系|性欲|性器|性爱|做爱|色情|情欲|妓|娼|嫖|淫|强奸|阴茎|阴部|射精|自慰"
)
# On a kana headword, "【刷る】" or "刷る，摺る：" names the spellings that own the sense.
_SPELLINGS_PATTERN = re.compile(r"^(?:【(.+?)】|([^：（(]+)：)\s*(?=\S)")
_USAGE_NOTE_PATTERN = re.compile(r"^\[.*?]")
# An untagged row states its reading and word class in the text: "拝見【はいけん】\n名·他サ 拜读".
_READING_PATTERN = re.compile(f"[^【]+【([{KANA_RANGE}ー]+)】")
_WORD_CLASS = "(?:[自他]{1,2}·?(?:五|[上下]一|サ)?|形[动動]|[连連][体體]|接[头尾续]?|[名副形代感])"
_WORD_CLASSES_PATTERN = re.compile(rf"^{_WORD_CLASS}(?:[·・]{_WORD_CLASS})*(?: +|$)", re.M)


class ParsedDefinitions(NamedTuple):
    """`fallback` holds the less reliable rows: those without tags or without a reading."""

    primary: list[Definition]
    fallback: list[Definition]


def parse_definitions(paths: Iterable[Path]) -> ParsedDefinitions:
    definitions = ParsedDefinitions([], [])
    for path in paths:
        for headword, reading, tags, senses, *_ in json.loads(gzip.decompress(path.read_bytes())):
            if _REJECTED_TAGS.intersection(tags) or not senses:
                continue
            kana = reading or ("" if has_kanji(headword) else headword)
            if tags and kana:
                definitions.primary.extend(_parse_senses(headword, kana, senses))
            else:
                definitions.fallback.extend(_parse_fallback_row(headword, kana, senses))
    return definitions


def _parse_fallback_row(headword: str, reading: str, senses: list[str]) -> Iterator[Definition]:
    heading = _READING_PATTERN.match(senses[0])
    return _parse_senses(
        headword,
        reading or (heading[1] if heading else ""),
        [_WORD_CLASSES_PATTERN.sub("", sense).replace("== 日语 ==", "") for sense in senses],
    )


def _parse_senses(headword: str, reading: str, senses: list[str]) -> Iterator[Definition]:
    lines = filter(None, map(_extract_gloss_line, senses))
    for sense_index, line in enumerate(lines, 1):
        spellings, text = _split_spellings(headword, line)
        gloss_weights = {
            gloss: (sense_index * gloss_index) ** _POSITION_EXPONENT
            for gloss_index, gloss in enumerate(split_glosses(_USAGE_NOTE_PATTERN.sub("", text)), 1)
        }
        for spelling in spellings:
            yield Definition(spelling, reading, gloss_weights)


def _extract_gloss_line(sense: str) -> str | None:
    if _REJECTED_TEXT_PATTERN.search(convert_to_simplified(sense)):
        return None
    for line in sense.splitlines():
        if not has_kanji(line):
            if _REJECTED_LABEL_PATTERN.search(line):
                return None
        elif not line.rstrip().endswith(("：", "】")):
            return line
    return None


def _split_spellings(headword: str, line: str) -> tuple[list[str], str]:
    line = re.sub(f"^{re.escape(headword)}\\s*【.*?】|^.+的(?:縮寫|缩写|簡稱|简称)：", "", line)
    prefix = None if has_kanji(headword) else _SPELLINGS_PATTERN.match(line)
    if not prefix:
        return [headword], line
    return re.split(r"[，、,・/]\s*", prefix[1] or prefix[2]), line[prefix.end() :]
