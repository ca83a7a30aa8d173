"""A loopback proxy in front of Redis, which simulates outages without disturbing Redis."""

import selectors
import socket
from contextlib import contextmanager, suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread

from pydantic import SecretStr
from sqlalchemy import make_url

POLL_INTERVAL_SECONDS = 0.01
DEFAULT_REDIS_PORT = 6379


class ForwardingHandler(BaseRequestHandler):
    def handle(self):
        with (
            suppress(ConnectionError),
            socket.create_connection(self.server.redis_address) as upstream,
            selectors.DefaultSelector() as selector,
        ):
            selector.register(self.request, selectors.EVENT_READ, data=upstream)
            selector.register(upstream, selectors.EVENT_READ, data=self.request)
            while self.server.mode != "disconnect":
                for key, _ in selector.select(POLL_INTERVAL_SECONDS):
                    chunk = key.fileobj.recv(65536)
                    if not chunk:
                        return
                    if self.server.mode == "forward":
                        key.data.sendall(chunk)


class RedisProxy(ThreadingTCPServer):
    """`mode` is "forward", "disconnect" (close every connection) or "stall" (drop every byte)."""

    def __init__(self, settings):
        super().__init__(("127.0.0.1", 0), ForwardingHandler)
        redis_url = make_url(settings.redis_url.get_secret_value())
        proxy_url = redis_url.set(host="127.0.0.1", port=self.server_address[1])
        self.mode = "forward"
        self.connection_count = 0
        self.redis_address = (redis_url.host, redis_url.port or DEFAULT_REDIS_PORT)
        self.settings = settings.model_copy(
            update={"redis_url": SecretStr(proxy_url.render_as_string(hide_password=False))}
        )

    def get_request(self):
        self.connection_count += 1
        return super().get_request()


@contextmanager
def run_redis_proxy(settings):
    with RedisProxy(settings) as proxy:
        thread = Thread(target=proxy.serve_forever, args=[POLL_INTERVAL_SECONDS])
        thread.start()
        try:
            yield proxy
        finally:
            proxy.mode = "disconnect"
            proxy.shutdown()
            thread.join()
