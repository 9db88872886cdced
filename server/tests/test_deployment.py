import os
import secrets
import subprocess
import sys
from unittest.mock import patch

import pytest
from django.core.management import call_command
from django.db import OperationalError

from config.base_settings import BASE_DIR

PRODUCTION_VARIABLES = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "ALLOWED_HOSTS": "api.example.com",
    "TRUSTED_PROXY_COUNT": "1",
    "DATABASE_URL": "postgres:///unused",
    "LLM_BASE_URL": "https://llm.invalid/v1",
    "LLM_API_KEY": "unused",
    "LLM_MODEL": "unused",
}


def run_python(*arguments, **variables):
    environment = {**os.environ, **PRODUCTION_VARIABLES, **variables}
    return subprocess.run(
        [sys.executable, *arguments], cwd=BASE_DIR, env=environment, capture_output=True, text=True
    )


def test_production_settings_pass_the_deployment_check():
    result = run_python(
        "manage.py", "check", "--deploy", "--fail-level=WARNING", "--settings=config.settings"
    )

    assert (result.returncode, result.stderr) == (0, "")


@pytest.mark.parametrize("name", PRODUCTION_VARIABLES)
def test_production_settings_require_the_variable(name):
    result = run_python("-c", "import config.settings", **{name: ""})

    assert f"Set the {name} environment variable." in result.stderr


@pytest.mark.parametrize(
    ("base_url", "expected_backend"),
    [
        ("", "dev.canned_language_model.CannedLanguageModel"),
        ("https://llm.invalid/v1", "assistant.language_model.OpenAICompatibleLanguageModel"),
    ],
)
def test_development_backend_follows_llm_base_url(base_url, expected_backend):
    script = "from dev.settings import LANGUAGE_MODEL; print(LANGUAGE_MODEL['BACKEND'])"

    assert run_python("-c", script, LLM_BASE_URL=base_url).stdout.strip() == expected_backend


def test_development_server_prints_why_it_cannot_start(tmp_path):
    result = run_python("-m", "dev.start", DATABASE_URL=f"postgres:///hushlet?host={tmp_path}")

    assert result.returncode == 1
    assert "Start PostgreSQL, or set DATABASE_URL" in result.stderr


@pytest.mark.django_db
def test_migrations_match_the_models(capsys):
    call_command("makemigrations", "--dry-run")

    assert capsys.readouterr().out == "No changes detected\n"


def test_openapi_file_matches_the_serializers(capsys):
    call_command("spectacular")

    assert capsys.readouterr().out == (BASE_DIR / "openapi.yaml").read_text()


@pytest.mark.django_db
def test_health_is_ok_with_a_database(client):
    response = client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_health_fails_without_a_database(client):
    with patch("config.views.connection") as connection:
        connection.cursor.side_effect = OperationalError("connection refused")

        response = client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
