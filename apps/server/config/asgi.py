import os

from channels.routing import ProtocolTypeRouter, URLRouter
from channels.security.websocket import WebsocketDenier
from django.core.asgi import get_asgi_application
from django.urls import path, re_path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django_application = get_asgi_application()

# These modules import models, so Django must be set up first.
from config.middleware import ContentLengthMiddleware  # noqa: E402
from progress.consumers import UpdatesConsumer  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": ContentLengthMiddleware(django_application),
        # No origin check is needed: a connection authenticates with a token, never a cookie.
        "websocket": URLRouter(
            # django-stubs types path() for HTTP views only.
            [
                path("ws/updates", UpdatesConsumer.as_asgi()),  # type: ignore[arg-type, list-item]
                re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type, list-item]
            ]
        ),
    }
)
