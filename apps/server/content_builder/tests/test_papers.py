from dataclasses import replace
from random import Random

import pytest

from content_builder.distractors import (
    find_meaning_distractors,
    find_reading_distractors,
    find_spelling_distractors,
)
from content_builder.lexicon import Lexicon
from content_builder.near_misses import generate_near_misses
from content_builder.papers import build_papers, build_question
from content_builder.tests.factories import build_entry, build_word

EMPTY_LEXICON = Lexicon([], [])
SCHOOL = build_word("学校", "がっこう", "学校", example_ja="学校へ行く。", example_zh="去学校。")
POOL = [
    build_word("公園", "こうえん", "公园"),
    build_word("切手", "きって", "邮票"),
    build_word("手紙", "てがみ", "信"),
]


def build_testable_words(word_count):
    pairs = ((chr(0x4E00 + index), chr(0x6000 + index)) for index in range(word_count))
    return [
        build_word(kanji, "こうこう", gloss, example_ja=f"{kanji}です。", example_zh=gloss)
        for kanji, gloss in pairs
    ]


def test_near_misses_change_vowel_length_gemination_or_voicing():
    assert set(generate_near_misses("がっこう")) == {"がっこ", "がこう", "かっこう"}


def test_near_misses_add_vowel_length_and_gemination():
    assert set(generate_near_misses("おと")) == {"おとう", "おっと", "おど"}


def test_reading_distractors_omit_every_valid_reading():
    lexicon = Lexicon([build_entry(1, "側", "がわ"), build_entry(2, "側", "かわ")], [])

    assert find_reading_distractors(build_word("側", "がわ", "边"), lexicon, Random(0)) == []


def test_reading_distractors_keep_the_okurigana():
    lexicon = Lexicon([build_entry(1, "貸す", "かす")], [])

    assert find_reading_distractors(build_word("貸す", "かす", "借"), lexicon, Random(0)) == [
        "がす"
    ]


def test_spelling_distractors_omit_a_word_that_also_has_the_reading():
    lexicon = Lexicon([build_entry(1, "家", "いえ うち")], [])
    pool = [build_word("家", "いえ", "家"), build_word("外", "そと", "外面")]

    assert find_spelling_distractors(build_word("内", "うち", "里面"), pool, lexicon) == ["外"]


def test_spelling_distractors_with_a_shared_kanji_come_first():
    word = build_word("歌手", "かしゅ", "歌手")

    assert find_spelling_distractors(word, POOL, EMPTY_LEXICON) == ["切手", "手紙", "公園"]


def test_meaning_distractors_omit_a_meaning_that_shares_a_character():
    word = build_word("議論", "ぎろん", "争论")
    pool = [build_word("口喧嘩", "くちげんか", "争吵"), POOL[0]]

    assert find_meaning_distractors(word, pool, EMPTY_LEXICON) == ["公园"]


def test_meaning_distractors_omit_a_word_that_shares_an_english_gloss():
    entries = [
        build_entry(1, "必ず", "かならず", english_glosses=("always", "without fail")),
        build_entry(2, "是非", "ぜひ", english_glosses=("without fail",)),
    ]
    word = build_word("必ず", "かならず", "一定")
    pool = [build_word(None, "ぜひ", "千万"), POOL[0]]

    assert find_meaning_distractors(word, pool, Lexicon(entries, [])) == ["公园"]


def test_reading_question_underlines_the_spelling():
    question = build_question(
        "reading", SCHOOL, [], Lexicon([build_entry(1, "学校", "がっこう")], [])
    )

    assert question["stem"] == "选出画线词语的正确读音。\n【学校】へ行く。"
    assert question["options"][question["answerIndex"]] == "がっこう"


def test_spelling_question_underlines_the_reading():
    question = build_question("spelling", SCHOOL, POOL, EMPTY_LEXICON)

    assert question["stem"] == "选出画线词语的正确写法。\n【がっこう】へ行く。"
    assert question["options"][question["answerIndex"]] == "学校"


def test_explanation_is_assembled_from_the_word():
    question = build_question("spelling", SCHOOL, POOL, EMPTY_LEXICON)

    assert question["explanation"] == "「学校」读作「がっこう」，意思是“学校”。\n句意：去学校。"


def test_meaning_question_skips_a_chinese_cognate():
    assert build_question("meaning", SCHOOL, POOL, EMPTY_LEXICON) is None


def test_question_needs_three_distractors():
    assert build_question("spelling", SCHOOL, POOL[:2], EMPTY_LEXICON) is None


def test_papers_of_a_level_test_90_different_words():
    papers = build_papers("N5", build_testable_words(90), EMPTY_LEXICON)

    sections = [section for paper in papers for section in paper["sections"]]
    assert len({item["explanation"] for section in sections for item in section["questions"]}) == 90


def test_papers_do_not_depend_on_word_order():
    words = build_testable_words(90)

    assert build_papers("N5", words, EMPTY_LEXICON) == build_papers(
        "N5", words[::-1], EMPTY_LEXICON
    )


def test_papers_fail_with_too_few_words():
    with pytest.raises(ValueError, match="section meaning needs 10 questions, got 9"):
        build_papers("N5", build_testable_words(89), EMPTY_LEXICON)


@pytest.mark.parametrize("template", ["二{}です。", "２{}です。", "お{}です。", "{}品です。"])
def test_papers_omit_a_word_inside_a_compound(template):
    word, *other_words = build_testable_words(90)
    compound_word = replace(word, example_ja=template.format(word.kanji))

    with pytest.raises(ValueError, match="needs 10 questions, got 9"):
        build_papers("N5", [compound_word, *other_words], EMPTY_LEXICON)
