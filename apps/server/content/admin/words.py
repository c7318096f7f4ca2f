from typing import Any, cast

from django import forms
from django.contrib import admin
from django.core.exceptions import ValidationError
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils.html import format_html
from django.utils.translation import gettext_lazy as _

from accounts.models import User
from content.admin.fields import NormalizedCharField
from content.editor_files.books import parse_word_id
from content.models import Word
from content.services import WORD_FIELDS, delete_words, save_word


class WordForm(forms.ModelForm):  # type: ignore[type-arg]  # generic only in the stubs
    id_suffix = forms.CharField(
        label=_("identifier"),
        required=False,
        help_text=_("Needed only if another word of the book has the same kanji and kana."),
    )
    # Not the model's `order` field, whose uniqueness check would refuse an occupied position.
    position = forms.IntegerField(
        label=_("position in book"),
        required=False,
        min_value=1,
        help_text=_("The other words move to make room. Leave it empty for the last position."),
    )

    class Meta:
        model = Word
        fields = ("book", *WORD_FIELDS)
        field_classes = dict.fromkeys(
            ("kanji", "kana", "meaning_zh", "pos", "example_ja", "example_zh"), NormalizedCharField
        )
        widgets = {  # noqa: RUF012
            "kanji": forms.TextInput({"lang": "ja", "class": "vTextField"}),
            "kana": forms.TextInput({"lang": "ja", "class": "vTextField"}),
            "meaning_zh": forms.Textarea({"rows": 3, "class": "vLargeTextField"}),
            "example_ja": forms.TextInput({"lang": "ja", "class": "vLargeTextField"}),
            "example_zh": forms.TextInput({"class": "vLargeTextField"}),
        }
        help_texts = {  # noqa: RUF012
            "kanji": _("Leave it empty for a word that is written in kana."),
            "meaning_zh": _(
                "Separate senses with ；. For grammar, put the explanation on the second line."
            ),
            "pitch_accent": _("The mora after which the pitch falls, or 0 if it does not fall."),
        }

    def get_initial_for_field(self, field: forms.Field, field_name: str) -> object:
        if field_name == "position":
            return self.instance.order
        return super().get_initial_for_field(field, field_name)

    def clean(self) -> None:
        super().clean()
        if self.errors:
            return
        book = self.cleaned_data.get("book") or self.instance.book
        spelling = {"kanji": self.cleaned_data["kanji"], "kana": self.cleaned_data["kana"]}
        has_new_spelling = not spelling.keys().isdisjoint(self.changed_data)
        duplicates = book.words.filter(**spelling).exclude(id=self.instance.id)
        if has_new_spelling and not self.cleaned_data["id_suffix"] and duplicates.exists():
            self.add_error("kana", _("The book already has a word with this kanji and kana."))
        elif not self.instance.id:
            try:
                self.instance.id = self._build_unused_id(Word(book=book, **spelling))
            except ValidationError as error:
                self.add_error("id_suffix", error)

    def _build_unused_id(self, word: Word) -> str:
        suffix = self.cleaned_data["id_suffix"]
        word_id = parse_word_id(suffix, word.book) if suffix else word.build_default_id()
        if stored_word := Word.objects.filter(id=word_id).first():
            raise ValidationError(
                _("%(word)s already has the id %(id)s. Enter another id."),
                params={"word": stored_word, "id": word_id},
            )
        return word_id


@admin.register(Word)
class WordAdmin(admin.ModelAdmin):  # type: ignore[type-arg]  # generic only in the stubs
    form = WordForm
    list_display = (
        "render_headword",
        "get_gloss",
        "pos",
        "pitch_accent",
        "book",
        "lesson",
        "order",
    )
    list_filter = ("book", ("example_ja", admin.EmptyFieldListFilter), "pos")
    list_select_related = ("book",)
    search_fields = ("kanji", "kana", "meaning_zh", "search_key", "id__exact")
    search_help_text = _("Search by kanji, kana, meaning or Simplified characters.")

    def get_fieldsets(self, request: HttpRequest, obj: Word | None = None) -> list[Any]:
        return [
            (None, {"fields": ("book", "kanji", "kana", "meaning_zh", "pos", "pitch_accent")}),
            (_("Example"), {"fields": ("example_ja", "example_zh")}),
            (_("Position"), {"fields": ("lesson", "position", "id" if obj else "id_suffix")}),
        ]

    def get_readonly_fields(self, request: HttpRequest, obj: Word | None = None) -> list[str]:
        return ["id", "book"] if obj else []

    @admin.display(description=_("word"), ordering="kana")
    def render_headword(self, word: Word) -> str:
        return format_html('<span lang="ja" class="nowrap">{}</span>', word)

    @admin.display(description=_("meaning"))
    def get_gloss(self, word: Word) -> str:
        return word.meaning_zh.partition("\n")[0]

    def save_model(self, request: HttpRequest, obj: Word, form: WordForm, change: bool) -> None:
        save_word(obj, form.cleaned_data["position"], cast(User, request.user))

    def delete_model(self, request: HttpRequest, obj: Word) -> None:
        delete_words([obj.id], cast(User, request.user))

    def delete_queryset(self, request: HttpRequest, queryset: QuerySet[Word]) -> None:
        delete_words([word.id for word in queryset], cast(User, request.user))
