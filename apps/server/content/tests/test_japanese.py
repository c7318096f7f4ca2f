import pytest

from content.japanese import convert_to_simplified, count_morae, is_reading


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("経済", "经济"),
        ("図書館", "图书馆"),
        ("読む", "读む"),
        ("研究", "研究"),
        ("選挙", "选举"),
        ("衛生", "卫生"),
        ("労働", "劳动"),
        ("時々", "时时"),
    ],
)
def test_convert_to_simplified(text, expected):
    assert convert_to_simplified(text) == expected


@pytest.mark.parametrize(
    ("reading", "expected"), [("びょういん", 4), ("がっこう", 4), ("ページ", 3), ("～さん", 2)]
)
def test_count_morae(reading, expected):
    assert count_morae(reading) == expected


@pytest.mark.parametrize("text", ["ねこ", "コーヒー", "～さん", "きれい（な）", "Tシャツ"])
def test_kana_with_notation_is_reading(text):
    assert is_reading(text) is True


@pytest.mark.parametrize("text", ["", "食べる", "neko", "ね?"])
def test_kanji_romaji_and_lost_characters_are_not_readings(text):
    assert is_reading(text) is False
