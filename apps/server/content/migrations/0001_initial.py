import django.core.validators
import django.db.models.constraints
import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models

import content.validators


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Paper",
            fields=[
                (
                    "id",
                    models.CharField(
                        max_length=50,
                        primary_key=True,
                        serialize=False,
                        validators=[content.validators.validate_content_id],
                        verbose_name="identifier",
                    ),
                ),
                (
                    "title",
                    models.CharField(
                        max_length=60,
                        validators=[content.validators.validate_single_line],
                        verbose_name="title",
                    ),
                ),
                (
                    "kind",
                    models.CharField(
                        choices=[("past", "Past paper"), ("practice", "Practice paper")],
                        max_length=8,
                        verbose_name="kind",
                    ),
                ),
                (
                    "level",
                    models.CharField(
                        choices=[
                            ("N5", "N5"),
                            ("N4", "N4"),
                            ("N3", "N3"),
                            ("N2", "N2"),
                            ("N1", "N1"),
                        ],
                        max_length=2,
                        verbose_name="level",
                    ),
                ),
                (
                    "year",
                    models.PositiveSmallIntegerField(
                        validators=[
                            django.core.validators.MinValueValidator(1984),
                            django.core.validators.MaxValueValidator(2100),
                        ],
                        verbose_name="exam year",
                    ),
                ),
                (
                    "month",
                    models.PositiveSmallIntegerField(
                        validators=[
                            django.core.validators.MinValueValidator(1),
                            django.core.validators.MaxValueValidator(12),
                        ],
                        verbose_name="exam month",
                    ),
                ),
                ("sections", models.JSONField(verbose_name="sections")),
                (
                    "question_count",
                    models.PositiveSmallIntegerField(editable=False, verbose_name="question count"),
                ),
                (
                    "time_min",
                    models.PositiveSmallIntegerField(
                        editable=False, verbose_name="duration in minutes"
                    ),
                ),
            ],
            options={
                "verbose_name": "paper",
                "verbose_name_plural": "papers",
                "ordering": ("-level", "-year", "-month", "id"),
            },
        ),
        migrations.CreateModel(
            name="WordBook",
            fields=[
                (
                    "id",
                    models.CharField(
                        max_length=50,
                        primary_key=True,
                        serialize=False,
                        validators=[content.validators.validate_content_id],
                        verbose_name="identifier",
                    ),
                ),
                (
                    "title",
                    models.CharField(
                        max_length=60,
                        validators=[content.validators.validate_single_line],
                        verbose_name="title",
                    ),
                ),
                (
                    "category",
                    models.CharField(
                        choices=[
                            ("textbook", "Textbook"),
                            ("jlpt", "JLPT"),
                            ("grammar", "Grammar"),
                            ("exam203", "Postgraduate exam 203"),
                            ("jtest", "J.TEST"),
                            ("daily", "Daily life"),
                        ],
                        max_length=8,
                        verbose_name="category",
                    ),
                ),
                (
                    "series",
                    models.CharField(
                        blank=True,
                        max_length=6,
                        null=True,
                        validators=[content.validators.validate_cover_line],
                        verbose_name="series",
                    ),
                ),
                (
                    "level",
                    models.CharField(
                        blank=True,
                        max_length=6,
                        null=True,
                        validators=[content.validators.validate_cover_line],
                        verbose_name="level",
                    ),
                ),
                ("premium", models.BooleanField(verbose_name="premium")),
                ("description", models.TextField(max_length=1000, verbose_name="description")),
                ("attribution", models.TextField(max_length=4000, verbose_name="attribution")),
                ("position", models.PositiveSmallIntegerField(verbose_name="catalog position")),
                (
                    "word_count",
                    models.PositiveIntegerField(editable=False, verbose_name="word count"),
                ),
                ("version", models.PositiveIntegerField(editable=False, verbose_name="version")),
            ],
            options={
                "verbose_name": "word book",
                "verbose_name_plural": "word books",
                "ordering": ("position", "id"),
            },
        ),
        migrations.CreateModel(
            name="BookRevision",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("book_id", models.CharField(max_length=50, verbose_name="word book")),
                ("version", models.PositiveIntegerField(verbose_name="version")),
                ("added_count", models.PositiveIntegerField(verbose_name="words added")),
                ("changed_count", models.PositiveIntegerField(verbose_name="words changed")),
                ("removed_count", models.PositiveIntegerField(verbose_name="words removed")),
                (
                    "source_file",
                    models.FileField(
                        blank=True, upload_to="book_files/%Y/%m", verbose_name="uploaded file"
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(auto_now_add=True, verbose_name="published at"),
                ),
                (
                    "editor",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        to=settings.AUTH_USER_MODEL,
                        verbose_name="editor",
                    ),
                ),
            ],
            options={
                "verbose_name": "book revision",
                "verbose_name_plural": "book revisions",
                "ordering": ("-id",),
                "constraints": [
                    models.UniqueConstraint(
                        fields=("book_id", "version"), name="revision_version_is_unique_per_book"
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="Word",
            fields=[
                (
                    "id",
                    models.CharField(
                        editable=False,
                        max_length=100,
                        primary_key=True,
                        serialize=False,
                        verbose_name="identifier",
                    ),
                ),
                (
                    "kanji",
                    models.CharField(
                        blank=True,
                        max_length=100,
                        null=True,
                        validators=[content.validators.validate_single_line],
                        verbose_name="kanji",
                    ),
                ),
                (
                    "kana",
                    models.CharField(
                        max_length=100,
                        validators=[content.validators.validate_single_line],
                        verbose_name="kana",
                    ),
                ),
                (
                    "meaning_zh",
                    models.CharField(
                        max_length=2000,
                        validators=[content.validators.validate_plain_text],
                        verbose_name="meaning",
                    ),
                ),
                (
                    "pos",
                    models.CharField(
                        max_length=30,
                        validators=[content.validators.validate_single_line],
                        verbose_name="part of speech",
                    ),
                ),
                (
                    "example_ja",
                    models.CharField(
                        blank=True,
                        max_length=300,
                        null=True,
                        validators=[content.validators.validate_single_line],
                        verbose_name="example",
                    ),
                ),
                (
                    "example_zh",
                    models.CharField(
                        blank=True,
                        max_length=300,
                        null=True,
                        validators=[content.validators.validate_single_line],
                        verbose_name="translation",
                    ),
                ),
                (
                    "order",
                    models.PositiveIntegerField(
                        validators=[django.core.validators.MinValueValidator(1)],
                        verbose_name="position in book",
                    ),
                ),
                (
                    "lesson",
                    models.PositiveSmallIntegerField(
                        blank=True,
                        null=True,
                        validators=[django.core.validators.MaxValueValidator(999)],
                        verbose_name="lesson",
                    ),
                ),
                (
                    "pitch_accent",
                    models.PositiveSmallIntegerField(
                        blank=True, null=True, verbose_name="pitch accent"
                    ),
                ),
                ("search_key", models.TextField(editable=False, null=True)),
                (
                    "book",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="words",
                        to="content.wordbook",
                        verbose_name="word book",
                    ),
                ),
            ],
            options={
                "verbose_name": "word",
                "verbose_name_plural": "words",
                "ordering": ("book_id", "order"),
                "constraints": [
                    models.UniqueConstraint(
                        deferrable=django.db.models.constraints.Deferrable["DEFERRED"],
                        fields=("book", "order"),
                        name="word_order_is_unique_per_book",
                    )
                ],
            },
        ),
    ]
