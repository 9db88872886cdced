import logging
from typing import Any

from django.conf import settings
from django.core.exceptions import RequestDataTooBig
from django.db import OperationalError
from rest_framework import status
from rest_framework.exceptions import APIException, ValidationError
from rest_framework.response import Response
from rest_framework.views import exception_handler

logger = logging.getLogger(__name__)


class BodyTooLargeError(APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "body_too_large"
    default_detail = f"The request body exceeds {settings.DATA_UPLOAD_MAX_MEMORY_SIZE} bytes."


class DatabaseUnavailableError(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "database_unavailable"
    default_detail = "The database is unavailable."


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    """Gives every API error the shape of ErrorSerializer."""
    if isinstance(exception, RequestDataTooBig):
        exception = BodyTooLargeError()
    elif isinstance(exception, OperationalError):
        logger.error("Database operation failed: %s", exception)
        exception = DatabaseUnavailableError()

    response = exception_handler(exception, context)
    if response is None:
        return None
    if isinstance(exception, ValidationError):
        response.data = {
            "code": "invalid",
            "detail": "The request has invalid fields.",
            "validation": exception.detail,
        }
    elif isinstance(exception, APIException):
        response.data = {"code": exception.get_codes(), "detail": exception.detail}
    return response
