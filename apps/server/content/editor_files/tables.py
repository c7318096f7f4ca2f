"""Reads a CSV, TSV or XLSX file as a header and rows of text."""

import csv
import io
import re
import zipfile
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import islice
from pathlib import PurePath
from typing import IO

import openpyxl
from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _
from openpyxl.utils.escape import unescape
from openpyxl.xml.constants import MAX_ROW

from content.editor_files.columns import is_header_row
from content.editor_files.errors import format_row_error
from content.editor_files.text import MEGABYTE, normalize_text, read_bytes, read_text

TABLE_EXTENSIONS = (".csv", ".tsv", ".txt", ".xlsx")
DELIMITERS = ",\t;|"
MAX_HEADER_ROW_NUMBER = 20
MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 50
MAX_UNCOMPRESSED_MEGABYTES = 100


@dataclass(frozen=True)
class Row:
    # As a spreadsheet shows it: from 1, and counting empty rows.
    number: int
    # Without the empty cells at the end, which `width` counts.
    cells: list[str]
    width: int


@dataclass(frozen=True)
class Table:
    header: Row
    rows: list[Row]


def read_table(file: IO[bytes], file_name: str) -> Table:
    extension = PurePath(file_name).suffix.lower()
    if extension not in TABLE_EXTENSIONS:
        raise ValidationError(
            _("Expected a file ending in %(extensions)s, got “%(file_name)s”."),
            params={"extensions": ", ".join(TABLE_EXTENSIONS), "file_name": file_name},
        )
    table = _read_workbook(file) if extension == ".xlsx" else _find_table(_iterate_csv_rows(file))
    if table is None:
        raise ValidationError(
            _(
                "No header in the first %(limit)d rows. Expected the columns kanji, kana, "
                "meaning_zh and pos, separated by commas, tabs, semicolons or vertical bars."
            ),
            params={"limit": MAX_HEADER_ROW_NUMBER},
        )
    return table


def _find_table(raw_rows: Iterable[Sequence[str]]) -> Table | None:
    """Return the header and the non-empty rows below it, or None if there is no header."""
    numbered_rows = enumerate(raw_rows, start=1)
    for number, cells in islice(numbered_rows, MAX_HEADER_ROW_NUMBER):
        header = _build_row(number, cells)
        if is_header_row(header.cells):
            break
    else:
        return None

    filled_rows = ((number, cells) for number, cells in numbered_rows if any(cells))
    limited_rows = list(islice(filled_rows, MAX_ROW_COUNT + 1))
    if len(limited_rows) > MAX_ROW_COUNT:
        raise ValidationError(
            _("The file has more than %(limit)d rows."), params={"limit": MAX_ROW_COUNT}
        )
    rows = (_build_row(number, cells) for number, cells in limited_rows)
    return Table(header, [row for row in rows if row.cells and row.cells != header.cells])


def _build_row(number: int, raw_cells: Sequence[str]) -> Row:
    cells = [cell and normalize_text(cell) for cell in raw_cells[:MAX_COLUMN_COUNT]]
    while cells and not cells[-1]:
        cells.pop()
    return Row(number, cells, len(raw_cells))


def _iterate_csv_rows(file: IO[bytes]) -> Iterator[list[str]]:
    lines = io.StringIO(read_text(file), newline=None)
    # The sniffer gets only the header: punctuation in a title or an example would mislead it.
    for line in islice(lines, MAX_HEADER_ROW_NUMBER):
        sample = line[:1000]
        if is_header_row(re.split(f"[{DELIMITERS}]", sample)):
            break
    else:
        return
    lines.seek(0)
    row_number = 1
    try:
        delimiter = csv.Sniffer().sniff(sample, DELIMITERS).delimiter
        for cells in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True):
            yield cells
            row_number += 1
    except csv.Error as error:
        message = _("Invalid CSV (%(error)s). Check the quotation marks.") % {"error": error}
        raise ValidationError(format_row_error(row_number, message)) from error


def _read_workbook(file: IO[bytes]) -> Table | None:
    content = io.BytesIO(read_bytes(file))
    try:
        tables_by_sheet = _read_sheets(content)
    except ValidationError:
        raise
    except Exception as error:  # openpyxl has no common exception type for a damaged file.
        raise ValidationError(
            _("The file is not a readable XLSX workbook. Save it as XLSX without a password.")
        ) from error
    if len(tables_by_sheet) > 1:
        raise ValidationError(
            _("Several sheets contain words: %(sheets)s. Merge them or hide all but one."),
            params={"sheets": ", ".join(tables_by_sheet)},
        )
    return next(iter(tables_by_sheet.values()), None)


def _read_sheets(content: IO[bytes]) -> dict[str, Table]:
    with zipfile.ZipFile(content) as archive:
        uncompressed_size = sum(entry.file_size for entry in archive.infolist())
    if uncompressed_size > MAX_UNCOMPRESSED_MEGABYTES * MEGABYTE:
        raise ValidationError(
            _("The workbook is larger than %(limit)d MB when uncompressed."),
            params={"limit": MAX_UNCOMPRESSED_MEGABYTES},
        )

    tables_by_sheet = {}
    for sheet in openpyxl.load_workbook(content, read_only=True, data_only=True).worksheets:
        # Explicit bounds replace the sheet's stored dimensions, which some programs get wrong.
        rows = sheet.iter_rows(max_row=MAX_ROW, max_col=MAX_COLUMN_COUNT, values_only=True)
        text_rows = (["" if cell is None else unescape(str(cell)) for cell in row] for row in rows)
        if sheet.sheet_state == "visible" and (table := _find_table(text_rows)):
            tables_by_sheet[sheet.title] = table
    return tables_by_sheet
