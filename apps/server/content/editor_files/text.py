"""Turns the bytes of a file into normalized text."""

import re
import unicodedata
from typing import IO

import charset_normalizer
from django.core.exceptions import ValidationError
from django.utils.text import normalize_newlines
from django.utils.translation import gettext as _

MAX_FILE_MEGABYTES = 20
MEGABYTE = 1024 * 1024
ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "utf_16_be", "gb18030"]
ZERO_WIDTH_PATTERN = re.compile(r"[\u200b\u200e\u200f\u2060\ufeff]")
HALF_WIDTH_KANA_PATTERN = re.compile(r"[\uff61-\uff9f]+")


def read_bytes(file: IO[bytes]) -> bytes:
    content = file.read(MAX_FILE_MEGABYTES * MEGABYTE + 1)
    if len(content) > MAX_FILE_MEGABYTES * MEGABYTE:
        raise ValidationError(
            _("The file is larger than %(limit)d MB."), params={"limit": MAX_FILE_MEGABYTES}
        )
    return content


def read_text(file: IO[bytes]) -> str:
    # With the default threshold, mixed Chinese and Japanese text can be rejected as noise.
    match = charset_normalizer.from_bytes(
        read_bytes(file), cp_isolation=ENCODINGS, threshold=1
    ).best()
    if match is None:
        raise ValidationError(_("The file is not text in UTF-8, UTF-16 or GB18030."))
    return str(match)


def normalize_text(text: str) -> str:
    """Remove the differences that an editor cannot see but that would change a word's id."""
    text = ZERO_WIDTH_PATTERN.sub("", normalize_newlines(text))
    text = HALF_WIDTH_KANA_PATTERN.sub(lambda match: unicodedata.normalize("NFKC", match[0]), text)
    return unicodedata.normalize("NFC", text).strip()
