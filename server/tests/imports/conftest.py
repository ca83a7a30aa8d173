import pytest

from tests.support.imports import ImportClient


@pytest.fixture
def import_client(admin_client, clients):
    return ImportClient(admin_client, clients.task_queue)
