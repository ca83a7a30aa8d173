"""The state in which each demo worker appears on today's live map."""

from enum import Enum, auto

from dev.demo_data import load_demo_data
from vereda.features.users.schemas import UserSchema
from vereda.models.ping import TrackingMode
from vereda.models.user import Role


class Scenario(Enum):
    IN_ZONE = auto()
    OUTSIDE_ZONE = auto()
    LIMITED_TRACKING = auto()
    NO_SIGNAL = auto()
    CLOCKED_OUT = auto()
    NOT_STARTED = auto()

    @property
    def tracking_mode(self) -> TrackingMode:
        is_limited = self is Scenario.LIMITED_TRACKING
        return TrackingMode.FOREGROUND if is_limited else TrackingMode.BACKGROUND


SCENARIO_BY_EMAIL = {
    # The demo login, whose day is left to the person who tries the app.
    "lucia@example.com": Scenario.NOT_STARTED,
    "diego@example.com": Scenario.OUTSIDE_ZONE,
    "paula@example.com": Scenario.LIMITED_TRACKING,
    "mateo@example.com": Scenario.NO_SIGNAL,
    "julia@example.com": Scenario.CLOCKED_OUT,
    "emilio@example.com": Scenario.NOT_STARTED,
}


def get_scenario(email: str) -> Scenario:
    return SCENARIO_BY_EMAIL.get(email, Scenario.IN_ZONE)


def list_demo_workers() -> list[UserSchema]:
    return [user for user in load_demo_data().users if user.role is Role.WORKER]
