"""Development settings: the real engines, sandbox receipts and failures on request."""

import os
from copy import deepcopy
from ctypes.util import find_library
from pathlib import Path

DEVELOPMENT_ENVIRONMENT = {
    "SECRET_KEY": "development-only-key-that-signs-nothing-of-value",
    "ALLOWED_HOSTS": "localhost,127.0.0.1",
    "DATABASE_URL": "postgres://localhost/moonquill",
    "REDIS_URL": "redis://localhost:6379/0",
    "EMAIL_URL": "smtp://localhost:1025",
    "DEFAULT_FROM_EMAIL": "Moonquill <hello@moonquill.test>",
    "MEDIA_ROOT": str(Path(__file__).resolve().parent.parent / "var" / "media"),
    "RECEIPT_VERIFIER": "dev.sandbox_verifier.SandboxReceiptVerifier",
}
if not find_library("RHVoice"):
    DEVELOPMENT_ENVIRONMENT["NARRATOR_ENGINE"] = "engines.narration.flite.FliteNarrator"
for name, value in DEVELOPMENT_ENVIRONMENT.items():
    os.environ.setdefault(name, value)

# The production settings read the environment on import, so the defaults above come first.
from config import settings as production  # noqa: E402
from config.settings import *  # noqa: E402, F403

INSTALLED_APPS = [*production.INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *production.MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_EXPOSE_HEADERS = ["Retry-After"]
SECURE_SSL_REDIRECT = False

WRAPPED_WRITER_ENGINE = production.WRITER_ENGINE
WRITER_ENGINE = "dev.failing_writer.FailOnRequestWriter"

REST_FRAMEWORK = deepcopy(production.REST_FRAMEWORK)
REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"]["sign_in"] = "1000/minute"
LOGGING = deepcopy(production.LOGGING)
LOGGING["formatters"]["default"]["class"] = "logging.Formatter"
