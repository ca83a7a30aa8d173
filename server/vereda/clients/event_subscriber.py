from typing import Any, Protocol

from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.client import PubSub
from redis.retry import Retry

from vereda.config import Settings
from vereda.errors import ServiceUnavailableError

REPLY_TIMEOUT_SECONDS = 3
# Per process. Each subscription holds one Redis connection; redis-py's default limit is 100.
MAX_SUBSCRIPTION_COUNT = 2000


class Subscription(Protocol):
    def receive_event(self, timeout_seconds: float) -> str | None:
        """Return the next event in the `text/event-stream` format, or None on timeout."""

    def close(self) -> None:
        """Release the subscription's connection."""


class EventSubscriber(Protocol):
    def open_subscription(self, channel: str) -> Subscription:
        """Return a subscription that receives every event published from now on."""


class RedisSubscription:
    def __init__(self, pubsub: PubSub) -> None:
        self._pubsub = pubsub

    def receive_event(self, timeout_seconds: float) -> str | None:
        try:
            message = self._pubsub.get_message(timeout=timeout_seconds)
            if message is None:
                # Distinguishes an idle channel from a connection that has stalled.
                self._pubsub.ping()
                message = _read_reply(self._pubsub)
        except RedisError as error:
            raise ServiceUnavailableError("The connection to Redis was lost") from error
        return str(message["data"]) if message["type"] == "message" else None

    def close(self) -> None:
        self._pubsub.close()


class RedisEventSubscriber:
    def __init__(self, settings: Settings) -> None:
        self._prefix = settings.redis_prefix
        self._redis = Redis.from_url(
            settings.redis_url.get_secret_value(),
            decode_responses=True,
            max_connections=MAX_SUBSCRIPTION_COUNT,
            socket_connect_timeout=REPLY_TIMEOUT_SECONDS,
            socket_timeout=REPLY_TIMEOUT_SECONDS,
            # A silent reconnection would hide from the app that it has missed events.
            retry=Retry(NoBackoff(), retries=0),
        )

    def open_subscription(self, channel: str) -> RedisSubscription:
        pubsub = self._redis.pubsub()
        try:
            pubsub.subscribe(self._prefix + channel)
            _read_reply(pubsub)
        except RedisError as error:
            pubsub.close()
            raise ServiceUnavailableError("Redis is unavailable") from error
        return RedisSubscription(pubsub)


def _read_reply(pubsub: PubSub) -> dict[str, Any]:
    message: dict[str, Any] | None = pubsub.get_message(timeout=REPLY_TIMEOUT_SECONDS)
    if message is None:
        raise RedisError(f"Redis sent no reply within {REPLY_TIMEOUT_SECONDS} s")
    return message
