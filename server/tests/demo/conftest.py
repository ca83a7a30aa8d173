import pytest

from dev.seed.history import seed_demo_organisation


@pytest.fixture
def seed_demo(app, clock):
    """Return a function that sets the clock, seeds, and returns the number of shifts added."""

    def seed_at(timestamp, day_count=0):
        clock.set_time(timestamp)
        with app.app_context():
            return seed_demo_organisation(day_count)

    return seed_at


@pytest.fixture
def sign_in(app):
    def create_demo_client(email):
        client = app.test_client()
        response = client.post("/auth/login", json={"email": email, "password": "vereda-demo"})
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {response.json['accessToken']}"
        return client

    return create_demo_client


@pytest.fixture
def fetch_team(sign_in):
    """Return a function that reads the demo supervisor's team, keyed by first name."""

    def fetch_members():
        members = sign_in("carlos@example.com").get("/pings/latest").json["items"]
        return {member["name"].split()[0]: member for member in members}

    return fetch_members
