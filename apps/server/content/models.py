# The API returns null for absent text, so optional text columns are nullable.
# ruff: noqa: DJ001

import hashlib
from typing import Any

from django.conf import settings
from django.core.exceptions import ValidationError
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils.translation import gettext_lazy as _

from content.japanese import count_morae, is_reading
from content.validators import (
    validate_content_id,
    validate_cover_line,
    validate_plain_text,
    validate_single_line,
)

MAX_QUESTION_COUNT = 300
MAX_QUESTION_ID_LENGTH = 64


class BookCategory(models.TextChoices):
    TEXTBOOK = "textbook", _("Textbook")
    JLPT = "jlpt", "JLPT"
    GRAMMAR = "grammar", _("Grammar")
    EXAM203 = "exam203", _("Postgraduate exam 203")
    JTEST = "jtest", "J.TEST"
    DAILY = "daily", _("Daily life")


class WordBook(models.Model):
    id = models.CharField(
        _("identifier"), primary_key=True, max_length=50, validators=[validate_content_id]
    )
    title = models.CharField(_("title"), max_length=60, validators=[validate_single_line])
    category = models.CharField(_("category"), max_length=8, choices=BookCategory)
    series = models.CharField(
        _("series"), max_length=6, null=True, blank=True, validators=[validate_cover_line]
    )
    level = models.CharField(
        _("level"), max_length=6, null=True, blank=True, validators=[validate_cover_line]
    )
    premium = models.BooleanField(_("premium"))
    description = models.TextField(_("description"), max_length=1000)
    attribution = models.TextField(_("attribution"), max_length=4000)
    position = models.PositiveSmallIntegerField(_("catalog position"))
    word_count = models.PositiveIntegerField(_("word count"), editable=False)
    version = models.PositiveIntegerField(_("version"), editable=False)

    class Meta:
        ordering = ("position", "id")
        verbose_name = _("word book")
        verbose_name_plural = _("word books")

    def __str__(self) -> str:
        return self.title


class Word(models.Model):
    """Written only by content.services, which keeps `order` at 1..word_count without gaps."""

    id = models.CharField(_("identifier"), primary_key=True, max_length=100, editable=False)
    book = models.ForeignKey(
        WordBook, models.CASCADE, related_name="words", verbose_name=_("word book"), db_index=False
    )
    kanji = models.CharField(
        _("kanji"), max_length=100, null=True, blank=True, validators=[validate_single_line]
    )
    kana = models.CharField(_("kana"), max_length=100, validators=[validate_single_line])
    meaning_zh = models.CharField(_("meaning"), max_length=2000, validators=[validate_plain_text])
    pos = models.CharField(_("part of speech"), max_length=30, validators=[validate_single_line])
    example_ja = models.CharField(
        _("example"), max_length=300, null=True, blank=True, validators=[validate_single_line]
    )
    example_zh = models.CharField(
        _("translation"), max_length=300, null=True, blank=True, validators=[validate_single_line]
    )
    order = models.PositiveIntegerField(_("position in book"), validators=[MinValueValidator(1)])
    lesson = models.PositiveSmallIntegerField(
        _("lesson"), null=True, blank=True, validators=[MaxValueValidator(999)]
    )
    pitch_accent = models.PositiveSmallIntegerField(_("pitch accent"), null=True, blank=True)
    search_key = models.TextField(null=True, editable=False)

    class Meta:
        ordering = ("book_id", "order")
        verbose_name = _("word")
        verbose_name_plural = _("words")
        constraints = (
            models.UniqueConstraint(
                fields=("book", "order"),
                name="word_order_is_unique_per_book",
                deferrable=models.Deferrable.DEFERRED,
            ),
        )

    def __str__(self) -> str:
        return f"{self.kanji}（{self.kana}）" if self.kanji else self.kana

    def build_default_id(self) -> str:
        """Return the id of a word without an explicit one. Learners' cards refer to it."""
        digest = hashlib.sha256(f"{self.kanji or ''}\t{self.kana}".encode()).hexdigest()
        return f"{self.book_id}:{digest[:12]}"

    def clean(self) -> None:
        errors = {}
        if is_reading(self.kana):
            mora_count = count_morae(self.kana)
            if self.pitch_accent is not None and self.pitch_accent > mora_count:
                errors["pitch_accent"] = _(
                    "Expected 0 to %(mora_count)d, the mora count of %(kana)s, got %(value)d."
                ) % {"mora_count": mora_count, "kana": self.kana, "value": self.pitch_accent}
        elif self.kana and self.book_id and self.book.category != BookCategory.GRAMMAR:
            errors["kana"] = _("Expected a reading in kana, got “%(value).40s”.") % {
                "value": self.kana
            }
        if self.example_zh and not self.example_ja:
            errors["example_ja"] = str(_("A translation requires an example."))
        if errors:
            raise ValidationError(errors)


class BookRevision(models.Model):
    """One version of a book. It outlives the book, so that no version number is issued twice."""

    book_id = models.CharField(_("word book"), max_length=50)
    version = models.PositiveIntegerField(_("version"))
    added_count = models.PositiveIntegerField(_("words added"))
    changed_count = models.PositiveIntegerField(_("words changed"))
    removed_count = models.PositiveIntegerField(_("words removed"))
    editor = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, verbose_name=_("editor")
    )
    source_file = models.FileField(_("uploaded file"), upload_to="book_files/%Y/%m", blank=True)
    created_at = models.DateTimeField(_("published at"), auto_now_add=True)

    class Meta:
        ordering = ("-id",)
        verbose_name = _("book revision")
        verbose_name_plural = _("book revisions")
        constraints = (
            models.UniqueConstraint(
                fields=("book_id", "version"), name="revision_version_is_unique_per_book"
            ),
        )

    def __str__(self) -> str:
        return f"{self.book_id} v{self.version}"


class PaperKind(models.TextChoices):
    PAST = "past", _("Past paper")
    PRACTICE = "practice", _("Practice paper")


class JlptLevel(models.TextChoices):
    N5 = "N5"
    N4 = "N4"
    N3 = "N3"
    N2 = "N2"
    N1 = "N1"


class Paper(models.Model):
    id = models.CharField(
        _("identifier"), primary_key=True, max_length=50, validators=[validate_content_id]
    )
    title = models.CharField(_("title"), max_length=60, validators=[validate_single_line])
    kind = models.CharField(_("kind"), max_length=8, choices=PaperKind)
    level = models.CharField(_("level"), max_length=2, choices=JlptLevel)
    year = models.PositiveSmallIntegerField(
        _("exam year"), validators=[MinValueValidator(1984), MaxValueValidator(2100)]
    )
    month = models.PositiveSmallIntegerField(
        _("exam month"), validators=[MinValueValidator(1), MaxValueValidator(12)]
    )
    # In the shape of PaperSectionSerializer.
    sections = models.JSONField(_("sections"))
    question_count = models.PositiveSmallIntegerField(_("question count"), editable=False)
    time_min = models.PositiveSmallIntegerField(_("duration in minutes"), editable=False)

    # Every paper requires an entitlement.
    premium = True

    class Meta:
        ordering = ("-level", "-year", "-month", "id")
        verbose_name = _("paper")
        verbose_name_plural = _("papers")

    def __str__(self) -> str:
        return self.title

    def save(self, **options: Any) -> None:  # noqa: ANN401
        """Store the totals, so that a list of papers does not load `sections`."""
        self.question_count = sum(len(section["questions"]) for section in self.sections)
        self.time_min = sum(section["timeMin"] for section in self.sections)
        super().save(**options)
