"""Settings for the end-to-end tests, which can run beside the development server."""

from dev.settings import *  # noqa: F403
from dev.settings import DATABASES, LOGGING

DATABASES["default"]["NAME"] += "_e2e"
# The development worker shares the broker and must not consume these tasks.
CELERY_TASK_DEFAULT_QUEUE = "e2e"
# Django logs a warning for each 4xx response, and the tests provoke many.
LOGGING = {**LOGGING, "loggers": {"django": {"handlers": [], "level": "ERROR"}}}
