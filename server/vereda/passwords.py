"""Password hashing with Argon2id."""

from passlib.context import CryptContext

# 19 MiB and two passes keep a whole team's simultaneous sign-in within a small server's memory.
_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)


def hash_password(password: str) -> str:
    return str(_context.hash(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Take the same time for a null `password_hash`, so that timing reveals no account."""
    return bool(_context.verify(password, password_hash))
