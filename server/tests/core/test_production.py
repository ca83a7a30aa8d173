import os

import pytest
from sqlalchemy import text

from vereda.production import ConfigurationError, load_production_configuration

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://vereda:dummy-password@127.0.0.1/vereda",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "JWT_SECRET_KEY": "0123456789abcdef" * 4,
    "S3_BUCKET": "vereda",
    "S3_ACCESS_KEY_ID": "dummy",
    "S3_SECRET_ACCESS_KEY": "dummy",
    "MAIL_SERVER": "127.0.0.1",
    "MAIL_DEFAULT_SENDER": "vereda@example.com",
}


@pytest.fixture
def list_problems(monkeypatch):
    def load_environment(environment):
        monkeypatch.setattr(os, "environ", environment)
        with pytest.raises(ConfigurationError) as error:
            load_production_configuration()
        return [line.strip() for line in str(error.value).splitlines()[1:]]

    return load_environment


def test_one_message_names_every_missing_setting(list_problems):
    assert list_problems({}) == [f"{variable} is not set" for variable in ENVIRONMENT]


@pytest.mark.parametrize(
    ("variable", "value"),
    [
        ("JWT_SECRET_KEY", "changeme"),
        ("DATABASE_URL", "mysql://vereda:changeme@db/vereda"),
        ("REDIS_URL", "changeme"),
        ("S3_ENDPOINT_URL", "changeme"),
        ("MAIL_PASSWORD", "changeme"),
        ("MAIL_PORT", "changeme"),
    ],
)
def test_invalid_setting_is_named_without_its_value(list_problems, variable, value):
    [problem] = list_problems(ENVIRONMENT | {variable: value})

    assert variable in problem
    assert "changeme" not in problem


def test_statements_time_out_after_30_seconds(session):
    assert session.scalar(text("SHOW statement_timeout")) == "30s"


@pytest.mark.parametrize(
    ("task_name", "expected_queue"),
    [
        ("export_job.run", "jobs"),
        ("import_job.run", "jobs"),
        ("push.deliver_messages", "push"),
        ("mail.deliver_messages", "default"),
    ],
)
def test_jobs_pushes_and_mail_use_separate_queues(celery, task_name, expected_queue):
    assert celery.amqp.router.route({}, task_name)["queue"].name == expected_queue


def test_migrated_database_is_ready(anonymous_client):
    assert anonymous_client.get("/health/ready").json == {"status": "ok"}
