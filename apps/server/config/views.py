from typing import Any

from django.db import connection
from django.http import HttpRequest, HttpResponse
from django.views.decorators.csrf import csrf_exempt
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from config.errors import ApiError, describe_errors


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.CharField()


class HealthView(APIView):
    authentication_classes = ()
    permission_classes = ()

    @extend_schema(
        operation_id="getHealth",
        responses={200: HealthSerializer, **describe_errors("service_unavailable")},
    )
    def get(self, request: Request) -> Response:
        """Check that the database answers a query."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"})


@csrf_exempt
def handle_unknown_route(request: HttpRequest) -> HttpResponse:
    return ApiError("not_found", "No route matches the request path.").build_response()


def handle_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    detail = f"The request was refused: {type(exception).__name__}."
    return ApiError("invalid_request", detail).build_response()


def handle_server_error(request: HttpRequest) -> HttpResponse:
    return ApiError("server_error", "An unexpected error occurred.").build_response()
