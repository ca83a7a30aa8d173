"""Settings that every process needs. Each production client declares its own beside its code."""

from typing import Literal

from pydantic import NonNegativeInt, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 12


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: SecretStr
    # Per process.
    database_pool_size: PositiveInt = 4
    database_statement_timeout_seconds: PositiveInt = 30
    redis_url: SecretStr
    # Prefixes every Redis key and channel, so that several installations can share one Redis.
    redis_prefix: str = "vereda:"
    jwt_secret_key: SecretStr
    # The number of reverse proxies that append to `X-Forwarded-For`. With 0 the header is ignored.
    trusted_proxy_count: NonNegativeInt = 0
    # There is no DEBUG, at which libraries log credentials and request bodies.
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, url: SecretStr) -> SecretStr:
        if _parse_scheme(url) not in ("postgresql", "postgres"):
            raise ValueError("DATABASE_URL must have the form postgresql://user:password@host/name")
        return url

    @field_validator("redis_url")
    @classmethod
    def validate_redis_url(cls, url: SecretStr) -> SecretStr:
        if _parse_scheme(url) not in ("redis", "rediss"):
            raise ValueError(
                "REDIS_URL must have the form redis://host:port/0, or rediss:// for TLS"
            )
        return url

    @field_validator("jwt_secret_key")
    @classmethod
    def reject_weak_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"JWT_SECRET_KEY needs at least {MIN_SECRET_LENGTH} characters, "
                f"{MIN_SECRET_DISTINCT_CHARACTERS} of them distinct; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret

    @property
    def sqlalchemy_url(self) -> URL:
        """`database_url` with the psycopg2 driver; SQLAlchemy's default is psycopg 3."""
        return make_url(self.database_url.get_secret_value()).set(drivername="postgresql+psycopg2")


def _parse_scheme(url: SecretStr) -> str | None:
    try:
        return make_url(url.get_secret_value()).get_backend_name()
    except (ArgumentError, ValueError):
        return None
