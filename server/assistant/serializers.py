# Field names are the JSON keys of the API, which are camelCase.
# ruff: noqa: N815
from typing import Any, TypedDict

from rest_framework import serializers

from config.serializers import StrictSerializer

SUMMARY_DAY_COUNT = 7


class DiarySummary(TypedDict):
    sleepHoursPerDay: list[float | None]
    feedCount: int
    diaperCount: int
    lastTempC: float | None


class AssistantRequest(TypedDict):
    question: str
    ageWeeks: int
    summary: DiarySummary


class DiarySummarySerializer(StrictSerializer):
    """Numbers from the 7 days that end today."""

    sleepHoursPerDay = serializers.ListField(
        child=serializers.FloatField(min_value=0, max_value=25, allow_null=True),
        min_length=SUMMARY_DAY_COUNT,
        max_length=SUMMARY_DAY_COUNT,
        help_text="Oldest day first; null for an unlogged day. A clock change makes a 25-hour day.",
    )
    feedCount = serializers.IntegerField(min_value=0, max_value=1000, help_text="7-day total.")
    diaperCount = serializers.IntegerField(min_value=0, max_value=1000, help_text="7-day total.")
    lastTempC = serializers.FloatField(
        min_value=34, max_value=43, allow_null=True, help_text="Null with no reading in the 7 days."
    )


class AssistantRequestSerializer(StrictSerializer):
    """A question with the only diary data that leaves the phone."""

    question = serializers.CharField(max_length=2000)
    ageWeeks = serializers.IntegerField(min_value=0, max_value=1000)
    summary = DiarySummarySerializer()


class AssistantReplySerializer(serializers.Serializer[Any]):
    text = serializers.CharField(help_text="Markdown.")
