"""Production settings. docs/deployment.md describes each environment variable."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import dj_database_url

from config.environment import BASE_DIR, get_boolean, get_integer, get_secret, get_string

SECRET_KEY = get_secret("SECRET_KEY")
DEBUG = False
ALLOWED_HOSTS = [host.strip() for host in get_string("ALLOWED_HOSTS").split(",")]

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "rest_framework",
    "drf_spectacular",
    "accounts",
    "billing",
    "content",
    "progress",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "config.middleware.reject_nul_in_url",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "django.middleware.gzip.GZipMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "content.middleware.localize_admin",
]

ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]

TIME_ZONE = "UTC"

# Storage

DATABASES = {"default": dj_database_url.parse(get_string("DATABASE_URL"), conn_health_checks=True)}
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": get_integer("DATABASE_POOL_SIZE", 10),
    "timeout": 5,
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

REDIS_URL = get_string("REDIS_URL")
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": {"socket_connect_timeout": 2, "socket_timeout": 2},
    },
    "process": {
        "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
        "OPTIONS": {"MAX_ENTRIES": 30_000},
    },
}
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {
            "hosts": [
                {
                    "address": REDIS_URL,
                    # channels-redis blocks for 5 s on each read, redis-py's default timeout. Any
                    # timeout also goes through asyncio.wait_for, which on Python 3.11 can lose a
                    # consumer's cancellation. TCP keepalive detects a dead peer instead.
                    "socket_timeout": None,
                    "socket_keepalive": True,
                    # The default of 100 is exceeded when many devices reconnect at once.
                    "max_connections": 1000,
                }
            ]
        },
    }
}

STATIC_URL = "static/"
STATIC_ROOT: Path | None = BASE_DIR / "var" / "static"
MEDIA_ROOT = get_string("MEDIA_ROOT", str(BASE_DIR / "var" / "media"))
STORAGES = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}

# Security

SECURE_SSL_REDIRECT = get_boolean("HTTPS_REDIRECT", True)
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True
# A push of 1,000 custom words of maximum length is about 3 MB.
DATA_UPLOAD_MAX_MEMORY_SIZE = 5 * 1024 * 1024

# Accounts

AUTH_USER_MODEL = "accounts.User"
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 12},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]
SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(hours=1),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=180),
}
# name: (maximum request count, window in seconds)
RATE_LIMITS = {
    "login_code_per_email_hourly": (5, 60 * 60),
    "login_code_per_email_daily": (20, 24 * 60 * 60),
    "login_code_per_address": (30, 10 * 60),
    "verification_per_address": (60, 10 * 60),
    "admin_login_per_email": (10, 15 * 60),
    "admin_login_per_address": (20, 15 * 60),
    # Four devices that push every 2 seconds, and each pull after every push, send 480 pulls.
    "route_request_per_user": (600, 60),
    "token_refresh_per_user": (60, 60),
    "socket_message_per_user": (600, 60 * 60),
}

EMAIL_HOST = get_string("SMTP_HOST")
EMAIL_PORT = get_integer("SMTP_PORT", 587)
EMAIL_HOST_USER = get_string("SMTP_USER", "")
EMAIL_HOST_PASSWORD = get_string("SMTP_PASSWORD", "")
EMAIL_USE_SSL = get_boolean("SMTP_IMPLICIT_TLS", False)
EMAIL_USE_TLS = get_boolean("SMTP_STARTTLS", not EMAIL_USE_SSL)
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = f"言叶日语 <{get_string('EMAIL_FROM')}>"

# Background jobs

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_BROKER_TRANSPORT_OPTIONS = {"socket_connect_timeout": 2}
CELERY_TASK_IGNORE_RESULT = True
# Keeps the redacting formatter of LOGGING in the worker.
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

# API

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["rest_framework_simplejwt.authentication.JWTAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_THROTTLE_CLASSES": ["config.rate_limits.UserRouteThrottle"],
    "DEFAULT_PARSER_CLASSES": ["rest_framework.parsers.JSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["config.renderers.ApiRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "config.exception_handler.handle_api_exception",
    # Serializers return datetime objects, and ApiRenderer formats them.
    "DATETIME_FORMAT": None,
    "URL_FORMAT_OVERRIDE": None,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Kotoha API",
    "DESCRIPTION": "Content, accounts and sync for the Kotoha app.",
    "VERSION": "1.0.0",
    "SCHEMA_PATH_PREFIX": "/",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "BookCategory": "content.models.BookCategory",
        "CardState": "progress.models.CardState",
        "EntitlementSource": "billing.models.EntitlementSource",
        "JlptLevel": "content.models.JlptLevel",
        "Noise": "progress.models.Noise",
        "PaperKind": "content.models.PaperKind",
        "ReceiptStatus": "billing.models.ReceiptStatus",
        "RecordType": "progress.record_types.RECORD_TYPE_NAMES",
        "StudyKind": "progress.models.StudyKind",
    },
}

# Content and billing

RECEIPT_VERIFIER: str | None = get_string("RECEIPT_VERIFIER", "") or None
ALLOW_SAMPLE_CONTENT = False

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "config.log_formatter.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django": {"handlers": [], "level": "WARNING"}},
}
