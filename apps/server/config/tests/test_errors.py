import pytest
from django.db import OperationalError, connection

from config.tests.helpers import get_error
from config.validation_errors import format_validation_errors


@pytest.mark.parametrize("path", ["/", "/unknown", "/books/", "/administrator"])
def test_unknown_route_returns_404(api_client, path):
    assert get_error(api_client.get(path)) == (404, "not_found")


def test_unsupported_method_returns_405(api_client):
    assert get_error(api_client.get("/auth/code")) == (405, "method_not_allowed")


@pytest.mark.parametrize("body", [b"{", b"\xff", b"NaN", b"[" * 100_000], ids=len)
def test_malformed_json_returns_400(api_client, body):
    response = api_client.post("/auth/code", body, content_type="application/json")

    assert get_error(response) == (400, "invalid_request")


def test_form_body_returns_400(api_client):
    response = api_client.post("/auth/code", {"email": "a@example.com"}, format="multipart")

    assert get_error(response) == (400, "invalid_request")


@pytest.mark.parametrize("path", ["/books/a%00/words", "/admin/accounts/user/?q=%00"])
def test_nul_in_url_returns_400(api_client, path):
    assert get_error(api_client.get(path)) == (400, "invalid_request")


def test_unlisted_host_returns_400(api_client, settings):
    settings.ALLOWED_HOSTS = ["api.example.com"]

    assert get_error(api_client.get("/health")) == (400, "invalid_request")


def test_health_returns_ok(api_client):
    assert api_client.get("/health").json() == {"status": "ok"}


def test_health_returns_503_when_the_query_fails(api_client):
    def raise_database_error(*arguments):
        raise OperationalError

    with connection.execute_wrapper(raise_database_error):
        assert get_error(api_client.get("/health")) == (503, "service_unavailable")


def test_validation_detail_names_nested_fields():
    errors = {"pomodoro": {"focusMin": ["Too large."]}, "non_field_errors": ["Invalid."]}

    assert format_validation_errors(errors) == "pomodoro.focusMin: Too large. Invalid."
