from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import date

import pytest
from django.db import connection

from rate_limits.models import RequestCounter
from rate_limits.throttles import hash_address
from tests.api import post_question

pytestmark = pytest.mark.django_db(transaction=True)

DAY = date(2027, 1, 9)


def exhaust_client_limit():
    for _ in range(3):
        post_question()


def count_concurrent_statuses(addresses):
    def get_status(address):
        try:
            return post_question(REMOTE_ADDR=address).status_code
        finally:
            connection.close()

    with ThreadPoolExecutor(len(addresses)) as executor:
        return Counter(executor.map(get_status, addresses))


def test_throttles_a_client_until_the_end_of_the_window():
    exhaust_client_limit()

    response = post_question()

    assert (response.status_code, response.json()["code"]) == (429, "throttled")
    assert response["Retry-After"] == "1800"


def test_admits_the_client_in_the_next_window(set_time):
    exhaust_client_limit()

    set_time("2027-01-09T15:00Z")

    assert post_question().status_code == 200


def test_counts_each_client_separately():
    exhaust_client_limit()

    assert post_question(REMOTE_ADDR="192.0.2.1").status_code == 200


def test_ignores_x_forwarded_for_without_a_proxy():
    exhaust_client_limit()

    assert post_question(HTTP_X_FORWARDED_FOR="192.0.2.1").status_code == 429


def test_uses_only_the_address_that_the_trusted_proxy_appended(settings):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}
    headers = [*(f"198.51.100.{index}, 192.0.2.1" for index in range(4)), "192.0.2.2"]

    statuses = [post_question(HTTP_X_FORWARDED_FOR=header).status_code for header in headers]

    assert statuses == [200, 200, 200, 429, 200]


def test_client_limit_is_exact_under_concurrency():
    assert count_concurrent_statuses(["192.0.2.1"] * 20) == {200: 3, 429: 17}


def test_daily_cap_is_exact_under_concurrency(settings):
    settings.ASSISTANT_DAILY_CAP = 7

    statuses = count_concurrent_statuses([f"192.0.2.{index}" for index in range(20)])

    assert statuses == {200: 7, 503: 13}


def test_daily_cap_of_zero_admits_nothing(settings, language_model):
    settings.ASSISTANT_DAILY_CAP = 0

    assert post_question().json()["code"] == "daily_cap_reached"
    assert language_model.prompts == []


def test_daily_cap_resets_at_midnight_utc(settings, set_time):
    settings.ASSISTANT_DAILY_CAP = 1
    post_question()

    set_time("2027-01-10T00:00Z")

    assert post_question().status_code == 200


def test_invalid_request_does_not_count_against_the_daily_cap(settings):
    settings.ASSISTANT_DAILY_CAP = 1

    post_question({})

    assert post_question().status_code == 200


def test_throttled_request_does_not_count_against_the_daily_cap(settings):
    settings.ASSISTANT_DAILY_CAP = 4
    exhaust_client_limit()

    post_question()

    assert post_question(REMOTE_ADDR="192.0.2.1").status_code == 200


def test_first_request_of_a_day_deletes_expired_counters(set_time):
    post_question()
    expired_ids = list(RequestCounter.objects.values_list("id", flat=True))
    set_time("2027-01-10T08:00Z")

    post_question()

    assert len(expired_ids) == 2
    assert not RequestCounter.objects.filter(id__in=expired_ids).exists()


def test_address_hash_changes_daily():
    assert hash_address("192.0.2.1", DAY) != hash_address("192.0.2.1", date(2027, 1, 10))


def test_address_hash_depends_on_the_secret_key(settings):
    original_hash = hash_address("192.0.2.1", DAY)

    settings.SECRET_KEY = "another-key"

    assert hash_address("192.0.2.1", DAY) != original_hash


@pytest.mark.parametrize(
    ("first_address", "second_address", "is_same_client"),
    [
        ("2001:db8:0:1::1", "2001:db8:0:1:ffff::2", True),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", False),
        ("::ffff:192.0.2.1", "192.0.2.1", True),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", False),
    ],
)
def test_ipv6_client_is_a_64_bit_prefix(first_address, second_address, is_same_client):
    assert (hash_address(first_address, DAY) == hash_address(second_address, DAY)) is is_same_client
