from django import forms

from content.editor_files.text import normalize_text


class NormalizedCharField(forms.CharField):
    """Normalizes typed text in the same way as a cell of a book file."""

    def to_python(self, value: str | None) -> str | None:
        return super().to_python(value and normalize_text(value))
