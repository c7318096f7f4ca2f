import io
import unicodedata
import zipfile

import pytest
from django.core.exceptions import ValidationError

from content.tests.factories import (
    BOOK_CSV,
    build_csv,
    build_workbook,
    read_book,
    serialize_workbook,
)

pytestmark = pytest.mark.django_db

HEADER, BODY = BOOK_CSV.split("\n", 1)
ROWS = [line.split(",") for line in BOOK_CSV.splitlines()]
EXPECTED_WORDS = [
    ("図書館", "としょかん", "图书馆", "名词", "図書館へ行きます。", "去图书馆。"),
    (None, "ページ", "页；页码", "名词", None, None),
]
EQUIVALENT_FILES = {
    "tabs": BOOK_CSV.replace(",", "\t"),
    "semicolons": BOOK_CSV.replace(",", ";"),
    "vertical bars": BOOK_CSV.replace(",", "|"),
    "CRLF": BOOK_CSV.replace("\n", "\r\n"),
    "CR": BOOK_CSV.replace("\n", "\r"),
    "padded cells": BOOK_CSV.replace(",", "\u3000,\u00a0"),
    "quoted cells": "\n".join(",".join(f'"{cell}"' for cell in row) for row in ROWS),
    "header case and spaces": f"Kanji, KANA ,Meaning ZH,POS,exampleJa,example-zh\n{BODY}",
    "Chinese headers": f"汉字,假名,释义,词性,例句,译文\n{BODY}",
    "reversed columns": "\n".join(",".join(reversed(row)) for row in ROWS),
    "title above header": "N5 词汇, 第二稿\n\n" + BOOK_CSV.replace(",", ";"),
    "empty rows": BOOK_CSV.replace("\n", "\n\n,,,,,\n"),
    "repeated header": f"{BOOK_CSV}{HEADER}\n",
    "trailing separators": f"{HEADER}\n" + BODY.replace("\n", ",\n"),
    "omitted last cells": BOOK_CSV.replace("名词,,", "名词"),
    "decomposed kana": unicodedata.normalize("NFD", BOOK_CSV),
    "half-width kana": BOOK_CSV.replace("ページ", "ﾍﾟｰｼﾞ"),
    "zero-width space": BOOK_CSV.replace("ページ", "ペー\u200bジ"),
}


def read_words(content, file_name="n5.csv"):
    return [
        (word.kanji, word.kana, word.meaning_zh, word.pos, word.example_ja, word.example_zh)
        for word in read_book(content, file_name).words
    ]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "utf-16-be", "gb18030"])
def test_reads_encoding(encoding):
    assert read_words(BOOK_CSV.encode(encoding)) == EXPECTED_WORDS


@pytest.mark.parametrize("variant", EQUIVALENT_FILES)
def test_reads_equivalent_file(variant):
    assert read_words(EQUIVALENT_FILES[variant]) == EXPECTED_WORDS


def test_reads_workbook_with_title_and_empty_rows():
    workbook = build_workbook([["N5 词汇"], [], *ROWS])

    assert read_words(serialize_workbook(workbook), "N5.XLSX") == EXPECTED_WORDS


def test_skips_sheet_without_header():
    workbook = build_workbook(ROWS)
    workbook.create_sheet("说明", 0).append(["第二稿"])

    assert read_words(serialize_workbook(workbook), "n5.xlsx") == EXPECTED_WORDS


def test_skips_hidden_sheet():
    workbook = build_workbook(ROWS)
    workbook.copy_worksheet(workbook.active).sheet_state = "hidden"

    assert read_words(serialize_workbook(workbook), "n5.xlsx") == EXPECTED_WORDS


def test_reads_numeric_cells():
    workbook = build_workbook([[*ROWS[0], "id", "lesson", "pitch_accent"], [*ROWS[2], 7, 2.0, 0]])

    [word] = read_book(serialize_workbook(workbook), "n5.xlsx").words

    assert (word.id, word.lesson, word.pitch_accent) == ("n5:7", 2, 0)


def test_refuses_words_on_several_sheets():
    workbook = build_workbook(ROWS)
    workbook.copy_worksheet(workbook.active)

    with pytest.raises(ValidationError, match="Several sheets contain words: Sheet, Sheet Copy"):
        read_book(serialize_workbook(workbook), "n5.xlsx")


def test_refuses_truncated_workbook():
    content = serialize_workbook(build_workbook(ROWS))[:-100]

    with pytest.raises(ValidationError, match="not a readable XLSX workbook"):
        read_book(content, "n5.xlsx")


def test_refuses_workbook_over_100_mb_uncompressed():
    content = io.BytesIO()
    with zipfile.ZipFile(content, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(100 * 1024 * 1024 + 1))

    with pytest.raises(ValidationError, match="larger than 100 MB when uncompressed"):
        read_book(content.getvalue(), "n5.xlsx")


def test_refuses_file_over_20_mb():
    with pytest.raises(ValidationError, match="larger than 20 MB"):
        read_book(bytes(20 * 1024 * 1024 + 1))


def test_refuses_more_than_50000_rows():
    with pytest.raises(ValidationError, match="more than 50000 rows"):
        read_book(build_csv(50_001))


def test_refuses_unsupported_extension():
    with pytest.raises(ValidationError, match=r"got “n5\.xls”"):
        read_book(BOOK_CSV, "n5.xls")


def test_refuses_undecodable_bytes():
    with pytest.raises(ValidationError, match="not text in UTF-8, UTF-16 or GB18030"):
        read_book(b"\xff\xd8\xff")


@pytest.mark.parametrize("content", ["", BODY], ids=["empty", "rows only"])
def test_refuses_file_without_header(content):
    with pytest.raises(ValidationError, match="No header in the first 20 rows"):
        read_book(content)


def test_refuses_file_without_words():
    with pytest.raises(ValidationError, match="no words below its header"):
        read_book(HEADER)


def test_refuses_unclosed_quotation_mark():
    with pytest.raises(ValidationError, match="row 2: Invalid CSV"):
        read_book(f'{HEADER}\n"{BODY}')
