import pytest
from django.core.exceptions import ValidationError

from content.tests.factories import read_book

pytestmark = pytest.mark.django_db

HEADER = "kanji,kana,meaning_zh,pos"


def build_single_row_csv(**overrides):
    cells = {"kanji": "猫", "kana": "ねこ", "meaning_zh": "猫", "pos": "名词", **overrides}
    return ",".join(cells) + "\n" + ",".join(f'"{cell}"' for cell in cells.values())


def read_errors(content):
    with pytest.raises(ValidationError) as error_info:
        read_book(content)
    return error_info.value.messages


def test_default_id_is_digest_of_kanji_and_kana():
    assert read_book(build_single_row_csv()).words[0].id == "n5:cd77b2639247"


@pytest.mark.parametrize("cell", ["2", "２", "2.0", "②"])
def test_reads_pitch_accent_notation(cell):
    assert read_book(build_single_row_csv(pitch_accent=cell)).words[0].pitch_accent == 2


def test_reads_lesson_label():
    assert read_book(build_single_row_csv(lesson="第 12 课")).words[0].lesson == 12


def test_grammar_book_accepts_pattern_with_kanji_and_explanation():
    content = build_single_row_csv(kanji="", kana="～次第", meaning_zh="一……就\r\n接ます形词干。")

    [word] = read_book(content, category="grammar").words

    assert (word.kana, word.meaning_zh) == ("～次第", "一……就\n接ます形词干。")


def test_lists_ignored_columns():
    assert read_book(build_single_row_csv(备注="待审")).ignored_headers == ["备注"]


@pytest.mark.parametrize(
    ("column", "cell", "expected"),
    [
        ("kana", "", "This field cannot be blank."),
        ("kana", "猫", "Expected a reading in kana, got “猫”."),
        ("kanji", "猫\n犬", "Remove the line break."),
        ("meaning_zh", "#N/A", "The cell holds the formula error #N/A."),
        ("meaning_zh", "猫\x00", "Remove the unprintable character U+0000 at position 2."),
        ("meaning_zh", "猫<br>小猫", "Remove the HTML markup <br>."),
        ("kanji", "猫&nbsp;", "Remove the HTML markup &nbsp;."),
        ("pos", "名" * 31, "Ensure this value has at most 30 characters (it has 31)."),
        ("lesson", "1.5", "Expected one non-negative integer, got “1.5”."),
        ("lesson", "1000", "Ensure this value is less than or equal to 999."),
        ("pitch_accent", "⓪②", "Expected one non-negative integer, got “⓪②”."),
        ("pitch_accent", "3", "Expected 0 to 2, the mora count of ねこ, got 3."),
        ("id", "a/b", "Expected at most 40 letters, digits, dots or hyphens, got “a/b”."),
    ],
)
def test_reports_invalid_cell(column, cell, expected):
    errors = read_errors(build_single_row_csv(**{column: cell}))

    assert errors == [f"row 2, column {column}: {expected}"]


def test_reports_every_error_with_spreadsheet_row_and_header():
    errors = read_errors("第二稿\n汉字,假名,释义,词性\n猫,ねこ,,\n\n犬,,狗,名词\n")

    assert errors == [
        "row 3, column 释义: This field cannot be blank.",
        "row 3, column 词性: This field cannot be blank.",
        "row 5, column 假名: This field cannot be blank.",
    ]


def test_reports_translation_without_example():
    assert read_errors(build_single_row_csv(example_zh="有猫。")) == [
        "row 2, column example_ja: A translation requires an example."
    ]


def test_reports_duplicate_word():
    assert read_errors(f"{HEADER}\n猫,ねこ,猫,名词\n猫,ねこ,小猫,名词\n") == [
        "row 3, column kana: Duplicate of row 2. Remove one, or give each its own id."
    ]


def test_accepts_same_spelling_with_distinct_ids():
    words = read_book(f"id,{HEADER}\n1,,かける,挂,动词\n2,,かける,打电话,动词\n").words

    assert [word.id for word in words] == ["n5:1", "n5:2"]


def test_reports_lesson_missing_from_some_rows():
    assert read_errors(f"{HEADER},lesson\n猫,ねこ,猫,名词,1\n犬,いぬ,狗,名词,\n") == [
        "row 3, column lesson: Other rows have a lesson. Fill in every row, without merged cells."
    ]


@pytest.mark.parametrize("example", ["猫がいます。", ""])
def test_reports_unquoted_separator(example):
    content = f"{HEADER},example_ja\n犬,いぬ,狗,名词,\n猫,ねこ,猫,小猫,名词,{example}\n"

    assert read_errors(content) == [
        "row 3: The row has more than the header's 5 cells. "
        "Name every column, and quote text that contains the separator."
    ]


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        ("kanji,kana,pos", "Column meaning_zh (释义) is missing."),
        (f"{HEADER},假名", "Column kana (假名) is repeated."),
        (f"{HEADER},leson", "Column “leson” is unknown. Rename it to lesson or remove it."),
    ],
)
def test_reports_invalid_header(header, expected):
    assert read_errors(header) == [f"row 1: {expected}"]
