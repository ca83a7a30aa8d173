from pathlib import Path

from pydantic import SecretStr

from vereda.config import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent


class DevelopmentSettings(Settings):
    """Defaults to PostgreSQL's Unix socket as the current user and to Redis on localhost."""

    database_url: SecretStr = SecretStr("postgresql:///vereda_development")
    redis_url: SecretStr = SecretStr("redis://localhost:6379/0")
    redis_prefix: str = "vereda_development:"
    jwt_secret_key: SecretStr = SecretStr("development-only-secret-0123456789abcdef")

    @property
    def data_directory(self) -> Path:
        """Where the stand-ins keep the files that belong to this database."""
        return SERVER_DIRECTORY / ".data" / str(self.sqlalchemy_url.database)
