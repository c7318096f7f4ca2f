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
# The variant forms that the two conversions leave among the jōyō kanji, such as 衛 → 衞 and 働.
SIMPLIFIED_BY_VARIANT = str.maketrans(
    "衞汚菓槪擧鄕硏戸呉娯碁鑛搾姉舎呪澁緖敍粧愼疎窓値妬鬭働姫氷甁雰倂竝舗倣砲襃飜餠瞭瑠隣隷郞喩塡",
    "卫污果概举乡研户吴娱棋矿榨姊舍咒涩绪叙妆慎疏窗值妒斗动姬冰瓶氛并并铺仿炮褒翻饼了琉邻隶郎喻填",
)


def is_reading(text: str) -> bool:
    return READING_PATTERN.fullmatch(text) is not None


def count_morae(reading: str) -> int:
    return len(MORA_PATTERN.findall(reading))


def convert_to_simplified(text: str) -> str:
    """Return Japanese `text` as a Chinese keyboard types it: 図書館 becomes 图书馆."""
    simplified: str = TRADITIONAL_TO_SIMPLIFIED.convert(JAPANESE_TO_TRADITIONAL.convert(text))
    return re.sub("(.)々", r"\1\1", simplified.translate(SIMPLIFIED_BY_VARIANT))
