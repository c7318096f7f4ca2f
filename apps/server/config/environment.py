"""Environment variables. The process environment takes precedence over apps/server/.env."""

import os
from pathlib import Path

from django.core.exceptions import ImproperlyConfigured
from dotenv import load_dotenv

BASE_DIR = Path(__file__).resolve().parent.parent
# A shorter signing key can be recovered from any token by an offline search.
MIN_SECRET_LENGTH = 32
# The cap keeps the workers' connection pools under PostgreSQL's default of 100 connections.
DEFAULT_WORKER_COUNT = min(os.cpu_count() or 1, 8)

load_dotenv(BASE_DIR / ".env")


def get_string(name: str, default: str | None = None) -> str:
    """Return the variable `name`. It is required unless a `default` is given."""
    value = os.environ.get(name) or default
    if value is None:
        raise ImproperlyConfigured(f"Environment variable {name} is required")
    return value


def get_secret(name: str) -> str:
    value = get_string(name)
    if len(value) < MIN_SECRET_LENGTH:
        raise ImproperlyConfigured(
            f"{name} must have at least {MIN_SECRET_LENGTH} characters, got {len(value)}"
        )
    return value


def get_integer(name: str, default: int) -> int:
    value = get_string(name, str(default))
    if not value.isdecimal():
        raise ImproperlyConfigured(f"{name} must be a non-negative integer, got {value!r}")
    return int(value)


def get_boolean(name: str, default: bool) -> bool:
    value = get_string(name, str(default)).lower()
    if value not in {"true", "false"}:
        raise ImproperlyConfigured(f"{name} must be true or false, got {value!r}")
    return value == "true"
