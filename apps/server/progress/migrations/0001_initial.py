import django.core.serializers.json
import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="SyncState",
            fields=[
                (
                    "user",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        serialize=False,
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                ("last_sequence", models.PositiveBigIntegerField(default=0)),
                ("last_sequence_by_model", models.JSONField(default=dict)),
                ("record_count_by_model", models.JSONField(default=dict)),
            ],
        ),
        migrations.CreateModel(
            name="ScoreCount",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("period", models.CharField(max_length=8)),
                ("score", models.PositiveSmallIntegerField()),
                ("user_count", models.IntegerField()),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        fields=("period", "score"), name="score_count_unique_per_period"
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="BestScore",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("period", models.CharField(max_length=8)),
                ("score", models.PositiveSmallIntegerField()),
                ("achieved_at", models.DateTimeField()),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(
                        fields=["period", "-score", "achieved_at", "id"], name="best_score_rank"
                    )
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("user", "period"), name="best_score_unique_per_period"
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="Card",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("sequence", models.PositiveBigIntegerField()),
                ("updated_at", models.DateTimeField()),
                ("word_id", models.CharField(max_length=200)),
                ("book_id", models.CharField(max_length=200, null=True)),
                ("is_custom", models.BooleanField()),
                ("stage", models.PositiveSmallIntegerField()),
                ("due_at", models.DateTimeField()),
                ("correct_count", models.PositiveIntegerField()),
                ("wrong_count", models.PositiveIntegerField()),
                (
                    "state",
                    models.CharField(
                        choices=[
                            ("new", "New"),
                            ("learning", "Learning"),
                            ("review", "Review"),
                            ("mastered", "Mastered"),
                        ],
                        max_length=16,
                    ),
                ),
                ("last_answered_at", models.DateTimeField(null=True)),
                ("introduced_on", models.DateField(null=True)),
                ("in_wrong_list", models.BooleanField()),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [models.Index(fields=["user", "sequence"], name="card_user_sequence")],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("user", "word_id"), name="card_unique_per_user"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("stage__lte", 8)), name="card_stage_in_range"
                    ),
                ],
            },
        ),
        migrations.CreateModel(
            name="ChallengeScore",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("sequence", models.PositiveBigIntegerField()),
                ("updated_at", models.DateTimeField()),
                ("record_id", models.UUIDField()),
                ("score", models.PositiveSmallIntegerField()),
                ("at", models.DateTimeField()),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [
                    models.Index(fields=["user", "sequence"], name="challengescore_user_sequence")
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("user", "record_id"), name="challenge_score_unique_per_user"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("score__lte", 150)), name="challenge_score_in_range"
                    ),
                ],
            },
        ),
        migrations.CreateModel(
            name="CustomWord",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("sequence", models.PositiveBigIntegerField()),
                ("updated_at", models.DateTimeField()),
                ("record_id", models.UUIDField()),
                ("kanji", models.CharField(max_length=40, null=True)),
                ("kana", models.CharField(max_length=40)),
                ("meaning_zh", models.CharField(max_length=200)),
                ("note", models.CharField(max_length=500, null=True)),
                ("created_at", models.DateTimeField()),
                ("deleted", models.BooleanField()),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [
                    models.Index(fields=["user", "sequence"], name="customword_user_sequence")
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("user", "record_id"), name="custom_word_unique_per_user"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            ("deleted", False),
                            models.Q(
                                ("kana", ""), ("kanji", None), ("meaning_zh", ""), ("note", None)
                            ),
                            _connector="OR",
                        ),
                        name="custom_word_tombstone_has_no_text",
                    ),
                ],
            },
        ),
        migrations.CreateModel(
            name="FocusSession",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("sequence", models.PositiveBigIntegerField()),
                ("updated_at", models.DateTimeField()),
                ("record_id", models.UUIDField()),
                ("started_at", models.DateTimeField()),
                ("planned_min", models.PositiveSmallIntegerField()),
                ("actual_min", models.PositiveIntegerField()),
                ("completed", models.BooleanField()),
                (
                    "noise",
                    models.CharField(
                        choices=[
                            ("none", "None"),
                            ("rain", "Rain"),
                            ("cafe", "Cafe"),
                            ("forest", "Forest"),
                            ("waves", "Waves"),
                        ],
                        max_length=16,
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [
                    models.Index(fields=["user", "sequence"], name="focussession_user_sequence")
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("user", "record_id"), name="focus_session_unique_per_user"
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="PaperAttempt",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("sequence", models.PositiveBigIntegerField()),
                ("updated_at", models.DateTimeField()),
                ("record_id", models.UUIDField()),
                ("paper_id", models.CharField(max_length=200)),
                ("answers", models.JSONField()),
                ("section_scores", models.JSONField()),
                ("section_index", models.PositiveIntegerField()),
                ("section_started_at", models.DateTimeField(null=True)),
                ("started_at", models.DateTimeField()),
                ("submitted_at", models.DateTimeField(null=True)),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [
                    models.Index(fields=["user", "sequence"], name="paperattempt_user_sequence")
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("user", "record_id"), name="paper_attempt_unique_per_user"
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="StudyLog",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("sequence", models.PositiveBigIntegerField()),
                ("updated_at", models.DateTimeField()),
                ("record_id", models.UUIDField()),
                ("date", models.DateField()),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("study", "Study"),
                            ("listen", "Listen"),
                            ("match", "Match"),
                            ("spell", "Spell"),
                            ("challenge", "Challenge"),
                            ("paper", "Paper"),
                        ],
                        max_length=16,
                    ),
                ),
                ("new_count", models.PositiveIntegerField()),
                ("review_count", models.PositiveIntegerField()),
                ("correct", models.PositiveIntegerField()),
                ("total", models.PositiveIntegerField()),
                ("minutes", models.PositiveIntegerField()),
                ("duration_seconds", models.PositiveIntegerField()),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [
                    models.Index(fields=["user", "sequence"], name="studylog_user_sequence")
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("user", "record_id"), name="study_log_unique_per_user"
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="UserSettings",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("sequence", models.PositiveBigIntegerField()),
                ("updated_at", models.DateTimeField()),
                ("active_book_id", models.CharField(max_length=200, null=True)),
                ("daily_new_goal", models.PositiveSmallIntegerField()),
                ("speech_rate", models.FloatField()),
                ("reminder_time", models.CharField(max_length=5, null=True)),
                ("focus_min", models.PositiveSmallIntegerField()),
                ("short_break_min", models.PositiveSmallIntegerField()),
                ("long_break_min", models.PositiveSmallIntegerField()),
                ("rounds_to_long", models.PositiveSmallIntegerField()),
                ("nickname", models.CharField(blank=True, max_length=20)),
                (
                    "book_plans",
                    models.JSONField(
                        default=list, encoder=django.core.serializers.json.DjangoJSONEncoder
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "verbose_name_plural": "user settings",
                "abstract": False,
                "indexes": [
                    models.Index(fields=["user", "sequence"], name="usersettings_user_sequence")
                ],
                "constraints": [
                    models.UniqueConstraint(fields=("user",), name="user_settings_unique_per_user")
                ],
            },
        ),
    ]
