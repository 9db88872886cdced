from assistant.language_model import LanguageModel
from assistant.prompts import build_prompt
from assistant.serializers import AssistantRequest
from assistant.symptoms import mentions_symptom

LOW_TEMPERATURE_CELSIUS = 36.0
FEVER_CELSIUS = 38.0

DOCTOR_ADVICE = (
    "**If your baby seems unwell or you are worried, call your doctor.** "
    "Get medical help now for a temperature of 38 °C (100.4 °F) or more under 3 months, "
    "or below 36 °C (96.8 °F) at any age. "
    "Call emergency services if your baby is hard to wake, struggles to breathe or turns blue."
)


def is_temperature_out_of_range(celsius: float | None) -> bool:
    return celsius is not None and not LOW_TEMPERATURE_CELSIUS <= celsius < FEVER_CELSIUS


def answer_question(request: AssistantRequest, language_model: LanguageModel) -> str:
    reply = language_model.generate_reply(build_prompt(request))
    needs_doctor_advice = (
        mentions_symptom(request["question"])
        or mentions_symptom(reply)
        or is_temperature_out_of_range(request["summary"]["lastTempC"])
    )
    return f"{reply}\n\n{DOCTOR_ADVICE}" if needs_doctor_advice else reply
