"""The Japanese entries of Chinese Wiktionary."""

import gzip
import json
import re
from collections.abc import Iterator
from pathlib import Path

from content_builder.glosses import split_glosses
from content_builder.records import Definition
from content_builder.text import convert_to_simplified, has_kanji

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


def parse_definitions(path: Path) -> Iterator[Definition]:
    for headword, reading, tags, senses, *_ in json.loads(gzip.decompress(path.read_bytes())):
        if not tags or _REJECTED_TAGS.intersection(tags) or (has_kanji(headword) and not reading):
            continue
        lines = filter(None, map(_extract_gloss_line, senses))
        for sense_index, line in enumerate(lines, 1):
            spellings, text = _split_spellings(headword, line)
            gloss_weights = {
                gloss: (sense_index * gloss_index) ** -0.6
                for gloss_index, gloss in enumerate(split_glosses(text), 1)
            }
            for spelling in spellings:
                yield Definition(spelling, reading or headword, gloss_weights)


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
