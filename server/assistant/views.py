import logging

from django.conf import settings
from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from assistant.exceptions import convert_to_api_exception
from assistant.language_model import LanguageModelError, get_language_model
from assistant.replies import answer_question
from assistant.serializers import AssistantReplySerializer, AssistantRequestSerializer
from config.serializers import ErrorSerializer
from rate_limits.daily_cap import enforce_daily_cap
from rate_limits.throttles import ClientRateThrottle

logger = logging.getLogger(__name__)


class AssistantThrottle(ClientRateThrottle):
    scope = "assistant"


class AssistantView(APIView):
    throttle_classes = [AssistantThrottle]

    @extend_schema(
        operation_id="askAssistant",
        request=AssistantRequestSerializer,
        responses={200: AssistantReplySerializer, "4XX": ErrorSerializer, "5XX": ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Answers one question. Neither the request nor the reply is stored or logged."""
        serializer = AssistantRequestSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        enforce_daily_cap("assistant", settings.ASSISTANT_DAILY_CAP)

        # Returns the connection to the pool for the seconds that the language model takes.
        connection.close()
        try:
            text = answer_question(serializer.validated_data, get_language_model())
        except LanguageModelError as error:
            logger.warning("Language model request failed: %s", error)
            raise convert_to_api_exception(error) from error
        return Response({"text": text})
