import re
import unicodedata

from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _

CONTENT_ID_PATTERN = re.compile(r"[a-z0-9]+(?:[-_][a-z0-9]+)*")
# C0 and C1 controls except the line feed, and the replacement character of a failed decoding.
UNPRINTABLE_PATTERN = re.compile(r"[\x00-\x09\x0b-\x1f\x7f-\x9f\ufffd-\uffff]")
# The app shows text as it is. Exports from flashcard programs contain these tags and entities.
HTML_PATTERN = re.compile(
    r"</?(?:b|br|div|em|font|i|img|p|rt|ruby|span|strong|u)\b[^<>]{0,200}>|&(?:[a-z]{2,6}|#\d+);"
)
MAX_COVER_LINE_WIDTH = 6


def validate_content_id(value: str) -> None:
    if not CONTENT_ID_PATTERN.fullmatch(value):
        raise ValidationError(_("Use lowercase letters, digits and hyphens, as in jlpt-n5."))


def validate_plain_text(value: str) -> None:
    if match := UNPRINTABLE_PATTERN.search(value):
        raise ValidationError(
            _("Remove the unprintable character %(code_point)s at position %(position)d."),
            params={"code_point": f"U+{ord(match[0]):04X}", "position": match.end()},
        )
    if match := HTML_PATTERN.search(value):
        raise ValidationError(_("Remove the HTML markup %(markup)s."), params={"markup": match[0]})


def validate_single_line(value: str) -> None:
    if "\n" in value:
        raise ValidationError(_("Remove the line break."))
    validate_plain_text(value)


def validate_cover_line(value: str) -> None:
    validate_single_line(value)
    width = sum(2 if unicodedata.east_asian_width(character) in "WF" else 1 for character in value)
    if width > MAX_COVER_LINE_WIDTH:
        raise ValidationError(_("A cover line holds at most 6 Latin or 3 CJK characters."))
