from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _

from config.validation_errors import flatten_validation_errors


def format_row_error(row_number: int, message: str, column: str | None = None) -> str:
    params = {"row": row_number, "column": column, "message": message}
    if column is None:
        return _("row %(row)d: %(message)s") % params
    return _("row %(row)d, column %(column)s: %(message)s") % params


def convert_serializer_errors(errors: object) -> ValidationError:
    return ValidationError(list(flatten_validation_errors(errors)))
