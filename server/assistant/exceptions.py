from rest_framework import status
from rest_framework.exceptions import APIException

from assistant.language_model import (
    LanguageModelError,
    LanguageModelRefusalError,
    LanguageModelTimeoutError,
)


class QuestionRefusedError(APIException):
    status_code = status.HTTP_422_UNPROCESSABLE_ENTITY
    default_code = "model_refused"
    default_detail = "The language model refused the question."


class AssistantUnavailableError(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "model_unavailable"
    default_detail = "The language model returned no usable reply."


class AssistantTimeoutError(APIException):
    status_code = status.HTTP_504_GATEWAY_TIMEOUT
    default_code = "model_timeout"
    default_detail = "The language model did not reply in time."


def convert_to_api_exception(error: LanguageModelError) -> APIException:
    if isinstance(error, LanguageModelRefusalError):
        return QuestionRefusedError()
    if isinstance(error, LanguageModelTimeoutError):
        return AssistantTimeoutError()
    return AssistantUnavailableError()
