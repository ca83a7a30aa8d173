from typing import IO, Protocol


class ObjectStorage(Protocol):
    def put_object(self, key: str, content: IO[bytes], content_type: str) -> None:
        """Store `content` under `key`, replacing any existing object."""

    def open_object(self, key: str) -> IO[bytes]:
        """Return a stream of the object, or raise `FileNotFoundError`."""

    def delete_object(self, key: str) -> None:
        """Delete the object if it exists."""
