"""Sentence pairs from the JEC Basic Sentence Data."""

import re
from pathlib import Path

from content_builder.records import Sentence

# The corpus writes an unspecified subject as それが, which is unnatural without a context.
_PLACEHOLDER_PATTERN = re.compile("[A-Za-zＡ-Ｚａ-ｚ〜～○]|^それら?が")


def parse_sentences(path: Path) -> list[Sentence]:
    rows = (line.split("\t") for line in path.read_text(encoding="utf-8").splitlines())
    return [
        # The corpus omits the final 。 of its Japanese sentences.
        Sentence(re.sub("(?<![。？！?!])$", "。", japanese), chinese.strip())
        for _, japanese, _, chinese in rows
        if not _PLACEHOLDER_PATTERN.search(japanese)
    ]
