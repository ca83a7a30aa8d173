import pytest
from sqlalchemy import select

from tests.support.records import MONDAY, check_in
from vereda.models.attendance import WorkDay


@pytest.fixture
def store(factory):
    return factory.create_store(address="Durango 200", chain="Mercadia")


@pytest.fixture
def stores(factory):
    return [factory.create_store(name) for name in "ABC"]


@pytest.fixture
def schedule(factory, worker, stores):
    """The worker visits the stores A, B and C every day."""
    return factory.create_schedule(worker, stores)


@pytest.fixture
def form(factory):
    return factory.create_form()


@pytest.fixture
def survey(factory):
    return factory.create_survey()


@pytest.fixture
def visit_id(worker_client, store):
    """The worker's visit in progress."""
    return check_in(worker_client, store).json["id"]


@pytest.fixture
def other_worker(factory):
    """A worker of the same organisation, outside the supervisor's team."""
    return factory.create_user(name="Diego Luna")


@pytest.fixture
def other_worker_client(create_client, other_worker):
    return create_client(other_worker)


@pytest.fixture
def find_work_day(session, worker):
    def find(date=MONDAY):
        statement = select(WorkDay.__table__).filter_by(user_id=worker.id, date=date)
        return session.execute(statement).one_or_none()

    return find
