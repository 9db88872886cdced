from django.test import Client

from dev.sample_request import SAMPLE_REQUEST


def post_question(body=SAMPLE_REQUEST, **request_meta):
    return Client().post("/assistant", body, content_type="application/json", **request_meta)


def post_install(**fields):
    body = {"platform": "android", "campaign": "google/spring", **fields}
    return Client().post("/attribution", body, content_type="application/json")
