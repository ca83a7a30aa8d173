import datetime as dt

from vereda.features.auth import service
from vereda.worker import register_task


@register_task("auth.delete_expired_sessions", interval=dt.timedelta(hours=1))
def delete_expired_sessions() -> None:
    service.delete_expired_sessions()
