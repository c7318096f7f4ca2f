"""The editor's pages. Importing a module registers its ModelAdmin."""

from django.contrib import admin
from django.utils.translation import gettext_lazy as _

from content.admin import books, papers, revisions, words

__all__ = ["books", "papers", "revisions", "words"]

admin.site.site_header = _("Kotoha administration")
# The word and book tables need the width.
admin.site.enable_nav_sidebar = False
