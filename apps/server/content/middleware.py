from django.http import HttpRequest, HttpResponse
from django.utils import timezone, translation

from config.middleware import RequestHandler


def localize_admin(get_response: RequestHandler) -> RequestHandler:
    """Show the admin in Chinese. LANGUAGE_CODE would also translate the API's error details."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        if not request.path.startswith("/admin/"):
            return get_response(request)
        with translation.override("zh-hans"), timezone.override("Asia/Shanghai"):
            return get_response(request)

    return handle_request
