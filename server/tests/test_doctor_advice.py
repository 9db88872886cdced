import pytest

from assistant.replies import DOCTOR_ADVICE, answer_question
from tests.factories import build_request, build_request_with_summary


@pytest.mark.parametrize(
    "question",
    [
        "She's burning up",
        "he threw up twice",
        "She threw her whole bottle up",
        "My baby won't wake",
        "WON\u2019T WAKE UP",
        "cant get him to wake",
        "he feels really hot",
        "is 38.5 too high?",
        "she is at 101F",
        "he has a temprature",
        "keeps vomitting",
        "diarrhoea since yesterday",
        "diarhea again",
        "her poop is really watery",
        "hasn't pooped in 5 days",
        "no wet nappies since this morning",
        "refusing the bottle",
        "he's not eating",
        "little red spots on her tummy",
        "his lips look blue",
        "breathing sounds funny",
        "she went all floppy",
        "he rolled off the bed",
        "won't stop crying",
        "a high-pitched cry",
        "keeps pulling at his ear",
        "she's just not herself",
        "her eye is gunky",
        "his chest sucks in",
        "she's got the runs",
        "he's been crying all night",
        "How much Calpol can I give?",
    ],
)
def test_ends_with_the_advice_when_the_question_mentions_a_symptom(language_model, question):
    text = answer_question(build_request(question=question), language_model)

    assert text == f"Try an earlier bedtime.\n\n{DOCTOR_ADVICE}"


@pytest.mark.parametrize(
    "question",
    [
        "Are naps on track?",
        "How often to feed?",
        "When will she sleep through the night?",
        "How much tummy time?",
        "What does the diary say?",
        "Is 100 ml enough?",
        "Should I wake him from a long nap?",
        "Can we attempt solids at 38 weeks?",
        "She fell asleep in the car. Does it count as a nap?",
    ],
)
def test_adds_no_advice_to_an_everyday_question(language_model, question):
    text = answer_question(build_request(question=question), language_model)

    assert text == "Try an earlier bedtime."


@pytest.mark.parametrize("reply", ["Teething does not cause a _fever_.", "Speak to a doctor."])
def test_ends_with_the_advice_when_the_reply_mentions_a_symptom(language_model, reply):
    language_model.reply = reply

    assert answer_question(build_request(), language_model).endswith(DOCTOR_ADVICE)


@pytest.mark.parametrize(
    ("celsius", "expects_advice"),
    [(None, False), (35.9, True), (36.0, False), (37.9, False), (38.0, True)],
)
def test_advice_follows_the_last_temperature(language_model, celsius, expects_advice):
    text = answer_question(build_request_with_summary(lastTempC=celsius), language_model)

    assert text.endswith(DOCTOR_ADVICE) is expects_advice
