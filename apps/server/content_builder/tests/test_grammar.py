import pytest

from content_builder.grammar import build_grammar_word
from content_builder.grammar_text import split_lines
from content_builder.sources.learnjapan import GrammarNote


def build_card(pattern="~っぽい", summary="", explanation="", excluded=()):
    return build_grammar_word(GrammarNote("1", 1, pattern, summary, explanation), excluded)


def test_meaning_is_the_summary_followed_by_the_explanation():
    card = build_card(summary="①有点像 ②容易", explanation="名词＋っぽい \n多用于口语")

    assert card.meaning_zh == "有点像；容易\n名词＋っぽい\n多用于口语"


def test_pattern_has_a_full_width_tilde_and_no_label():
    assert build_card(pattern="~っぽい [倾向]", summary="容易").kana == "～っぽい"


@pytest.mark.parametrize(
    ("explanation", "expected_gloss"),
    [
        ("“っぽい”表示倾向，“容易……”", "容易……"),
        ("名词＋っぽい：表示某种倾向。", "表示某种倾向"),
        ("名词＋っぽい", "倾向"),
    ],
)
def test_missing_summary_is_an_excerpt_of_the_note(explanation, expected_gloss):
    card = build_card(pattern="~っぽい [倾向]", explanation=explanation)

    assert card.meaning_zh.splitlines() == [expected_gloss, explanation]


def test_excluded_gloss_is_replaced_by_the_next_excerpt():
    card = build_card(explanation="表示倾向，“孩子气”", excluded={"孩子气"})

    assert card.meaning_zh.splitlines()[0] == "表示倾向"


def test_unexplained_note_is_omitted():
    assert build_card() is None


def test_note_without_a_japanese_pattern_is_omitted():
    assert build_card(pattern="动词的分类", summary="三类") is None


def test_wildcard_exclusion_omits_the_note():
    assert build_card(summary="容易", excluded={"*"}) is None


def test_pattern_spells_the_particle_in_hiragana():
    assert build_card(pattern="~\N{KATAKANA LETTER HE}~", summary="方向").kana == "～へ～"


def test_gloss_is_converted_to_simplified_script():
    assert build_card(summary="傳聞").meaning_zh.splitlines()[0] == "传闻"


@pytest.mark.parametrize(
    ("explanation", "expected"),
    [
        pytest.param("动＋ながら 表示同时", ["动＋ながら", "表示同时"], id="space as a line break"),
        pytest.param("两种用法。1)时间", ["两种用法。", "1)时间"], id="numbered item"),
        pytest.param("[名1 物主]は", ["[名1 物主]は"], id="space inside brackets"),
        pytest.param("名词 + 动词", ["名词＋动词"], id="space after an operator"),
        pytest.param("ない->なく", ["ない→なく"], id="arrow"),
    ],
)
def test_split_lines(explanation, expected):
    assert split_lines(explanation) == expected
