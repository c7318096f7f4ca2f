"""Converts the nested errors of a serializer to text."""

from collections.abc import Iterator

MAX_DETAIL_LENGTH = 500


def flatten_validation_errors(errors: object, path: str = "") -> Iterator[str]:
    """Yield each message in `errors` with its field, as in "sections[0].name: Too long."."""
    if isinstance(errors, dict):
        for key, child in errors.items():
            segment = f"[{key}]" if isinstance(key, int) else f".{key}"
            child_path = path if key == "non_field_errors" else path + segment
            yield from flatten_validation_errors(child, child_path)
    elif isinstance(errors, list):
        for child in errors:
            yield from flatten_validation_errors(child, path)
    else:
        yield f"{path.removeprefix('.')}: {errors}" if path else str(errors)


def format_validation_errors(errors: object) -> str:
    """Return the `detail` of an API error."""
    detail = " ".join(flatten_validation_errors(errors))[:MAX_DETAIL_LENGTH]
    # A message can quote input with a lone surrogate, which UTF-8 cannot encode.
    return detail.encode(errors="replace").decode()
