import gc
import os
from importlib import import_module

from django.db import connection

from assistant.language_model import get_language_model

wsgi_app = "config.wsgi"
preload_app = True
workers = int(os.environ.get("WEB_CONCURRENCY", "4"))
# A question occupies one thread, and no database connection, while the language model answers.
# Connections are not balanced between workers, so each worker has threads for a whole burst.
worker_class = "gthread"
threads = 128
# An access log would record client addresses.
accesslog = None


def when_ready(server: object) -> None:
    """Loads the views once, before the workers fork."""
    import_module("config.urls")
    # Excludes the loaded modules from garbage collection, which would pause every thread.
    gc.freeze()


def post_worker_init(worker: object) -> None:
    """Creates the worker's model client and database pool before its first request."""
    get_language_model()
    connection.pool.open()
