from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from attribution.models import InstallCounter
from attribution.serializers import InstallReportSerializer
from config.serializers import ErrorSerializer
from rate_limits.daily_cap import enforce_daily_cap
from rate_limits.throttles import ClientRateThrottle


class AttributionThrottle(ClientRateThrottle):
    scope = "attribution"


class AttributionView(APIView):
    throttle_classes = [AttributionThrottle]

    @extend_schema(
        operation_id="reportInstall",
        request=InstallReportSerializer,
        responses={204: None, "4XX": ErrorSerializer, "5XX": ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Adds one to today's install count for the platform and campaign."""
        serializer = InstallReportSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        enforce_daily_cap("attribution", settings.ATTRIBUTION_DAILY_CAP)
        InstallCounter.objects.record_install(**serializer.validated_data)
        return Response(status=status.HTTP_204_NO_CONTENT)
