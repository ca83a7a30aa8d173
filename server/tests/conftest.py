"""Tests call the API over HTTP, on a database of their own that the migrations build."""

from uuid import uuid4

import pytest
from sqlalchemy.orm import Session

from dev.databases import create_database_if_absent, drop_database
from dev.settings import DevelopmentSettings
from dev.test_support.data import delete_redis_keys
from tests.access.driver import AccessDriver
from tests.access.endpoints import KNOWN_ADDRESS, NOW
from tests.support.accounts import AccountDriver
from tests.support.database_rows import replace_all_rows
from tests.support.factories import PASSWORD, OrganisationFactory
from tests.support.fakes import create_fake_clients
from tests.support.records import check_in
from vereda.app import create_app
from vereda.clients.geocoder import GeocodeMatch
from vereda.database import db
from vereda.migration import upgrade_database
from vereda.models.user import Role
from vereda.worker import create_worker


@pytest.fixture(scope="session")
def settings():
    name = f"vereda_test_{uuid4().hex}"
    url = DevelopmentSettings().sqlalchemy_url.set(database=name)
    create_database_if_absent(url)
    settings = DevelopmentSettings(
        database_url=url.render_as_string(hide_password=False), redis_prefix=f"{name}:"
    )
    yield settings
    drop_database(url)
    delete_redis_keys(settings)


@pytest.fixture(scope="session")
def migrated_app(settings):
    app = create_app(settings, create_fake_clients())
    with app.app_context():
        upgrade_database()
    return app


@pytest.fixture(scope="session")
def engine(migrated_app):
    with migrated_app.app_context():
        return db.engine


@pytest.fixture(scope="session")
def celery(migrated_app, settings):
    return create_worker(migrated_app, settings)


@pytest.fixture
def session(engine):
    """A session beside the application's, on an empty database."""
    replace_all_rows(engine, {})
    with Session(engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture
def clients(celery):
    return create_fake_clients(celery)


@pytest.fixture
def clock(clients):
    return clients.clock


@pytest.fixture
def app(migrated_app, session, clients):
    migrated_app.extensions["clients"] = clients
    return migrated_app


@pytest.fixture
def factory(session):
    return OrganisationFactory(session)


@pytest.fixture
def other_factory(session):
    """A second organisation, whose rows the first must never reach."""
    return OrganisationFactory(session)


@pytest.fixture
def zone(factory):
    return factory.create_zone()


@pytest.fixture
def admin(factory):
    return factory.create_user(name="Marta Vidal", role=Role.ADMIN)


@pytest.fixture
def supervisor(factory):
    return factory.create_user(name="Carlos Peña", role=Role.SUPERVISOR)


@pytest.fixture
def worker(factory, zone, supervisor):
    return factory.create_user(zone_id=zone.id, supervisor_id=supervisor.id)


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def accounts(anonymous_client, clients):
    return AccountDriver(anonymous_client, clients)


@pytest.fixture
def create_client(app):
    """Return a function that signs a user in and returns their HTTP client."""

    def create_authenticated_client(user):
        client = app.test_client()
        response = client.post("/auth/login", json={"email": user.email, "password": PASSWORD})
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {response.json['accessToken']}"
        return client

    return create_authenticated_client


@pytest.fixture
def admin_client(create_client, admin):
    return create_client(admin)


@pytest.fixture
def supervisor_client(create_client, supervisor):
    return create_client(supervisor)


@pytest.fixture
def worker_client(create_client, worker):
    return create_client(worker)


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


@pytest.fixture(scope="module")
def driver(migrated_app, engine, celery):
    """Sends the cases of tests/access to two populated organisations."""
    clients = create_fake_clients(celery)
    clients.clock.set_time(NOW)
    clients.geocoder.match_by_address[KNOWN_ADDRESS] = GeocodeMatch(19.44, -99.14, KNOWN_ADDRESS)
    migrated_app.extensions["clients"] = clients
    return AccessDriver(migrated_app, engine)
