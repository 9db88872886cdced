"""Creates and migrates the development database, then runs Django's development server.

Arguments are passed to `runserver`: python -m dev.start 127.0.0.1:8001 --noreload
"""

import os
import sys

import django
import psycopg
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from django.core.management import call_command
from django.db import DatabaseError, connection

from dev.databases import create_database_if_absent

# Listens on every interface, like Metro, so that a phone on the same network can connect.
DEFAULT_ADDRESS = "0.0.0.0:8000"


def start_server(runserver_arguments: list[str]) -> None:
    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"
    try:
        django.setup()
        create_database_if_absent(settings.DATABASE_URL, settings.DATABASES["default"]["NAME"])
        call_command("migrate", verbosity=0)
        connection.close()
    except ImproperlyConfigured as error:
        sys.exit(f"The server did not start: {error}")
    except (psycopg.Error, DatabaseError) as error:
        sys.exit(
            f"The server did not start: {error}\n"
            "Start PostgreSQL, or set DATABASE_URL in server/.env. "
            "Everything in the app except the assistant works without the server."
        )
    call_command("runserver", *runserver_arguments)


if __name__ == "__main__":
    start_server(sys.argv[1:] or [DEFAULT_ADDRESS])
