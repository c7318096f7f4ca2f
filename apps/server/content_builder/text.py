"""Script detection and conversion for Japanese and Chinese text."""

import hashlib
import re
import unicodedata

from opencc import OpenCC

HAN_RANGE = "\u3400-\u9fff"
KANA_RANGE = "ぁ-ゖァ-ヺ"

_KANJI_PATTERN = re.compile(f"[{HAN_RANGE}々]")
_KANA_PATTERN = re.compile(f"[{KANA_RANGE}]")
_KATAKANA_TO_HIRAGANA = {code: code - 0x60 for code in range(ord("ァ"), ord("ヶ") + 1)}
_PUNCTUATION_PATTERN = re.compile(r"\s*([?!]|,(?!\d)|(?<!\.)\.$)\s*")
_FULL_WIDTH_MARKS = {"?": "？", "!": "！", ",": "，", ".": "。"}
_PRONOUN_VARIANTS = str.maketrans("妳牠", "你它")
_TRADITIONAL_CONVERTER = OpenCC("t2s")
_TAIWAN_CONVERTER = OpenCC("tw2s")


def extract_kanji(text: str) -> str:
    return "".join(_KANJI_PATTERN.findall(text))


def has_kanji(text: str) -> bool:
    return _KANJI_PATTERN.search(text) is not None


def has_kana(text: str) -> bool:
    return _KANA_PATTERN.search(text) is not None


def normalize_width(text: str) -> str:
    return unicodedata.normalize("NFKC", text)


def normalize_punctuation(text: str) -> str:
    """Make sentence punctuation full-width. A comma inside a number is kept."""
    return _PUNCTUATION_PATTERN.sub(lambda mark: _FULL_WIDTH_MARKS[mark[1]], text.strip())


def convert_to_hiragana(text: str) -> str:
    return text.translate(_KATAKANA_TO_HIRAGANA)


def convert_traditional(text: str) -> str:
    """Convert text that is known to be Traditional Chinese to Simplified script."""
    simplified = str(_TAIWAN_CONVERTER.convert(text.replace("么", "麼")))
    return simplified.translate(_PRONOUN_VARIANTS)


def convert_to_simplified(text: str) -> str:
    """Convert text of either script. tw2s would corrupt Simplified input (显著 → 显着)."""
    return text if _TRADITIONAL_CONVERTER.convert(text) == text else convert_traditional(text)


def is_simplified(text: str) -> bool:
    """Return whether GB 2312, which has no Traditional or Japanese form, has each Han character."""
    try:
        extract_kanji(text).encode("gb2312")
    except UnicodeEncodeError:
        return False
    return True


def compute_digest(*parts: str) -> str:
    return hashlib.sha256("\t".join(parts).encode()).hexdigest()[:12]
