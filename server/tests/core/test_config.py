import pytest
from pydantic import ValidationError

from vereda.config import Settings

ADDRESSES = {"database_url": "postgres://db.example.com/vereda", "redis_url": "redis://localhost"}


def test_missing_secret_is_refused(monkeypatch):
    monkeypatch.delenv("JWT_SECRET_KEY", raising=False)

    with pytest.raises(ValidationError, match="jwt_secret_key"):
        Settings(**ADDRESSES)


@pytest.mark.parametrize("secret", ["", "0123456789abcdef", "changeme" * 8])
def test_weak_secret_is_refused(secret):
    with pytest.raises(ValidationError, match="JWT_SECRET_KEY needs at least 32 characters"):
        Settings(**ADDRESSES, jwt_secret_key=secret)


def test_database_url_selects_psycopg2():
    settings = Settings(**ADDRESSES, jwt_secret_key="0123456789abcdef" * 4)

    assert str(settings.sqlalchemy_url) == "postgresql+psycopg2://db.example.com/vereda"
