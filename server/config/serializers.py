from collections.abc import Mapping
from typing import Any

from rest_framework import serializers


class StrictSerializer(serializers.Serializer[Any]):
    """Rejects undeclared fields, which Django REST framework ignores by default."""

    def to_internal_value(self, data: object) -> object:
        if isinstance(data, Mapping) and (unknown_names := data.keys() - self.fields.keys()):
            errors = {name: ["Unknown field."] for name in sorted(unknown_names)}
            raise serializers.ValidationError(errors, code="unknown_field")
        return super().to_internal_value(data)


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField(help_text="Machine-readable cause, such as `throttled`.")
    detail = serializers.CharField()
    validation = serializers.DictField(
        required=False, help_text="Messages per request field, when `code` is `invalid`."
    )


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.CharField()
