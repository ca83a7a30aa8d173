import datetime as dt

from vereda.features.mail import service
from vereda.models.outbox import OutboxChannel
from vereda.outbox import deliver_next_message
from vereda.worker import register_task


@register_task("mail.deliver_messages", interval=dt.timedelta(seconds=30))
def deliver_messages() -> None:
    deliver_next_message(OutboxChannel.MAIL, service.send_code_mail)
