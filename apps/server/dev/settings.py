"""Settings for local development and tests: the production settings with local defaults."""

import os

import config.environment  # noqa: F401  (loads .env, which takes precedence over the defaults)

LOCAL_DEFAULTS = {
    "SECRET_KEY": "django-insecure-key-for-local-development-only",
    # A phone reaches the development server by a LAN or emulator address.
    "ALLOWED_HOSTS": "*",
    "DATABASE_URL": "postgres://postgres@127.0.0.1:5432/kotoha",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "SMTP_HOST": "127.0.0.1",
    "SMTP_PORT": "1025",
    "SMTP_STARTTLS": "false",
    "EMAIL_FROM": "no-reply@kotoha.test",
}
for name, value in LOCAL_DEFAULTS.items():
    os.environ.setdefault(name, value)

from config.settings import *  # noqa: E402, F403
from config.settings import INSTALLED_APPS, MIDDLEWARE, RATE_LIMITS, STORAGES  # noqa: E402

DEBUG = True
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
ROOT_URLCONF = "dev.urls"

# The browser preview is served from another loopback port.
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]

SECURE_SSL_REDIRECT = False
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False

# Serve the admin's static files from the installed apps, without collectstatic.
STATIC_ROOT = None
WHITENOISE_USE_FINDERS = True
WHITENOISE_AUTOREFRESH = True
STORAGES = {
    **STORAGES,
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}

# Every local client and end-to-end test shares one address.
RATE_LIMITS = {
    **RATE_LIMITS,
    "login_code_per_address": (1000, 60),
    "verification_per_address": (1000, 60),
}

RECEIPT_VERIFIER = "dev.receipt_verifier.verify_fake_receipt"
ALLOW_SAMPLE_CONTENT = True
