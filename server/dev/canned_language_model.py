import re
import time

from assistant.language_model import Prompt

CANNED_NOTICE = "*This is a canned reply from the development server.*"
DEFAULT_REPLY = "Ask about sleep, feeding or crying to see a sample answer."
REPLIES_BY_PATTERN = {
    r"sleep|nap|settle": (
        "Short naps are common in the first months. **A steady wind-down** helps: dim the room "
        "and start at the first yawn.\n\n"
        "If evenings are hard, try starting the last nap a little earlier."
    ),
    r"feed|milk|bottle|hungry": (
        "Young babies often feed **every 2 to 3 hours**. Early hunger cues include:\n\n"
        "- rooting\n- lip-smacking\n- hands moving to the mouth"
    ),
    r"cry|cries|fuss|colic": (
        "Check feeding, the diaper and tiredness first. Then try **holding and gentle rocking**, "
        "or a short walk."
    ),
}


class CannedLanguageModel:
    """Returns fixed text, chosen by keyword, after delay_seconds."""

    def __init__(self, *, delay_seconds: float) -> None:
        self._delay_seconds = delay_seconds

    def generate_reply(self, prompt: Prompt) -> str:
        time.sleep(self._delay_seconds)
        return f"{select_reply(prompt.question)}\n\n{CANNED_NOTICE}"


def select_reply(question: str) -> str:
    for pattern, reply in REPLIES_BY_PATTERN.items():
        if re.search(pattern, question, re.IGNORECASE):
            return reply
    return DEFAULT_REPLY
