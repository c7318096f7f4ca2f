"""Japanese and Mandarin sentence pairs from Tatoeba."""

from pathlib import Path

from content_builder.records import Sentence
from content_builder.text import convert_to_simplified, convert_traditional, normalize_punctuation


def parse_sentences(path: Path) -> list[Sentence]:
    sentences = []
    for line in path.read_text(encoding="utf-8").splitlines():
        _, target_language, japanese, chinese = map(normalize_punctuation, line.split("\t"))
        if target_language == "cmn_Hant":
            sentences.append(Sentence(japanese, convert_traditional(chinese)))
        elif target_language.startswith("cmn"):
            sentences.append(Sentence(japanese, convert_to_simplified(chinese)))
    return sentences
