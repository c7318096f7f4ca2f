from django.http import HttpResponse
from django.utils.http import content_disposition_header


def build_download_response(content: bytes, file_name: str) -> HttpResponse:
    """FileResponse is not used because its synchronous iterator logs a warning under ASGI."""
    disposition = content_disposition_header(as_attachment=True, filename=file_name)
    return HttpResponse(
        content,
        content_type="application/octet-stream",
        headers={"Content-Disposition": disposition},
    )
