"""Settings that every process needs. Each production client declares its own beside its code."""

from pydantic import SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 12


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: SecretStr
    redis_url: SecretStr
    # Prefixes every Redis key and channel, so that several installations can share one Redis.
    redis_prefix: str = "vereda:"
    jwt_secret_key: SecretStr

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
