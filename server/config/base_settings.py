"""Settings shared by production (config.settings), development and tests."""

from pathlib import Path
from typing import Any

from config.environment import env

BASE_DIR = Path(__file__).resolve().parent.parent
env.read_env(BASE_DIR / ".env")

INSTALLED_APPS = ["rest_framework", "drf_spectacular", "assistant", "attribution", "rate_limits"]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
ROOT_URLCONF = "config.urls"
WSGI_APPLICATION = "config.wsgi.application"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False

DATA_UPLOAD_MAX_MEMORY_SIZE = 16 * 1024
ASSISTANT_DAILY_CAP: int = env.int("ASSISTANT_DAILY_CAP", default=5000)
ATTRIBUTION_DAILY_CAP: int = env.int("ATTRIBUTION_DAILY_CAP", default=50000)

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": [],
    "DEFAULT_PERMISSION_CLASSES": [],
    "UNAUTHENTICATED_USER": None,
    "DEFAULT_PARSER_CLASSES": ["config.parsers.DepthLimitedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_THROTTLE_RATES": {
        "assistant": env.str("ASSISTANT_CLIENT_RATE", default="30/hour"),
        "attribution": env.str("ATTRIBUTION_CLIENT_RATE", default="20/day"),
    },
    "EXCEPTION_HANDLER": "config.exceptions.handle_exception",
    # The default, None, would trust an X-Forwarded-For header that the client wrote.
    "NUM_PROXIES": 0,
}

SPECTACULAR_SETTINGS = {"TITLE": "Hushlet API", "VERSION": "1.0.0"}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
}
