from rest_framework import serializers

from attribution.models import CAMPAIGN_MAX_LENGTH, Platform
from config.serializers import StrictSerializer


def validate_printable(value: str) -> None:
    """Rejects control characters, because print_install_counts writes value to a terminal."""
    if not value.isprintable():
        raise serializers.ValidationError("Use printable characters only.", code="not_printable")


class InstallReportSerializer(StrictSerializer):
    """The campaign that led to one install. It carries no device or user identifier."""

    platform = serializers.ChoiceField(choices=Platform.choices)
    campaign = serializers.CharField(
        max_length=CAMPAIGN_MAX_LENGTH,
        validators=[validate_printable],
        help_text="`<source>/<campaign>`, or `organic` when no ad led to the install.",
    )
