from assistant.serializers import AssistantRequest

SAMPLE_REQUEST: AssistantRequest = {
    "question": "Is my baby sleeping enough?",
    "ageWeeks": 10,
    "summary": {
        "sleepHoursPerDay": [14.0, 15.0, None, 14.5, 15.5, 16.0, 9.3],
        "feedCount": 54,
        "diaperCount": 46,
        "lastTempC": 36.8,
    },
}
