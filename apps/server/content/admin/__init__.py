"""The editor's pages. Importing a module registers its ModelAdmin."""

from django.contrib import admin
from django.utils.translation import gettext_lazy as _

from content.admin import books, papers, revisions, words

__all__ = ["books", "papers", "revisions", "words"]

admin.site.site_header = admin.site.site_title = _("Kotoha administration")
# The server has no public page to link to.
admin.site.site_url = None
# The word and book tables need the width.
admin.site.enable_nav_sidebar = False
