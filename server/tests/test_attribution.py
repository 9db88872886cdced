from datetime import date

import pytest
from django.core.management import call_command

from attribution.models import InstallCounter
from tests.api import post_install

pytestmark = pytest.mark.django_db


def test_acknowledges_an_install_without_a_body():
    response = post_install()

    assert (response.status_code, response.content) == (204, b"")


def test_counts_installs_per_day_platform_and_campaign(set_time):
    post_install()
    post_install()
    post_install(platform="ios", campaign="organic")
    set_time("2027-01-10T08:00Z")
    post_install()

    rows = InstallCounter.objects.values_list("day", "platform", "campaign", "install_count")
    assert list(rows) == [
        (date(2027, 1, 9), "android", "google/spring", 2),
        (date(2027, 1, 9), "ios", "organic", 1),
        (date(2027, 1, 10), "android", "google/spring", 1),
    ]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("deviceId", "1234"),
        ("platform", "web"),
        ("campaign", ""),
        ("campaign", "a" * 201),
        ("campaign", "spring\x1b[2J"),
    ],
)
def test_names_the_invalid_field(field, value):
    response = post_install(**{field: value})

    assert (response.status_code, list(response.json()["validation"])) == (400, [field])


def test_throttles_a_client():
    assert [post_install().status_code for _ in range(4)] == [204, 204, 204, 429]


def test_command_prints_the_counts_since_a_day(set_time, capsys):
    post_install(campaign="google/winter")
    set_time("2027-01-10T08:00Z")
    post_install()

    call_command("print_install_counts", "--since=2027-01-10")

    assert capsys.readouterr().out.splitlines() == [
        "Day         Platform  Installs  Campaign",
        "2027-01-10  android          1  google/spring",
    ]
