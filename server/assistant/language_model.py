from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from functools import cache
from typing import Protocol

import openai
from django.conf import settings
from django.utils.module_loading import import_string
from openai.types.chat import ChatCompletion


@dataclass(frozen=True)
class Prompt:
    instructions: str
    question: str


class LanguageModelError(Exception):
    """No usable reply. The message is logged, so it never contains prompt or reply text."""


class LanguageModelTimeoutError(LanguageModelError):
    pass


class LanguageModelRefusalError(LanguageModelError):
    pass


class LanguageModel(Protocol):
    def generate_reply(self, prompt: Prompt) -> str:
        """Returns a complete, non-blank reply or raises LanguageModelError."""


class OpenAICompatibleLanguageModel:
    """Client for any server that implements the OpenAI chat completions protocol."""

    def __init__(
        self,
        *,
        base_url: str,
        api_key: str,
        model: str,
        timeout_seconds: float,
        token_limit: int,
        token_limit_parameter: str,
    ) -> None:
        self._client = openai.OpenAI(
            base_url=base_url, api_key=api_key, timeout=timeout_seconds, max_retries=0
        )
        self._timeout_seconds = timeout_seconds
        self._model_parameters = {"model": model, token_limit_parameter: token_limit}

    def generate_reply(self, prompt: Prompt) -> str:
        # The client's timeout restarts with every received chunk, so a server that sends
        # keep-alive whitespace never triggers it. The future enforces the overall deadline.
        executor = ThreadPoolExecutor(max_workers=1)
        future = executor.submit(self._request_completion, prompt)
        executor.shutdown(wait=False)
        try:
            completion = future.result(timeout=self._timeout_seconds)
        except (TimeoutError, openai.APITimeoutError) as error:
            raise LanguageModelTimeoutError(f"No reply in {self._timeout_seconds} s") from error
        except openai.APIStatusError as error:
            raise LanguageModelError(f"HTTP status {error.status_code}") from error
        except (openai.OpenAIError, ValueError) as error:
            raise LanguageModelError(type(error).__name__) from error
        return extract_reply_text(completion)

    def _request_completion(self, prompt: Prompt) -> ChatCompletion:
        messages = [
            {"role": "system", "content": prompt.instructions},
            {"role": "user", "content": prompt.question},
        ]
        # chat.completions.create() would also walk the type hints of every request parameter.
        return self._client.post(
            "/chat/completions",
            body={**self._model_parameters, "messages": messages},
            cast_to=ChatCompletion,
        )


def extract_reply_text(completion: object) -> str:
    # The client does not validate responses, and returns a non-JSON body as a string.
    if not isinstance(completion, ChatCompletion) or not completion.choices:
        raise LanguageModelError("The response has no choices")
    choice = completion.choices[0]
    if not choice.message:
        raise LanguageModelError("The choice has no message")
    if choice.message.refusal or choice.finish_reason == "content_filter":
        raise LanguageModelRefusalError("The model refused the prompt")
    # Truncated health advice is unsafe, so only a finished reply is used.
    if choice.finish_reason != "stop":
        raise LanguageModelError(f"Expected finish_reason stop, received {choice.finish_reason}")
    text = (choice.message.content or "").strip()
    if not text:
        raise LanguageModelError("The message content is blank")
    return text


@cache
def get_language_model() -> LanguageModel:
    """Returns the process-wide instance of the backend named by settings.LANGUAGE_MODEL."""
    backend_class = import_string(settings.LANGUAGE_MODEL["BACKEND"])
    language_model: LanguageModel = backend_class(**settings.LANGUAGE_MODEL["OPTIONS"])
    return language_model
