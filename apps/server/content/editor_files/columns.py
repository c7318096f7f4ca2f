"""The columns of a book file and the headers that name them."""

import difflib
import re
import unicodedata
from collections.abc import Iterable, Sequence

from django.utils.translation import gettext as _

CHINESE_HEADERS = {
    "id": "编号",
    "kanji": "汉字",
    "kana": "假名",
    "meaning_zh": "释义",
    "pos": "词性",
    "example_ja": "例句",
    "example_zh": "译文",
    "lesson": "课次",
    "pitch_accent": "声调",
}
REQUIRED_COLUMNS = ("kanji", "kana", "meaning_zh", "pos")


def _normalize_header(header: str) -> str:
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", header)).lower()


COLUMNS_BY_HEADER = {
    _normalize_header(header): column
    for column, chinese_header in CHINESE_HEADERS.items()
    for header in (column, chinese_header)
}


def find_column(header: str) -> str | None:
    """Return the column that `header` names, ignoring case, spaces and punctuation."""
    return COLUMNS_BY_HEADER.get(_normalize_header(header))


def is_header_row(cells: Iterable[str]) -> bool:
    """Two column names tell a header, even an incomplete one, from a title above it."""
    return len({find_column(cell) for cell in cells} - {None}) >= 2


def list_unknown_headers(headers: Sequence[str]) -> list[str]:
    return [header for header in headers if header and find_column(header) is None]


def list_header_errors(headers: Sequence[str]) -> list[str]:
    columns = [find_column(header) for header in headers]
    errors = []
    for column, chinese_header in CHINESE_HEADERS.items():
        params = {"column": column, "chinese_header": chinese_header}
        if column in REQUIRED_COLUMNS and column not in columns:
            errors.append(_("Column %(column)s (%(chinese_header)s) is missing.") % params)
        if columns.count(column) > 1:
            errors.append(_("Column %(column)s (%(chinese_header)s) is repeated.") % params)

    # Ignoring a misspelled header would erase its column from the published words.
    absent_headers = [name for name, column in COLUMNS_BY_HEADER.items() if column not in columns]
    for header in list_unknown_headers(headers):
        if matches := difflib.get_close_matches(_normalize_header(header), absent_headers):
            errors.append(
                _("Column “%(header)s” is unknown. Rename it to %(column)s or remove it.")
                % {"header": header, "column": COLUMNS_BY_HEADER[matches[0]]}
            )
    return errors
