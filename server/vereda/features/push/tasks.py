import datetime as dt

from vereda.features.push import service
from vereda.worker import register_task


@register_task("push.deliver_messages", interval=dt.timedelta(seconds=15))
def deliver_messages() -> None:
    service.deliver_next_push()


@register_task("push.check_receipts", interval=dt.timedelta(minutes=5))
def check_receipts() -> None:
    service.check_receipts()
