from vereda.clients import get_clients
from vereda.clients.mail import MailMessage
from vereda.database import db
from vereda.features.accounts.codes import activate_code, find_recipient, generate_code
from vereda.features.accounts.schemas import CodeRequest
from vereda.features.mail.templates import INVITATION, PASSWORD_RESET
from vereda.models.base import JsonObject
from vereda.models.organisation import Organisation


def send_code_mail(payload: JsonObject) -> None:
    """Mail a new code: an invitation to a user without a password, otherwise a password reset."""
    code_request = CodeRequest.model_validate(payload)
    user = find_recipient(code_request.request_id)
    if user is None:
        return
    template = INVITATION if user.invitation_pending else PASSWORD_RESET
    code = generate_code()
    subject = template.subject_by_language[code_request.language]
    body = template.body_by_language[code_request.language].format(
        user_name=user.name,
        email=user.email,
        organisation_name=db.session.get_one(Organisation, user.org_id).name,
        code=code,
    )
    get_clients().mail.send_message(MailMessage(user.email, subject, body))
    # After sending, so that the code's row is not locked while the mail server responds.
    activate_code(code_request.request_id, code, template.code_lifetime)
