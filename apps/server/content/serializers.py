from collections import Counter
from collections.abc import Iterable
from typing import Any

from django.db.models import QuerySet
from django.utils.translation import gettext as _
from rest_framework import serializers

from content.models import (
    MAX_QUESTION_COUNT,
    MAX_QUESTION_ID_LENGTH,
    BookCategory,
    JlptLevel,
    Paper,
    PaperKind,
    Word,
    WordBook,
)
from content.validators import validate_content_id


def require_unique(values: Iterable[str], field_name: str) -> None:
    if duplicates := [value for value, count in Counter(values).items() if count > 1]:
        raise serializers.ValidationError(
            _("Values of %(field_name)s must be unique. Repeated: %(values)s.")
            % {"field_name": field_name, "values": ", ".join(duplicates)}
        )


class WordBookSerializer(serializers.Serializer[Iterable[WordBook]]):
    id = serializers.CharField()
    title = serializers.CharField()
    category = serializers.ChoiceField(BookCategory.choices)
    series = serializers.CharField(allow_null=True)
    level = serializers.CharField(allow_null=True)
    wordCount = serializers.IntegerField(source="word_count")
    premium = serializers.BooleanField()
    version = serializers.IntegerField()
    description = serializers.CharField()
    attribution = serializers.CharField()


class WordSerializer(serializers.Serializer[Word]):
    id = serializers.CharField()
    bookId = serializers.CharField(source="book_id")
    kanji = serializers.CharField(allow_null=True)
    kana = serializers.CharField()
    meaningZh = serializers.CharField(source="meaning_zh")
    pos = serializers.CharField()
    exampleJa = serializers.CharField(source="example_ja", allow_null=True)
    exampleZh = serializers.CharField(source="example_zh", allow_null=True)
    order = serializers.IntegerField(help_text="Position in the book, from 1.")
    lesson = serializers.IntegerField(allow_null=True)
    pitchAccent = serializers.IntegerField(source="pitch_accent", allow_null=True)
    searchKey = serializers.CharField(
        source="search_key", allow_null=True, help_text="`kanji` in Simplified characters."
    )


def serialize_words(words: QuerySet[Word]) -> list[dict[str, Any]]:
    """Return `WordSerializer(words, many=True).data` without instantiating a model per row."""
    columns = {name: str(field.source) for name, field in WordSerializer().fields.items()}
    return [dict(zip(columns, row, strict=True)) for row in words.values_list(*columns.values())]


class WordPageQuerySerializer(serializers.Serializer[None]):
    page = serializers.IntegerField(min_value=1, default=1)


class WordPageSerializer(serializers.Serializer[None]):
    version = serializers.IntegerField()
    page = serializers.IntegerField()
    pageCount = serializers.IntegerField()
    words = WordSerializer(many=True)


class PaperQuestionSerializer(serializers.Serializer[dict[str, Any]]):
    id = serializers.CharField(max_length=MAX_QUESTION_ID_LENGTH)
    passage = serializers.CharField(max_length=5000, allow_null=True)
    stem = serializers.CharField(max_length=1000)
    options = serializers.ListField(
        child=serializers.CharField(max_length=300), min_length=4, max_length=4
    )
    answerIndex = serializers.IntegerField(min_value=0, max_value=3)
    explanation = serializers.CharField(max_length=2000)

    def validate_options(self, options: list[str]) -> list[str]:
        require_unique(options, "options")
        return options


class PaperSectionSerializer(serializers.Serializer[dict[str, Any]]):
    name = serializers.CharField(max_length=40)
    timeMin = serializers.IntegerField(min_value=1, max_value=180)
    questions = serializers.ListField(child=PaperQuestionSerializer(), min_length=1)


class PaperSerializer(serializers.ModelSerializer[Paper]):
    # Declared without the model's uniqueness check: publishing replaces a paper of the same id.
    id = serializers.CharField(max_length=50, validators=[validate_content_id])
    kind = serializers.ChoiceField(PaperKind.choices)
    level = serializers.ChoiceField(JlptLevel.choices)
    premium = serializers.BooleanField()
    sections = serializers.ListField(child=PaperSectionSerializer(), min_length=1, max_length=10)

    class Meta:
        model = Paper
        fields = ("id", "title", "kind", "level", "year", "month", "premium", "sections")

    def validate_premium(self, premium: bool) -> bool:
        if not premium:
            raise serializers.ValidationError(_("Expected true: every paper is premium."))
        return premium

    def validate_sections(self, sections: list[dict[str, Any]]) -> list[dict[str, Any]]:
        """An attempt stores its scores by section name and its answers by question id."""
        question_ids = [question["id"] for section in sections for question in section["questions"]]
        if len(question_ids) > MAX_QUESTION_COUNT:
            raise serializers.ValidationError(
                _("Expected at most %(limit)d questions, got %(count)d.")
                % {"limit": MAX_QUESTION_COUNT, "count": len(question_ids)}
            )
        require_unique((section["name"] for section in sections), "name")
        require_unique(question_ids, "questions.id")
        return sections

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["kind"] == PaperKind.PRACTICE and "真题" in attrs["title"]:
            raise serializers.ValidationError(
                {"title": _("The title of a practice paper must not contain 真题.")}
            )
        return attrs


class PaperSummarySerializer(serializers.Serializer[Iterable[Paper]]):
    id = serializers.CharField()
    title = serializers.CharField()
    kind = serializers.ChoiceField(PaperKind.choices)
    level = serializers.ChoiceField(JlptLevel.choices)
    year = serializers.IntegerField()
    month = serializers.IntegerField()
    premium = serializers.BooleanField()
    questionCount = serializers.IntegerField(source="question_count")
    timeMin = serializers.IntegerField(source="time_min")
