"""Converts catalog.toml to validated, unsaved books."""

import tomllib
from typing import IO, Any

from django.conf import settings
from django.core.exceptions import ValidationError
from rest_framework import serializers

from content.editor_files.errors import convert_serializer_errors
from content.editor_files.text import read_text
from content.models import WordBook
from content.serializers import require_unique
from content.services import BOOK_FIELDS
from content.validators import validate_content_id


class CatalogBookSerializer(serializers.ModelSerializer[WordBook]):
    # Declared without the model's uniqueness check: publishing replaces a book of the same id.
    id = serializers.CharField(max_length=50, validators=[validate_content_id])

    class Meta:
        model = WordBook
        fields = ("id", *BOOK_FIELDS)

    def to_internal_value(self, data: dict[str, Any]) -> dict[str, Any]:
        fields: dict[str, Any] = super().to_internal_value(data)
        if unknown_keys := [key for key in data if key not in self.fields]:
            raise serializers.ValidationError({key: ["Unknown key."] for key in unknown_keys})
        return {name: None if value == "" else value for name, value in fields.items()}


class CatalogSerializer(serializers.Serializer[None]):
    sample = serializers.BooleanField(default=False)
    books = serializers.ListField(child=CatalogBookSerializer())

    def validate_sample(self, is_sample: bool) -> bool:
        if is_sample and not settings.ALLOW_SAMPLE_CONTENT:
            raise serializers.ValidationError(
                "Sample content is test data, and ALLOW_SAMPLE_CONTENT is False."
            )
        return is_sample

    def validate_books(self, books: list[dict[str, Any]]) -> list[dict[str, Any]]:
        require_unique((book["id"] for book in books), "id")
        return books


def read_catalog_file(file: IO[bytes]) -> list[WordBook]:
    try:
        serializer = CatalogSerializer(data=tomllib.loads(read_text(file)))
    except tomllib.TOMLDecodeError as error:
        raise ValidationError(f"Invalid TOML: {error}") from error
    if not serializer.is_valid():
        raise convert_serializer_errors(serializer.errors)
    return [WordBook(**fields) for fields in serializer.validated_data["books"]]
