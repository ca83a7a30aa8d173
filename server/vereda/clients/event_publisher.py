import json
from collections.abc import Sequence
from typing import Any, Protocol

from flask_sse import Message
from redis import Redis

from vereda.config import Settings

REDIS_TIMEOUT_SECONDS = 1


class EventPublisher(Protocol):
    def publish_event(self, channels: Sequence[str], event_type: str, data: dict[str, Any]) -> None:
        """Send one server-sent event to the current subscribers of each channel."""


class RedisEventPublisher:
    def __init__(self, settings: Settings) -> None:
        self._prefix = settings.redis_prefix
        self._redis = Redis.from_url(
            settings.redis_url.get_secret_value(),
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
        )

    def publish_event(self, channels: Sequence[str], event_type: str, data: dict[str, Any]) -> None:
        message = json.dumps(Message(data, type=event_type).to_dict())
        for channel in channels:
            self._redis.publish(self._prefix + channel, message)
