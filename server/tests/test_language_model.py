import socket

import pytest

from assistant.language_model import (
    LanguageModelError,
    LanguageModelRefusalError,
    LanguageModelTimeoutError,
    OpenAICompatibleLanguageModel,
    Prompt,
)
from dev.canned_language_model import CannedLanguageModel
from dev.stub_model_server import (
    RecordedRequest,
    StubResponse,
    build_completion_body,
    run_stub_model_server,
)

PROMPT = Prompt(instructions="Be brief.", question="How long is a nap?")


@pytest.fixture
def server():
    with run_stub_model_server(StubResponse()) as stub_server:
        yield stub_server


def generate_reply(base_url, timeout_seconds=10, token_limit_parameter="max_completion_tokens"):
    client = OpenAICompatibleLanguageModel(
        base_url=base_url,
        api_key="test-key",
        model="test-model",
        timeout_seconds=timeout_seconds,
        token_limit=500,
        token_limit_parameter=token_limit_parameter,
    )
    return client.generate_reply(PROMPT)


def test_returns_the_trimmed_content(server):
    server.response = StubResponse(build_completion_body("\nAbout an hour. "))

    assert generate_reply(server.base_url) == "About an hour."


def test_sends_instructions_and_question_as_separate_messages(server):
    generate_reply(server.base_url)

    expected_body = {
        "model": "test-model",
        "max_completion_tokens": 500,
        "messages": [
            {"role": "system", "content": "Be brief."},
            {"role": "user", "content": "How long is a nap?"},
        ],
    }
    assert server.requests == [
        RecordedRequest("/v1/chat/completions", "Bearer test-key", expected_body)
    ]


def test_uses_the_configured_token_limit_parameter(server):
    generate_reply(server.base_url, token_limit_parameter="max_tokens")

    assert server.requests[0].body["max_tokens"] == 500


@pytest.mark.parametrize(
    "response",
    [StubResponse(delay_seconds=30), StubResponse(keep_alive_count=600)],
    ids=["silent", "keep-alive whitespace"],
)
def test_times_out(server, response):
    server.response = response

    with pytest.raises(LanguageModelTimeoutError):
        generate_reply(server.base_url, timeout_seconds=0.3)


@pytest.mark.parametrize("status", [401, 429, 500, 503])
def test_reports_an_error_status_without_the_response_body(server, status):
    server.response = StubResponse('{"error": "How long is a nap?"}', status)

    with pytest.raises(LanguageModelError, match=f"^HTTP status {status}$"):
        generate_reply(server.base_url)


def test_does_not_retry(server):
    server.response = StubResponse("{}", 429)

    with pytest.raises(LanguageModelError):
        generate_reply(server.base_url)

    assert len(server.requests) == 1


@pytest.mark.parametrize(
    ("response", "expected_message"),
    [
        (StubResponse(build_completion_body(None)), "content is blank"),
        (StubResponse(build_completion_body(" \n")), "content is blank"),
        (StubResponse(build_completion_body("Give her", "length")), "received length"),
        (StubResponse('{"choices": []}'), "no choices"),
        (StubResponse('{"choices": [{}]}'), "no message"),
        (StubResponse('{"choices": [{"mess'), "JSONDecodeError"),
        (StubResponse("<html></html>", content_type="text/html"), "no choices"),
    ],
)
def test_rejects_an_empty_or_truncated_reply(server, response, expected_message):
    server.response = response

    with pytest.raises(LanguageModelError, match=expected_message):
        generate_reply(server.base_url)


@pytest.mark.parametrize(
    "body",
    [build_completion_body(None, refusal="No."), build_completion_body("", "content_filter")],
    ids=["refusal", "content filter"],
)
def test_reports_a_refusal(server, body):
    server.response = StubResponse(body)

    with pytest.raises(LanguageModelRefusalError):
        generate_reply(server.base_url)


def test_reports_a_refused_connection():
    with socket.socket() as non_listening_socket:
        non_listening_socket.bind(("127.0.0.1", 0))
        port = non_listening_socket.getsockname()[1]

        with pytest.raises(LanguageModelError, match="APIConnectionError"):
            generate_reply(f"http://127.0.0.1:{port}/v1")


def test_canned_reply_says_that_it_is_canned():
    assert "canned reply" in CannedLanguageModel(delay_seconds=0).generate_reply(PROMPT)
