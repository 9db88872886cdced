from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from config.serializers import ErrorSerializer, HealthSerializer


class HealthView(APIView):
    @extend_schema(
        operation_id="getHealth", responses={200: HealthSerializer, 503: ErrorSerializer}
    )
    def get(self, request: Request) -> Response:
        """Reports whether the server can reach its database."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"})
