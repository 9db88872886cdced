import logging

import pytest
from django.core.management import call_command

from assistant.language_model import (
    LanguageModelError,
    LanguageModelRefusalError,
    LanguageModelTimeoutError,
)
from tests.api import post_question
from tests.factories import build_request, build_request_with_summary

pytestmark = pytest.mark.django_db(transaction=True)


def test_returns_the_reply_of_the_model():
    response = post_question()

    assert (response.status_code, response.json()) == (200, {"text": "Try an earlier bedtime."})


def test_accepts_an_empty_diary():
    body = build_request_with_summary(
        sleepHoursPerDay=[None] * 7, feedCount=0, diaperCount=0, lastTempC=None
    )

    assert post_question(body).status_code == 200


def test_accepts_a_question_of_2000_characters():
    assert post_question(build_request(question="ü" * 2000)).status_code == 200


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("name", "Mia", "Unknown field."),
        ("question", "  ", "This field may not be blank."),
        ("question", "a" * 2001, "Ensure this field has no more than 2000 characters."),
        ("ageWeeks", -1, "Ensure this value is greater than or equal to 0."),
        ("ageWeeks", 1.5, "A valid integer is required."),
        ("summary", None, "This field may not be null."),
    ],
)
def test_names_the_invalid_request_field(field, value, expected_message):
    response = post_question(build_request(**{field: value}))

    assert response.status_code == 400
    assert response.json()["validation"] == {field: [expected_message]}


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("notes", ["Rash on the arm"]),
        ("sleepHoursPerDay", [14] * 6),
        ("sleepHoursPerDay", [14] * 8),
        ("sleepHoursPerDay", [26] * 7),
        ("feedCount", -1),
        ("diaperCount", 1001),
        ("lastTempC", 100.4),
        ("lastTempC", "NaN"),
    ],
)
def test_names_the_invalid_summary_field(field, value):
    response = post_question(build_request_with_summary(**{field: value}))

    assert response.status_code == 400
    assert list(response.json()["validation"]["summary"]) == [field]


@pytest.mark.parametrize("body", ["{", b"\xff", "[" * 10000], ids=["cut", "binary", "nested"])
def test_rejects_malformed_json(body):
    response = post_question(body)

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


def test_rejects_a_body_that_is_not_an_object():
    response = post_question([])

    assert (response.status_code, response.json()["code"]) == (400, "invalid")


def test_rejects_a_body_over_16_kilobytes():
    response = post_question(build_request(question="a" * 16384))

    assert response.status_code == 413
    assert response.json() == {
        "code": "body_too_large",
        "detail": "The request body exceeds 16384 bytes.",
    }


@pytest.mark.parametrize(
    ("error", "expected_status", "expected_code"),
    [
        (LanguageModelError("HTTP status 429"), 503, "model_unavailable"),
        (LanguageModelTimeoutError("No reply in 15 s"), 504, "model_timeout"),
        (LanguageModelRefusalError("The model refused the prompt"), 422, "model_refused"),
    ],
)
def test_reports_a_model_failure(language_model, error, expected_status, expected_code):
    language_model.error = error

    response = post_question()

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)


def test_holds_no_database_connection_while_the_model_answers(language_model):
    post_question()

    assert language_model.was_database_connected is False


@pytest.mark.parametrize("private_text", ["hiccups", "bedtime", "192.0.2.7"])
def test_stores_no_question_reply_or_address(capsys, private_text):
    post_question(build_request(question="Why the hiccups?"), REMOTE_ADDR="192.0.2.7")

    call_command("dumpdata")

    database_dump = capsys.readouterr().out
    assert "requestcounter" in database_dump
    assert private_text not in database_dump


def test_logs_a_failure_without_the_question_or_address(language_model, caplog):
    caplog.set_level(logging.WARNING)
    language_model.error = LanguageModelError("HTTP status 500")

    post_question()

    assert caplog.messages == [
        "Language model request failed: HTTP status 500",
        "Service Unavailable: /assistant",
    ]
