"""Builds Django settings from environment variables."""

from typing import Any

import environ
from django.core.exceptions import ImproperlyConfigured

# The two timeouts add up to less than the app's 20 s request timeout.
DATABASE_TIMEOUT_SECONDS = 3
LANGUAGE_MODEL_TIMEOUT_SECONDS = 15

env = environ.Env()


def get_required_variable(name: str) -> str:
    value: str = env.str(name, default="").strip()
    if not value:
        raise ImproperlyConfigured(f"Set the {name} environment variable.")
    return value


def build_database_settings(database_url: str) -> dict[str, Any]:
    database = env.db_url_config(database_url)
    pool = {"min_size": 4, "max_size": 4, "timeout": DATABASE_TIMEOUT_SECONDS}
    return {
        **database,
        "CONN_HEALTH_CHECKS": True,
        "OPTIONS": {**database.get("OPTIONS", {}), "pool": pool},
    }


def build_language_model_settings() -> dict[str, Any]:
    return {
        "BACKEND": "assistant.language_model.OpenAICompatibleLanguageModel",
        "OPTIONS": {
            "base_url": get_required_variable("LLM_BASE_URL"),
            "api_key": get_required_variable("LLM_API_KEY"),
            "model": get_required_variable("LLM_MODEL"),
            "timeout_seconds": LANGUAGE_MODEL_TIMEOUT_SECONDS,
            "token_limit": env.int("LLM_TOKEN_LIMIT", default=1000),
            "token_limit_parameter": env.str(
                "LLM_TOKEN_LIMIT_PARAMETER", default="max_completion_tokens"
            ),
        },
    }
