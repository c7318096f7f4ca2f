"""Restores the line breaks of a grammar explanation and normalises its notation."""

import re

from content_builder.text import HAN_RANGE

# The elementary notes have an ASCII space in place of each line break. A space inside brackets
# or after an operator or a list marker is not a line break.
_LINE_BREAK_PATTERN = re.compile(
    r"(?<![\s+＋→：，、;※①-⑨])(?<!\d[).）])(?<! の)　* [ 　]*"
    rf"(?=[{HAN_RANGE}“～]|[AB][：は]|\d[)）])(?![^[【［\n]*[]】］])"
    r"|(?<=[。；])(?=\d\)|接续：)|(?<=[。”]) (?=\[)"
)
_SUBSTITUTIONS = [
    (re.compile("ー＞|->"), "→"),
    (re.compile("“(?=。)"), "”"),
    (re.compile(r" *\+ *| *＋ *"), "＋"),
    (re.compile(" *; *"), "；"),
    (re.compile(" *([，：；]) *"), r"\1"),
    (re.compile(r"\s{2,}"), " "),
    (re.compile("[，；]$"), ""),
]


def normalize_tildes(text: str) -> str:
    return re.sub("[~〜]", "～", text)


def split_lines(explanation: str) -> list[str]:
    text = _LINE_BREAK_PATTERN.sub("\n", normalize_tildes(explanation))
    return [_normalize_notation(line.strip()) for line in text.splitlines()]


def _normalize_notation(line: str) -> str:
    for pattern, replacement in _SUBSTITUTIONS:
        line = pattern.sub(replacement, line)
    return line
