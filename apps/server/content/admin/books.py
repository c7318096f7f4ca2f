from collections.abc import Sequence
from typing import Any, cast

from django import forms
from django.contrib import admin, messages
from django.core.exceptions import PermissionDenied, ValidationError
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.urls import URLPattern, path, reverse
from django.utils.html import format_html
from django.utils.translation import gettext_lazy as _

from accounts.models import User
from content.admin.downloads import build_download_response
from content.admin.export import export_book
from content.admin.fields import NormalizedCharField
from content.editor_files.books import BookFile, read_book_file
from content.editor_files.tables import TABLE_EXTENSIONS
from content.models import WordBook
from content.services import BOOK_FIELDS, get_next_book_position, save_book

MAX_DISPLAYED_ERRORS = 100


class BookForm(forms.ModelForm):  # type: ignore[type-arg]  # generic only in the stubs
    file = forms.FileField(
        label=_("Book file"),
        required=False,
        widget=forms.FileInput({"accept": ",".join(TABLE_EXTENSIONS)}),
        help_text=_(
            "XLSX, CSV or TSV with the columns kanji, kana, meaning_zh and pos, and optionally "
            "example_ja, example_zh, id, lesson and pitch_accent. It replaces all words."
        ),
    )
    allows_removal = forms.BooleanField(
        label=_("Remove the words that the file does not contain"), required=False
    )
    book_file: BookFile | None = None

    class Meta:
        model = WordBook
        fields = ("id", *BOOK_FIELDS, "position")
        field_classes = dict.fromkeys(("description", "attribution"), NormalizedCharField)
        widgets = {  # noqa: RUF012
            "description": forms.Textarea({"rows": 3, "class": "vLargeTextField"}),
            "attribution": forms.Textarea({"rows": 3, "class": "vLargeTextField"}),
        }
        help_texts = {  # noqa: RUF012
            "id": _("Lowercase letters, digits and hyphens. It cannot be changed later."),
            "series": _("The first line of the cover, such as JLPT."),
            "level": _("The second line of the cover, such as N5."),
            "position": _("Books with a lower number come first."),
            "attribution": _("Sources and licenses, shown to learners."),
        }

    def clean(self) -> None:
        super().clean()
        file = self.cleaned_data.get("file")
        if file is None:
            if not self.instance.id and not self.has_error("file"):
                self.add_error("file", _("A new book requires a file."))
            return
        if self.has_error("id") or self.has_error("category"):
            return
        book_id = self.cleaned_data.get("id", self.instance.id)
        book = WordBook(id=book_id, category=self.cleaned_data["category"])
        try:
            self.book_file = read_book_file(file, file.name, book)
        except ValidationError as error:
            self.add_error("file", ValidationError(error.messages[:MAX_DISPLAYED_ERRORS]))
            summary = _("Nothing was published. Errors in the file: %(count)d.")
            raise ValidationError(summary, params={"count": len(error.messages)}) from error
        if self.instance.id and not self.cleaned_data["allows_removal"]:
            self._refuse_removal(self.book_file)

    def _refuse_removal(self, book_file: BookFile) -> None:
        file_ids = {word.id for word in book_file.words}
        if removed_words := [
            word for word in book_file.book.words.all() if word.id not in file_ids
        ]:
            message = _(
                "The file lacks %(count)d of the book's words, such as %(word)s. "
                "To remove them, select this option and choose the file again."
            )
            params = {"count": len(removed_words), "word": removed_words[0]}
            self.add_error("allows_removal", ValidationError(message, params=params))


@admin.register(WordBook)
class BookAdmin(admin.ModelAdmin):  # type: ignore[type-arg]  # generic only in the stubs
    form = BookForm
    list_display = (
        "title",
        "id",
        "category",
        "get_access_label",
        "render_words_link",
        "version",
        "position",
    )
    list_filter = ("category", "premium")
    search_fields = ("title", "id")

    def get_fieldsets(self, request: HttpRequest, obj: WordBook | None = None) -> list[Any]:
        word_fields = ("render_published_words", "file", "allows_removal") if obj else ("file",)
        return [
            (None, {"fields": ("id", "title", "category", "premium")}),
            (_("Words"), {"fields": word_fields}),
            (
                _("Display in the app"),
                {"fields": ("series", "level", "position", "description", "attribution")},
            ),
        ]

    def get_readonly_fields(self, request: HttpRequest, obj: WordBook | None = None) -> list[str]:
        return ["id", "render_published_words"] if obj else []

    def get_changeform_initial_data(self, request: HttpRequest) -> dict[str, Any]:
        return {"position": get_next_book_position()}

    def get_deleted_objects(
        self, objs: Sequence[WordBook] | QuerySet[WordBook], request: HttpRequest
    ) -> tuple[list[Any], dict[str, int], set[str], list[str]]:
        """List only the books on the confirmation page. Its summary has the word count."""
        _objects, counts, permissions, protected = super().get_deleted_objects(objs, request)
        return list(objs), counts, permissions, protected

    def get_urls(self) -> list[URLPattern]:
        view = self.admin_site.admin_view(self.download_export)
        return [path("<slug:book_id>/export/", view, name="export_book"), *super().get_urls()]

    def download_export(self, request: HttpRequest, book_id: str) -> HttpResponse:
        if not self.has_view_permission(request):
            raise PermissionDenied
        content = export_book(get_object_or_404(WordBook, id=book_id))
        return build_download_response(content, f"{book_id}.xlsx")

    @admin.display(description=_("access"), ordering="premium")
    def get_access_label(self, book: WordBook) -> str:
        return str(_("premium") if book.premium else _("free"))

    @admin.display(description=_("word count"), ordering="word_count")
    def render_words_link(self, book: WordBook) -> str:
        url = reverse("admin:content_word_changelist", query={"book__id__exact": book.id})
        label = _("%(count)d words") % {"count": book.word_count}
        return format_html('<a href="{}">{}</a>', url, label)

    @admin.display(description=_("Published"))
    def render_published_words(self, book: WordBook) -> str:
        return format_html(
            '{} · <a href="{}">{}</a> · <a href="{}">{}</a>',
            self.render_words_link(book),
            reverse("admin:content_bookrevision_changelist", query={"book_id": book.id}),
            _("Version %(version)d") % {"version": book.version},
            reverse("admin:export_book", args=[book.id]),
            _("Export as XLSX"),
        )

    def save_model(self, request: HttpRequest, obj: WordBook, form: BookForm, change: bool) -> None:
        editor = cast(User, request.user)
        if form.book_file is None:
            save_book(obj, editor=editor)
            return
        revision = save_book(
            obj, form.book_file.words, editor=editor, source_file=form.cleaned_data["file"]
        )
        if revision is None:
            messages.info(request, str(_("The file equals the published version.")))
        else:
            message = _(
                "Published version %(version)d: %(added_count)d words added, "
                "%(changed_count)d changed, %(removed_count)d removed."
            )
            messages.success(request, message % vars(revision))
        if headers := ", ".join(form.book_file.ignored_headers):
            messages.warning(request, _("Ignored columns: %(headers)s.") % {"headers": headers})
