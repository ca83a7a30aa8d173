import pytest
from sqlalchemy import select

from tests.support.records import MONDAY
from vereda.models.attendance import WorkDay


@pytest.fixture
def find_work_day(session, worker):
    def find(date=MONDAY):
        statement = select(WorkDay.__table__).filter_by(user_id=worker.id, date=date)
        return session.execute(statement).one_or_none()

    return find
