import pytest

from benchmarks.support.processes import build_gunicorn_command, find_free_port
from fault_tests.support.client import send_request


@pytest.mark.parametrize("configuration_name", ["api", "stream"])
def test_gunicorn_exits_with_one_message_when_a_setting_is_missing(
    empty_deployment, configuration_name
):
    command = build_gunicorn_command(configuration_name, find_free_port())

    result = empty_deployment.run_command(command, S3_BUCKET="")

    assert result.returncode == 3
    assert result.stderr.count("S3_BUCKET is not set") == 1
    assert "Traceback" not in result.stderr


def test_instance_is_ready_only_after_the_migration(empty_deployment):
    url = empty_deployment.start_gunicorn("api", "api") + "/health/ready"
    assert send_request("GET", url).status_code == 503

    empty_deployment.run_flask_command("migrate")

    assert send_request("GET", url).status_code == 200
