from collections.abc import Iterator

from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _


def format_row_error(row_number: int, message: str, column: str | None = None) -> str:
    params = {"row": row_number, "column": column, "message": message}
    if column is None:
        return _("row %(row)d: %(message)s") % params
    return _("row %(row)d, column %(column)s: %(message)s") % params


def convert_serializer_errors(errors: object) -> ValidationError:
    """Flatten nested serializer `errors` to messages such as "sections[0].name: ..."."""
    return ValidationError(list(_iterate_messages(errors, "")))


def _iterate_messages(errors: object, path: str) -> Iterator[str]:
    if isinstance(errors, dict):
        for key, child in errors.items():
            segment = f"[{key}]" if isinstance(key, int) else f".{key}"
            yield from _iterate_messages(child, path + segment.removesuffix(".non_field_errors"))
    elif isinstance(errors, list):
        for message in errors:
            yield f"{path.removeprefix('.')}: {message}" if path else str(message)
