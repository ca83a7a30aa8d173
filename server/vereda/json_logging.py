"""Writes every log record of the process as one line of JSON, without tokens or positions."""

import logging
import re
import sys
from typing import Any

import structlog
from celery import signals
from structlog.tracebacks import ExceptionDictTransformer
from structlog.typing import EventDict, ExcInfo, WrappedLogger

QUERY_STRING = re.compile(r"\?\S+")
CELERY_TASK_LOGGER_NAME = "celery.app.trace"

_transform_exception = ExceptionDictTransformer(show_locals=False, use_rich=False)


def configure_json_logging(level: str) -> None:
    handler = logging.StreamHandler(sys.stderr)
    handler.setFormatter(create_json_formatter())
    logging.basicConfig(level=level, handlers=[handler], force=True)
    logging.captureWarnings(True)
    # Gunicorn's logger does not propagate to the root logger.
    logging.getLogger("gunicorn.error").handlers = [handler]
    # Celery leaves the logging configuration alone once this signal has a receiver.
    signals.setup_logging.connect(lambda **arguments: None, weak=False)
    signals.task_prerun.connect(_bind_task)
    signals.task_postrun.connect(_unbind_task)


def create_json_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        processors=[
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.contextvars.merge_contextvars,
            _redact_message,
            structlog.processors.ExceptionRenderer(_describe_exception),
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.JSONRenderer(),
        ]
    )


def _bind_task(task_id: str, task: Any, **arguments: object) -> None:
    structlog.contextvars.bind_contextvars(task=task.name, task_id=task_id)


def _unbind_task(**arguments: object) -> None:
    structlog.contextvars.clear_contextvars()


def _redact_message(logger: WrappedLogger, method_name: str, event: EventDict) -> EventDict:
    if event["logger"] == CELERY_TASK_LOGGER_NAME and "exc_info" in event:
        # Celery's own message quotes the whole exception.
        event["event"] = "The task failed"
    event["event"] = _redact_text(event["event"])
    return event


def _describe_exception(exc_info: ExcInfo) -> list[dict[str, object]]:
    """Describe the exception and each of its causes."""
    return [
        {
            "type": exception["exc_type"],
            "message": _redact_text(exception["exc_value"]),
            "frames": [
                "{filename}:{lineno} in {name}".format(**frame) for frame in exception["frames"]
            ],
        }
        for exception in _transform_exception(exc_info)
    ]


def _redact_text(text: str) -> str:
    """Drop query strings, and every later line, where PostgreSQL and pydantic quote the data."""
    return QUERY_STRING.sub("", text.partition("\n")[0])
