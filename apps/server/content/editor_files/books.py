"""Converts the rows of a book file to validated, unsaved words."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from typing import IO

from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _
from openpyxl.cell.cell import ERROR_CODES

from content.editor_files.columns import find_column, list_header_errors, list_unknown_headers
from content.editor_files.errors import format_row_error
from content.editor_files.tables import Table, read_table
from content.models import Word, WordBook

ID_SUFFIX_PATTERN = re.compile(r"[\w.-]{1,40}")
INTEGER_PATTERN = re.compile(r"第?\s*(\d{1,9})(?:\.0+)?\s*[课課]?")
# Chinese textbooks print the pitch accent as a circled number.
CIRCLED_NUMBERS = tuple("⓪①②③④⑤⑥⑦⑧⑨⑩")


@dataclass(frozen=True)
class BookFile:
    book: WordBook
    words: list[Word]
    ignored_headers: list[str]


def read_book_file(file: IO[bytes], file_name: str, book: WordBook) -> BookFile:
    """Read the words of `book`, or raise a ValidationError that lists every invalid cell."""
    table = read_table(file, file_name)
    if errors := list_header_errors(table.header.cells):
        raise ValidationError([format_row_error(table.header.number, error) for error in errors])
    if not table.rows:
        raise ValidationError(_("The file has no words below its header."))
    words = _parse_rows(table, book)
    _restore_stored_ids(words, book)
    return BookFile(book, words, list_unknown_headers(table.header.cells))


def _parse_rows(table: Table, book: WordBook) -> list[Word]:
    columns = [find_column(header) for header in table.header.cells]
    headers_by_column = dict(zip(columns, table.header.cells, strict=True))
    records = [
        {column: cell for column, cell in zip(columns, row.cells, strict=False) if column and cell}
        for row in table.rows
    ]
    requires_lesson = any("lesson" in record for record in records)
    # A separator at the end of every row is harmless. In some rows only, it has shifted a cell.
    max_width = max(table.header.width, min(row.width for row in table.rows))

    words = []
    errors = []
    row_numbers_by_id: dict[str, int] = {}
    for row, record in zip(table.rows, records, strict=True):
        if len(row.cells) > len(columns) or row.width > max_width:
            message = _(
                "The row has more than the header's %(count)d cells. "
                "Name every column, and quote text that contains the separator."
            ) % {"count": len(columns)}
            errors.append(format_row_error(row.number, message))
            continue
        try:
            word = _parse_word(record, book, requires_lesson)
        except ValidationError as error:
            errors += [
                format_row_error(row.number, message, headers_by_column.get(column, column))
                for column, messages in error.message_dict.items()
                for message in messages
            ]
            continue
        first_row_number = row_numbers_by_id.setdefault(word.id, row.number)
        if first_row_number != row.number:
            message = _("Duplicate of row %(row)d. Remove one, or give each its own id.") % {
                "row": first_row_number
            }
            header = headers_by_column["id" if "id" in record else "kana"]
            errors.append(format_row_error(row.number, message, header))
        words.append(word)
    if errors:
        raise ValidationError(errors)
    return words


def _parse_word(record: dict[str, str], book: WordBook, requires_lesson: bool) -> Word:
    word = Word(book=book)
    errors: dict[str, list[ValidationError]] = {}
    for column, cell in record.items():
        try:
            setattr(word, column, _parse_cell(column, cell, book))
        except ValidationError as error:
            errors[column] = [error]
    if requires_lesson and "lesson" not in record:
        message = _("Other rows have a lesson. Fill in every row, without merged cells.")
        errors["lesson"] = [ValidationError(message)]
    try:
        word.full_clean(
            exclude={"id", "book", "order", "search_key", *errors},
            validate_unique=False,
            validate_constraints=False,
        )
    except ValidationError as error:
        error.update_error_dict(errors)
    if errors:
        raise ValidationError(errors)
    word.id = word.id or word.build_default_id()
    return word


def _parse_cell(column: str, cell: str, book: WordBook) -> str | int:
    if cell in ERROR_CODES:
        raise ValidationError(_("The cell holds the formula error %(value)s.") % {"value": cell})
    if column == "id":
        return parse_word_id(cell, book)
    if column in {"lesson", "pitch_accent"}:
        return _parse_integer(cell)
    return cell


def parse_word_id(suffix: str, book: WordBook) -> str:
    if not ID_SUFFIX_PATTERN.fullmatch(suffix):
        raise ValidationError(
            _("Expected at most 40 letters, digits, dots or hyphens, got “%(value).40s”."),
            params={"value": suffix},
        )
    return f"{book.id}:{suffix}"


def _parse_integer(cell: str) -> int:
    if cell in CIRCLED_NUMBERS:
        return CIRCLED_NUMBERS.index(cell)
    if match := INTEGER_PATTERN.fullmatch(cell):
        return int(match[1])
    raise ValidationError(
        _("Expected one non-negative integer, got “%(value).40s”."), params={"value": cell}
    )


def _restore_stored_ids(words: Sequence[Word], book: WordBook) -> None:
    """Give a row without an id the id of the stored word that has the same kanji and kana.

    That id differs from the default if the word was corrected in the admin or had an explicit id.
    """
    file_ids = {word.id for word in words}
    stored_words = Word.objects.filter(book_id=book.id).values_list("id", "kanji", "kana")
    stored_ids = {word_id for word_id, _kanji, _kana in stored_words}
    unmatched_ids = {
        (kanji, kana): word_id for word_id, kanji, kana in stored_words if word_id not in file_ids
    }
    for word in words:
        if word.id not in stored_ids and word.id == word.build_default_id():
            word.id = unmatched_ids.pop((word.kanji, word.kana), word.id)
