"""Production settings. Importing them fails while a required variable is unset or empty."""

from config.base_settings import *  # noqa: F403
from config.base_settings import REST_FRAMEWORK
from config.environment import (
    build_database_settings,
    build_language_model_settings,
    get_required_variable,
)

SECRET_KEY = get_required_variable("SECRET_KEY")
ALLOWED_HOSTS = [host.strip() for host in get_required_variable("ALLOWED_HOSTS").split(",")]
DATABASES = {"default": build_database_settings(get_required_variable("DATABASE_URL"))}
LANGUAGE_MODEL = build_language_model_settings()
REST_FRAMEWORK["NUM_PROXIES"] = int(get_required_variable("TRUSTED_PROXY_COUNT"))

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True
