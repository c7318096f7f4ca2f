from collections.abc import Callable

from django.http import HttpResponseBase
from django.urls import path
from django.views.decorators.cache import cache_control
from django.views.decorators.http import conditional_page
from rest_framework.views import APIView

from content.views import BookListView, PaperCatalogView, PaperListView, PaperView, WordPageView


def create_conditional_view(view_class: type[APIView]) -> Callable[..., HttpResponseBase]:
    """Add an ETag. Clients revalidate on every use, so the entitlement is checked each time."""
    return cache_control(private=True, no_cache=True)(conditional_page(view_class.as_view()))


urlpatterns = [
    path("books", create_conditional_view(BookListView)),
    path("books/<slug:id>/words", create_conditional_view(WordPageView)),
    path("paper-catalog", create_conditional_view(PaperCatalogView)),
    path("papers", create_conditional_view(PaperListView)),
    path("papers/<slug:id>", create_conditional_view(PaperView)),
]
