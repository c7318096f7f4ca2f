import math

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from billing.permissions import HasPremium, require_premium
from config.errors import PREMIUM_ERRORS, ApiError, describe_errors
from content.models import Paper, WordBook
from content.serializers import (
    PaperSerializer,
    PaperSummarySerializer,
    WordBookSerializer,
    WordPageQuerySerializer,
    WordPageSerializer,
    serialize_words,
)

WORDS_PER_PAGE = 500


class BookListView(APIView):
    authentication_classes = ()
    permission_classes = ()

    @extend_schema(operation_id="listBooks", responses=WordBookSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Return every book in catalog order."""
        books = WordBook.objects.filter(word_count__gt=0)
        return Response(WordBookSerializer(books, many=True).data)


class WordPageView(APIView):
    permission_classes = ()

    @extend_schema(
        operation_id="getWordPage",
        parameters=[WordPageQuerySerializer],
        responses={
            200: WordPageSerializer,
            **describe_errors(
                "invalid_request", *PREMIUM_ERRORS, "not_found", "service_unavailable"
            ),
        },
    )
    def get(self, request: Request, id: str) -> Response:
        """Return up to 500 words of a book. A premium book requires an entitlement."""
        book = get_object_or_404(WordBook, id=id)
        if book.premium:
            require_premium(request)
        query = WordPageQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        page = query.validated_data["page"]
        page_count = math.ceil(book.word_count / WORDS_PER_PAGE)
        if page > page_count:
            raise ApiError("not_found", f"page must be at most {page_count}, got {page}.")

        # The version filter matches nothing if a publication committed after `book` was read.
        words = serialize_words(
            book.words.filter(
                book__version=book.version,
                order__gt=(page - 1) * WORDS_PER_PAGE,
                order__lte=page * WORDS_PER_PAGE,
            )
        )
        if not words:
            raise ApiError("service_unavailable", f"Book {id} changed during the request. Retry.")
        return Response(
            {"version": book.version, "page": page, "pageCount": page_count, "words": words}
        )


def build_paper_list_response() -> Response:
    return Response(PaperSummarySerializer(Paper.objects.defer("sections"), many=True).data)


class PaperCatalogView(APIView):
    authentication_classes = ()
    permission_classes = ()

    @extend_schema(operation_id="getPaperCatalog", responses=PaperSummarySerializer(many=True))
    def get(self, request: Request) -> Response:
        """Return every paper without its questions, from N5 to N1 and newest first."""
        return build_paper_list_response()


class PaperListView(APIView):
    permission_classes = (HasPremium,)

    @extend_schema(
        operation_id="listPapers",
        responses={200: PaperSummarySerializer(many=True), **describe_errors(*PREMIUM_ERRORS)},
    )
    def get(self, request: Request) -> Response:
        """Return the paper catalog to a user with an entitlement."""
        return build_paper_list_response()


class PaperView(APIView):
    permission_classes = (HasPremium,)

    @extend_schema(
        operation_id="getPaper",
        responses={200: PaperSerializer, **describe_errors(*PREMIUM_ERRORS, "not_found")},
    )
    def get(self, request: Request, id: str) -> Response:
        """Return a paper with its questions, answers and explanations."""
        return Response(PaperSerializer(get_object_or_404(Paper, id=id)).data)
