from django.urls import path

from assistant.views import AssistantView
from attribution.views import AttributionView
from config.views import HealthView

urlpatterns = [
    path("assistant", AssistantView.as_view()),
    path("attribution", AttributionView.as_view()),
    path("health", HealthView.as_view()),
]
