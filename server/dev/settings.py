"""Development settings: a local PostgreSQL, and the canned model unless LLM_BASE_URL is set."""

from config import base_settings
from config.base_settings import *  # noqa: F403
from config.environment import build_database_settings, build_language_model_settings, env

SECRET_KEY = "development-only"
# A phone connects through the machine's network address, so DEBUG and its error pages stay off.
ALLOWED_HOSTS = ["*"]

DATABASE_URL: str = env.str("DATABASE_URL", default="postgres:///hushlet")
DATABASES = {"default": build_database_settings(DATABASE_URL)}

if env.str("LLM_BASE_URL", default=""):
    LANGUAGE_MODEL = build_language_model_settings()
else:
    LANGUAGE_MODEL = {
        "BACKEND": "dev.canned_language_model.CannedLanguageModel",
        "OPTIONS": {"delay_seconds": 1},
    }

# The browser preview is served from another port. Phones need no CORS headers.
INSTALLED_APPS = [*base_settings.INSTALLED_APPS, "corsheaders"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *base_settings.MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
