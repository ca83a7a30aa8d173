"""The processes of `deploy/compose.yaml`, run from a copy of the files that the image contains."""

import secrets
import shutil
import subprocess
import sys
from functools import partial
from pathlib import Path

from benchmarks.support.processes import (
    LOOPBACK_ADDRESS,
    WAIT_TIMEOUT_SECONDS,
    ServerProcess,
    build_client_variables,
    build_environment,
    build_gunicorn_command,
    find_free_port,
    is_healthy,
)
from fault_tests.support import services
from tests.support.loopback import run_loopback_server
from tests.support.smtp import run_smtp_server

SERVER_DIRECTORY = Path(__file__).parents[2]


class Deployment:
    """Starts the services at once, and the server's processes on request.

    `cleanup` is the `ExitStack` that stops them all.
    """

    def __init__(self, directory, cleanup):
        self._directory = directory
        self._cleanup = cleanup
        self._copy_image_files()
        database_port, redis_port = find_free_port(), find_free_port()
        self.postgresql = cleanup.enter_context(
            services.create_postgresql(directory, database_port)
        )
        self.redis = cleanup.enter_context(services.create_redis(directory, redis_port))
        self.storage = cleanup.enter_context(run_loopback_server(services.StorageServer))
        self.push = cleanup.enter_context(run_loopback_server(services.PushServer))
        smtp = cleanup.enter_context(run_smtp_server())
        self.mail_messages = smtp.handler.messages
        self.process_by_name = {}
        database_address = f"{services.DATABASE_ROLE}@{LOOPBACK_ADDRESS}:{database_port}"
        self._variables = build_client_variables(self.storage.url, self.push.url, smtp.port) | {
            "DATABASE_URL": f"postgresql://{database_address}/postgres",
            "REDIS_URL": f"redis://{LOOPBACK_ADDRESS}:{redis_port}/0",
            "JWT_SECRET_KEY": secrets.token_urlsafe(48),
            "WEB_CONCURRENCY": "2",
        }

    def run_command(self, command, **variables):
        return subprocess.run(
            command,
            cwd=self._directory,
            env=build_environment(self._variables | variables),
            capture_output=True,
            text=True,
            timeout=WAIT_TIMEOUT_SECONDS,
        )

    def run_flask_command(self, *arguments):
        result = self.run_command([sys.executable, "-m", "flask", *arguments])
        assert result.returncode == 0, result.stderr

    def start_gunicorn(self, name, configuration_name):
        """Return the URL of the new instance."""
        port = find_free_port()
        command = build_gunicorn_command(configuration_name, port)
        self._start_process(name, command, is_ready=partial(is_healthy, port))
        return f"http://{LOOPBACK_ADDRESS}:{port}"

    def start_server(self):
        self.run_flask_command("migrate")
        celery = [sys.executable, "-m", "celery", "--quiet", "--app", "wsgi:worker"]
        for queue in ("push", "default", "jobs"):
            command = [*celery, "worker", "--queues", queue, "--concurrency", "2"]
            self._start_process(f"{queue}-worker", [*command, "--hostname", queue])
        self._start_process("beat", [*celery, "beat"])
        self.api_urls = [self.start_gunicorn(name, "api") for name in ("api-1", "api-2")]
        self.stream_url = self.start_gunicorn("stream", "stream")

    def read_server_logs(self):
        return "".join(process.log_path.read_text() for process in self.process_by_name.values())

    def _start_process(self, name, command, **options):
        log_path = self._directory / f"{name}.log"
        process = ServerProcess(command, self._directory, log_path, self._variables, **options)
        self.process_by_name[name] = self._cleanup.enter_context(process)

    def _copy_image_files(self):
        for name in ("pyproject.toml", "wsgi.py"):
            shutil.copy(SERVER_DIRECTORY / name, self._directory)
        for name in ("deploy", "migrations", "vereda"):
            shutil.copytree(SERVER_DIRECTORY / name, self._directory / name)
