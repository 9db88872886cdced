from django.db import connection


class FakeLanguageModel:
    """Records prompts, and returns `reply` or raises `error`."""

    def __init__(self):
        self.reply = "Try an earlier bedtime."
        self.error = None
        self.prompts = []
        self.was_database_connected = None

    def generate_reply(self, prompt):
        self.prompts.append(prompt)
        self.was_database_connected = connection.connection is not None
        if self.error:
            raise self.error
        return self.reply
