"""Production settings. Each environment variable is described in docs/deployment.md."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import environ
from botocore.config import Config

env = environ.Env()
BASE_DIR = Path(__file__).resolve().parent.parent

SECRET_KEY = env.str("SECRET_KEY")
DEBUG = False
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "common",
    "credits",
    "accounts",
    "billing",
    "cast",
    "books",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
ROOT_URLCONF = "config.urls"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False

# Transport security

TRUSTED_PROXY_COUNT = env.int("TRUSTED_PROXY_COUNT", default=0)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if TRUSTED_PROXY_COUNT else None
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

# Request size limits

DATA_UPLOAD_MAX_MEMORY_SIZE = 64 * 1024
MAX_PHOTO_BYTES = 25 * 1024 * 1024
MAX_AUDIO_BYTES = 10 * 1024 * 1024
MAX_REQUEST_BYTES = MAX_PHOTO_BYTES + DATA_UPLOAD_MAX_MEMORY_SIZE

# PostgreSQL, Redis and SMTP

DATABASES = {"default": env.db("DATABASE_URL")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    "timeout": 10,
}

REDIS_URL = env.str("REDIS_URL")
REDIS_TIMEOUTS = {"socket_connect_timeout": 2, "socket_timeout": 2}
CACHES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": REDIS_TIMEOUTS,
    }
}
CHANNEL_LAYERS: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [{"address": REDIS_URL, **REDIS_TIMEOUTS}]},
    }
}

vars().update(env.email("EMAIL_URL"))
EMAIL_TIMEOUT = 8
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

# Media storage

MEDIA_URL_LIFETIME_SECONDS = 60 * 60
STORAGES: dict[str, dict[str, Any]]
if S3_BUCKET := env.str("S3_BUCKET", default=""):
    STORAGES = {
        "default": {
            "BACKEND": "common.storage_backends.S3MediaStorage",
            "OPTIONS": {
                "bucket_name": S3_BUCKET,
                "region_name": env.str("S3_REGION", default=None),
                "endpoint_url": env.str("S3_ENDPOINT_URL", default=None),
                "public_endpoint_url": env.str("S3_PUBLIC_ENDPOINT_URL", default=None),
                # boto3's default timeouts and retries would block a request for five minutes.
                "client_config": Config(
                    signature_version="s3v4",
                    connect_timeout=3,
                    read_timeout=10,
                    retries={"mode": "standard", "total_max_attempts": 3},
                ),
            },
        }
    }
else:
    MEDIA_ROOT = env.str("MEDIA_ROOT")
    FILE_UPLOAD_PERMISSIONS = 0o600
    STORAGES = {"default": {"BACKEND": "common.storage_backends.LocalMediaStorage"}}

# API

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["common.parsers.JSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["common.renderers.JSONRenderer"],
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "common.schema.ApiSchema",
    "DEFAULT_THROTTLE_CLASSES": ["rest_framework.throttling.ScopedRateThrottle"],
    "DEFAULT_THROTTLE_RATES": {
        "sign_in": "20/minute",
        "outline": "300/hour",
        "transcription": "300/hour",
    },
    "EXCEPTION_HANDLER": "common.error_responses.handle_api_exception",
    "NUM_PROXIES": TRUSTED_PROXY_COUNT,
    "URL_FORMAT_OVERRIDE": None,
}
SIMPLE_JWT = {
    "AUTH_TOKEN_CLASSES": ["rest_framework_simplejwt.tokens.SlidingToken"],
    "SLIDING_TOKEN_LIFETIME": timedelta(days=90),
    "SLIDING_TOKEN_REFRESH_LIFETIME": timedelta(days=90),
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Moonquill API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "CAMELIZE_NAMES": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields"
    ],
}

# Background work

# PostgreSQL records all outstanding work. Work with no progress for this long is enqueued again,
# so a message that Redis or a worker loses only causes a delay.
STALL_TIMEOUT = timedelta(seconds=env.int("STALL_TIMEOUT_SECONDS", default=60))

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {**REDIS_TIMEOUTS, "max_retries": 0}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_SOFT_TIME_LIMIT = 120
CELERY_TASK_TIME_LIMIT = 150
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE = {
    task_name: {"task": task_name, "schedule": interval}
    for task_name, interval in {
        "books.tasks.recover_stalled_books": STALL_TIMEOUT / 4,
        "cast.tasks.recover_stalled_portraits": STALL_TIMEOUT / 4,
        "accounts.tasks.purge_deleted_accounts": STALL_TIMEOUT,
        "common.tasks.complete_pending_removals": STALL_TIMEOUT,
        "accounts.tasks.purge_expired_credentials": timedelta(hours=1),
        "books.tasks.purge_abandoned_requests": timedelta(hours=1),
    }.items()
}

# Engines

WRITER_ENGINE = env.str("WRITER_ENGINE", default="engines.writing.writer.PlotWriter")
MODERATOR_ENGINE = env.str("MODERATOR_ENGINE", default="engines.moderation.moderator.RuleModerator")
ILLUSTRATOR_ENGINE = env.str(
    "ILLUSTRATOR_ENGINE", default="engines.illustration.illustrator.VectorIllustrator"
)
NARRATOR_ENGINE = env.str("NARRATOR_ENGINE", default="engines.narration.rhvoice.RHVoiceNarrator")
TRANSCRIBER_ENGINE = env.str(
    "TRANSCRIBER_ENGINE", default="engines.transcription.transcriber.LocalTranscriber"
)
APPEARANCE_ANALYZER_ENGINE = env.str(
    "APPEARANCE_ANALYZER_ENGINE",
    default="engines.appearance_analysis.analyzer.PhotoAndNoteAnalyzer",
)
RECEIPT_VERIFIER: str | None = env.str("RECEIPT_VERIFIER", default=None)

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "default": {
            "class": "common.log_formatting.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "django": {"handlers": []},
        # At WARNING this logger records each 4xx response.
        "django.request": {"level": "ERROR"},
        # Uvicorn's own handler would log the messages of exceptions raised outside a view.
        "uvicorn.error": {"handlers": ["console"], "propagate": False},
    },
}
