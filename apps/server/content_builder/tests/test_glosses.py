import pytest

from content_builder.glosses import format_meaning, normalize_gloss, split_glosses


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        pytest.param("书，书籍；图书、书本。", ["书", "书籍", "图书", "书本"], id="separators"),
        pytest.param("學習，什么時候", ["学习", "什么时候"], id="traditional script"),
        pytest.param("显著，什么", ["显著", "什么"], id="simplified script is unchanged"),
        pytest.param("(花、叶) 凋落", ["（花、叶）凋落"], id="short note is kept"),
        pytest.param("这个（this）", ["这个"], id="latin note is removed"),
        pytest.param("T恤，卡拉OK", ["T恤", "卡拉OK"], id="capital letters"),
        pytest.param("善于...", ["善于…"], id="ellipsis"),
        pytest.param("药，一般指毒药，有害", ["药"], id="stops at a description"),
        pytest.param("年龄、地位或资历比自己高的人", [], id="enumeration in a description"),
        pytest.param("ねこ的别名", [], id="kana"),
    ],
)
def test_split_glosses(text, expected):
    assert split_glosses(text) == expected


def test_normalize_gloss_removes_notes_and_the_final_particle():
    assert normalize_gloss("（颜色）蓝色的") == "蓝色"


@pytest.mark.parametrize(
    ("glosses", "expected"),
    [
        pytest.param(["窗户", "窗"], "窗户", id="character of an earlier gloss"),
        pytest.param(["慢慢", "慢慢地"], "慢慢", id="adverbial form"),
        pytest.param(["土", "土地"], "土；土地", id="longer word"),
    ],
)
def test_format_meaning_omits_only_redundant_glosses(glosses, expected):
    assert format_meaning(glosses) == expected
