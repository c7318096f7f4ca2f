from pathlib import PurePath

from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.urls import URLPattern, path, reverse
from django.utils.html import format_html
from django.utils.translation import gettext_lazy as _

from content.admin.downloads import build_download_response
from content.models import BookRevision


@admin.register(BookRevision)
class RevisionAdmin(admin.ModelAdmin):  # type: ignore[type-arg]  # generic only in the stubs
    """Read-only: the highest revision of a book determines its next version."""

    list_display = (
        "book_id",
        "version",
        "added_count",
        "changed_count",
        "removed_count",
        "editor",
        "render_file_link",
        "created_at",
    )
    fields = list_display
    list_display_links = None
    list_filter = ("book_id",)
    list_select_related = ("editor",)

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: BookRevision | None = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: BookRevision | None = None) -> bool:
        return False

    def get_urls(self) -> list[URLPattern]:
        view = self.admin_site.admin_view(self.download_file)
        return [
            path("<int:revision_id>/file/", view, name="download_book_file"),
            *super().get_urls(),
        ]

    def download_file(self, request: HttpRequest, revision_id: int) -> HttpResponse:
        if not self.has_view_permission(request):
            raise PermissionDenied
        revision = get_object_or_404(BookRevision.objects.exclude(source_file=""), id=revision_id)
        with revision.source_file.open() as file:
            return build_download_response(file.read(), get_file_name(revision))

    @admin.display(description=_("uploaded file"))
    def render_file_link(self, revision: BookRevision) -> str | None:
        if not revision.source_file:
            return None
        url = reverse("admin:download_book_file", args=[revision.id])
        return format_html('<a href="{}">{}</a>', url, get_file_name(revision))


def get_file_name(revision: BookRevision) -> str:
    return PurePath(str(revision.source_file)).name
