from collections.abc import Sequence
from typing import Any, Protocol

from flask_sse import Message
from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry

from vereda.clients.circuit_breaker import CircuitBreaker
from vereda.config import Settings

REDIS_TIMEOUT_SECONDS = 0.5


class EventPublisher(Protocol):
    def publish_event(self, channels: Sequence[str], event_type: str, data: dict[str, Any]) -> None:
        """Send one server-sent event to the current subscribers of each channel."""


class RedisEventPublisher:
    def __init__(self, settings: Settings) -> None:
        self._prefix = settings.redis_prefix
        self._circuit_breaker = CircuitBreaker("Redis", REDIS_TIMEOUT_SECONDS)
        self._redis = Redis.from_url(
            settings.redis_url.get_secret_value(),
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            retry=Retry(NoBackoff(), retries=0),
        )

    def publish_event(self, channels: Sequence[str], event_type: str, data: dict[str, Any]) -> None:
        # Formatted once here, so that each subscriber only forwards the text.
        event = str(Message(data, type=event_type))
        pipeline = self._redis.pipeline(transaction=False)
        for channel in channels:
            pipeline.publish(self._prefix + channel, event)
        with self._circuit_breaker.guard_call(RedisError):
            pipeline.execute()
