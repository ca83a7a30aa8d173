"""A loopback HTTP server, for testing production clients against their protocol."""

from contextlib import contextmanager
from threading import Event, Thread

from flask import json
from werkzeug import Request, Response
from werkzeug.serving import make_server

SHUTDOWN_POLL_INTERVAL_SECONDS = 0.01


class LoopbackServer:
    """Records each Werkzeug request in `requests` and answers it with the configured reply."""

    def __init__(self):
        self.requests = []
        self._stalled = False
        self._stopped = Event()
        self._server = make_server("127.0.0.1", 0, self._handle_request, threaded=True)
        self.url = f"http://127.0.0.1:{self._server.port}"
        self.set_json_reply({})

    def set_reply(self, body, status=200, content_type="text/plain"):
        self._reply = Response(body, status, content_type=content_type)

    def set_json_reply(self, value, status=200):
        self.set_reply(json.dumps(value), status, "application/json")

    def stall_replies(self):
        """Accept requests without answering them, so that the client times out."""
        self._stalled = True

    def serve_requests(self):
        self._server.serve_forever(SHUTDOWN_POLL_INTERVAL_SECONDS)

    def stop_serving(self):
        self._stopped.set()
        self._server.shutdown()

    @Request.application
    def _handle_request(self, request):
        return self.answer_request(request)

    def answer_request(self, request):
        # Caches the body, so that a test can read it after the connection has closed.
        request.get_data()
        self.requests.append(request)
        if self._stalled:
            self._stopped.wait()
        return self._reply


@contextmanager
def run_loopback_server(server_class=LoopbackServer):
    server = server_class()
    thread = Thread(target=server.serve_requests)
    thread.start()
    try:
        yield server
    finally:
        server.stop_serving()
        thread.join()
