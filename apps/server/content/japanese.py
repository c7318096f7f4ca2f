"""Rules of Japanese script."""

import re

from opencc import OpenCC

KANA = "ぁ-ゖゝゞァ-ヺーヽヾ"
# A reading may contain notation, as in ～さん, きれい（な） and Tシャツ.
NOTATION = r"・～〜~（）()［］\[\]、。/／！？… 　A-Za-zＡ-Ｚａ-ｚ0-9０-９"
READING_PATTERN = re.compile(f"[{NOTATION}]*[{KANA}][{KANA}{NOTATION}]*")
MORA_PATTERN = re.compile(f"[{KANA}][ぁぃぅぇぉゃゅょゎァィゥェォャュョヮ]?")

JAPANESE_TO_TRADITIONAL = OpenCC("jp2t")
TRADITIONAL_TO_SIMPLIFIED = OpenCC("t2s")


def is_reading(text: str) -> bool:
    return READING_PATTERN.fullmatch(text) is not None


def count_morae(reading: str) -> int:
    return len(MORA_PATTERN.findall(reading))


def convert_to_simplified(text: str) -> str:
    """Return Japanese `text` as a Chinese keyboard types it: 図書館 becomes 图书馆."""
    simplified: str = TRADITIONAL_TO_SIMPLIFIED.convert(JAPANESE_TO_TRADITIONAL.convert(text))
    return simplified
