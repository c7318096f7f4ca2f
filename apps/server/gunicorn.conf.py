"""Read by `gunicorn` when it starts in this directory."""

from config.environment import get_integer, get_string

wsgi_app = "config.asgi:application"
worker_class = "config.workers.AsgiWorker"
workers = get_integer("WEB_CONCURRENCY", 2)
bind = f"{get_string('API_HOST', '127.0.0.1')}:{get_integer('API_PORT', 8000)}"

# X-Forwarded-For and X-Forwarded-Proto are ignored unless the peer is one of these addresses.
forwarded_allow_ips = get_string("TRUSTED_PROXY_IPS", "")

# Longer than the usual 60 s idle timeout of a proxy, which then never reuses a closing connection.
keepalive = 75

control_socket_disable = True
