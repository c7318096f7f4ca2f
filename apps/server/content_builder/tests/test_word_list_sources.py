import json

import pytest

from content_builder.records import ListedWord
from content_builder.sources import genki, jlpt, kaoyan, learnjapan, minna, syllabus
from content_builder.sources.notation import parse_textbook_word
from content_builder.tests.factories import write_file


def parse_learnjapan_row(tmp_path, row):
    header = "kana,kanji,pos,desc,word,lesson,idx\n"
    return learnjapan.parse_words(write_file(tmp_path / "words.csv", header + row))


def test_jlpt_uses_the_reading_as_a_missing_headword(tmp_path):
    path = write_file(tmp_path / "n5.csv", "jmdict_seq,kana,kanji\n7,ねこ,猫\n,パン,\n")

    assert jlpt.parse_words(path) == [ListedWord("猫", "ねこ", None, 7), ListedWord("パン", "パン")]


@pytest.mark.parametrize(
    ("headword", "reading", "expected"),
    [
        ("静か［な］", "しずか（な）", ListedWord("静か", "しずか", 1)),
        ("泳ぎます I", "およぎます I", ListedWord("泳ぎます", "およぎます", 1)),
        ("夫／主人", "おっと／しゅじん", ListedWord("夫", "おっと", 1)),
        ("〜枚", "〜まい", ListedWord("枚", "まい", 1)),
        ("", "パン", ListedWord("パン", "パン", 1)),
        ("", "～さん", None),
    ],
)
def test_textbook_notation_is_removed(headword, reading, expected):
    assert parse_textbook_word(headword, reading, 1) == expected


def test_minna_reads_headword_reading_and_lesson(tmp_path):
    cards = [{"lesson": 3, "kanji": "猫", "kana": "ねこ", "mnemonic": "unused"}]
    path = write_file(tmp_path / "vocab.json", json.dumps({"cards": cards}))

    assert minna.parse_words(path) == [ListedWord("猫", "ねこ", 3)]


def test_genki_reads_headword_reading_and_lesson(tmp_path):
    path = write_file(tmp_path / "vocab.json", '[{"Kanji": "犬", "Kana": "いぬ", "Lesson": 14}]')

    assert genki.parse_words(path) == [ListedWord("犬", "いぬ", 14)]


def test_kaoyan_orders_pages_by_chapter(tmp_path):
    pages = [
        {"chapter": "十一", "rows": [["犬", "いぬ"]]},
        {"chapter": "四", "rows": [["猫", "ねこ"]]},
    ]
    path = write_file(tmp_path / "sources.json", json.dumps({"pages": pages}))

    assert kaoyan.parse_words(path) == [ListedWord("猫", "ねこ"), ListedWord("犬", "いぬ")]


def test_syllabus_replaces_the_origin_of_a_loanword_with_its_reading(tmp_path):
    path = write_file(tmp_path / "vocab.csv", "\ufeffterm,reading\n葡 pao,パン\n")

    assert syllabus.parse_words(path) == [ListedWord("パン", "パン")]


def test_learnjapan_removes_furigana_and_accent_marks(tmp_path):
    row = "こ@2ねこ@ , 子～ , 名 , unused , !子(こ)!猫(ねこ) , 007 , 1"

    assert parse_learnjapan_row(tmp_path, row) == [ListedWord("子猫", "こねこ", 7)]


def test_learnjapan_numbers_intermediate_lessons_after_elementary_ones(tmp_path):
    assert parse_learnjapan_row(tmp_path, "ねこ,猫,名,unused,!猫(ねこ),m123,1")[0].lesson == 60


def test_learnjapan_skips_proper_nouns(tmp_path):
    assert parse_learnjapan_row(tmp_path, "たに,谷,专,unused,!谷(たに),001,1") == []


def test_learnjapan_joins_an_explanation_with_an_unquoted_comma(tmp_path):
    text = "idx,lesson,expression,shortexplain,explanation\n9 , m02|m05 , ~っぽい , 像 , 甲,乙\\n丙"

    assert learnjapan.parse_grammar_notes(write_file(tmp_path / "grammar.csv", text)) == [
        learnjapan.GrammarNote("9", 50, "~っぽい", "像", "甲，乙\n丙")
    ]
