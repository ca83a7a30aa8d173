import logging
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest

from fault_tests.support.deployment import Deployment

# The access log of the loopback servers would bury a failure's report.
logging.getLogger("werkzeug").setLevel(logging.WARNING)


@contextmanager
def run_services():
    # pytest's own directories are closed to the user that PostgreSQL runs as under root.
    with TemporaryDirectory(prefix="vereda-faults-") as directory, ExitStack() as cleanup:
        yield Deployment(Path(directory), cleanup)


@pytest.fixture(scope="module")
def empty_deployment():
    """Running services with an empty database, and none of the server's processes."""
    with run_services() as deployment:
        yield deployment


@pytest.fixture(scope="module")
def deployment():
    with run_services() as deployment:
        deployment.start_server()
        yield deployment
