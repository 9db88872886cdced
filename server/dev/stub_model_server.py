"""A loopback HTTP server that answers chat completion requests with a configured response."""

import json
import threading
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any

KEEP_ALIVE_INTERVAL_SECONDS = 0.05


def build_completion_body(
    content: str | None, finish_reason: str = "stop", refusal: str | None = None
) -> str:
    message = {"role": "assistant", "content": content, "refusal": refusal}
    choice = {"index": 0, "message": message, "finish_reason": finish_reason}
    return json.dumps({"object": "chat.completion", "model": "stub", "choices": [choice]})


@dataclass(frozen=True)
class StubResponse:
    body: str = build_completion_body("Stub reply.")
    status: int = 200
    content_type: str = "application/json"
    delay_seconds: float = 0
    # Number of spaces sent before the body, one per KEEP_ALIVE_INTERVAL_SECONDS.
    keep_alive_count: int = 0


@dataclass(frozen=True)
class RecordedRequest:
    path: str
    authorization: str
    body: dict[str, Any]


class StubModelServer(ThreadingHTTPServer):
    request_queue_size = 256

    def __init__(self, response: StubResponse) -> None:
        super().__init__(("127.0.0.1", 0), StubRequestHandler)
        self.base_url = f"http://127.0.0.1:{self.server_port}/v1"
        self.response = response
        self.requests: list[RecordedRequest] = []
        self.stop_event = threading.Event()


class StubRequestHandler(BaseHTTPRequestHandler):
    server: StubModelServer

    def do_POST(self) -> None:
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append(RecordedRequest(self.path, self.headers["Authorization"], body))
        # A client that timed out has closed the connection.
        with suppress(ConnectionError):
            self.write_response(self.server.response)

    def write_response(self, response: StubResponse) -> None:
        self.server.stop_event.wait(response.delay_seconds)
        self.send_response_only(response.status)
        self.send_header("Content-Type", response.content_type)
        self.end_headers()
        for _ in range(response.keep_alive_count):
            self.wfile.write(b" ")
            self.server.stop_event.wait(KEEP_ALIVE_INTERVAL_SECONDS)
        self.wfile.write(response.body.encode())


@contextmanager
def run_stub_model_server(response: StubResponse) -> Iterator[StubModelServer]:
    with StubModelServer(response) as server:
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.02}).start()
        try:
            yield server
        finally:
            server.stop_event.set()
            server.shutdown()
