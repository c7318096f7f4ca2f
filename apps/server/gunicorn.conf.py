"""Read by `gunicorn` when it starts in this directory."""

import gc
from importlib import import_module

from config.environment import DEFAULT_WORKER_COUNT, get_integer, get_string

wsgi_app = "config.asgi:application"
worker_class = "config.workers.AsgiWorker"
workers = get_integer("WEB_CONCURRENCY", DEFAULT_WORKER_COUNT)
bind = f"{get_string('API_HOST', '127.0.0.1')}:{get_integer('API_PORT', 8000)}"

# Lets Linux spread connections evenly. On a shared socket, one worker accepts most of them.
reuse_port = True

# X-Forwarded-For and X-Forwarded-Proto are ignored unless the peer is one of these addresses.
forwarded_allow_ips = get_string("TRUSTED_PROXY_IPS", "")

# Longer than the usual 60 s idle timeout of a proxy, which then never reuses a closing connection.
keepalive = 75

control_socket_disable = True


def post_worker_init(worker: object) -> None:
    """Runs in each worker before it accepts a connection."""
    # Django would import the views during the first request, and delay every concurrent one.
    import_module("config.urls")
    # A full garbage collection pauses all requests. This excludes the imported modules from it.
    gc.freeze()
