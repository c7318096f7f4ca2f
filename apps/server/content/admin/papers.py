import json
from typing import Any

from django import forms
from django.contrib import admin
from django.core.exceptions import ValidationError
from django.forms.fields import InvalidJSONInput
from django.http import HttpRequest
from django.template.loader import render_to_string
from django.utils.translation import gettext_lazy as _

from content.editor_files.papers import parse_paper, read_paper_file
from content.models import Paper
from content.publishing import PAPER_FIELDS


class IndentedJsonField(forms.JSONField):
    def prepare_value(self, value: object) -> str:
        if isinstance(value, InvalidJSONInput):
            return value
        return json.dumps(value, ensure_ascii=False, indent=2)


class PaperUploadForm(forms.ModelForm):  # type: ignore[type-arg]  # generic only in the stubs
    file = forms.FileField(
        label=_("Paper file"),
        widget=forms.FileInput({"accept": ".json"}),
        help_text=_("One paper in JSON. Upload a past paper only if you have the rights to it."),
    )

    class Meta:
        model = Paper
        fields = ()

    def clean_file(self) -> None:
        paper = read_paper_file(self.cleaned_data["file"])
        if Paper.objects.filter(id=paper.id).exists():
            raise ValidationError(
                _("Paper %(id)s exists. Edit it, or delete it before the upload."),
                params={"id": paper.id},
            )
        self.instance = paper


class PaperForm(forms.ModelForm):  # type: ignore[type-arg]  # generic only in the stubs
    sections = IndentedJsonField(
        label=_("sections"),
        widget=forms.Textarea({"rows": 24, "class": "vLargeTextField"}),
        help_text=_("answerIndex counts from 0. Keep the question ids: attempts refer to them."),
    )

    class Meta:
        model = Paper
        fields = PAPER_FIELDS

    def clean(self) -> None:
        super().clean()
        if not self.errors:
            document = {**self.cleaned_data, "id": self.instance.id, "premium": True}
            # Removed first, so that the preview keeps the stored sections if these are invalid.
            del self.cleaned_data["sections"]
            self.cleaned_data["sections"] = parse_paper(document).sections


@admin.register(Paper)
class PaperAdmin(admin.ModelAdmin):  # type: ignore[type-arg]  # generic only in the stubs
    list_display = ("title", "id", "kind", "level", "year", "month", "question_count", "time_min")
    list_filter = ("level", "kind", "year")
    search_fields = ("title", "id")
    readonly_fields = ("id", "render_preview")

    class Media:
        css = {"all": ("content/paper_preview.css",)}  # noqa: RUF012

    def get_form(
        self, request: HttpRequest, obj: Paper | None = None, change: bool = False, **kwargs: object
    ) -> "type[forms.ModelForm[Paper]]":
        return super().get_form(
            request, obj, change, form=PaperForm if obj else PaperUploadForm, **kwargs
        )

    def get_fieldsets(self, request: HttpRequest, obj: Paper | None = None) -> list[Any]:
        if obj is None:
            return [(None, {"fields": ("file",)})]
        return [
            (None, {"fields": ("id", "title", "kind", "level", "year", "month")}),
            (_("Edit the questions"), {"fields": ("sections",), "classes": ("collapse",)}),
            (None, {"fields": ("render_preview",)}),
        ]

    @admin.display(description=_("Questions"))
    def render_preview(self, paper: Paper) -> str:
        return render_to_string("admin/content/paper_preview.html", {"sections": paper.sections})
