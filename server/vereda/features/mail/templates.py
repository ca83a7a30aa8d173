"""The text of each mail. Subjects contain no user input."""

import datetime as dt
from dataclasses import dataclass

from vereda.models.user import Language


@dataclass(frozen=True)
class CodeMailTemplate:
    # The bodies state this lifetime in words.
    code_lifetime: dt.timedelta
    subject_by_language: dict[Language, str]
    body_by_language: dict[Language, str]


INVITATION = CodeMailTemplate(
    code_lifetime=dt.timedelta(days=7),
    subject_by_language={
        Language.ENGLISH: "Your invitation to Vereda",
        Language.SPANISH: "Tu invitación a Vereda",
    },
    body_by_language={
        Language.ENGLISH: (
            "Hello {user_name},\n\n"
            "{organisation_name} has invited you to Vereda. Your invitation code is:\n\n"
            "{code}\n\n"
            'Open the Vereda app and tap "I have a code". Enter {email} and the code, '
            "then choose your password.\n\n"
            "The code works once and expires in 7 days. "
            'To get a new one, tap "Forgot your password?".\n'
        ),
        Language.SPANISH: (
            "Hola, {user_name}:\n\n"
            "{organisation_name} te invitó a Vereda. Tu código de invitación es:\n\n"
            "{code}\n\n"
            'Abre la app Vereda y toca "Tengo un código". Escribe {email} y el código, '
            "y elige tu contraseña.\n\n"
            "El código sirve una sola vez y vence en 7 días. "
            'Para recibir otro, toca "¿Olvidaste tu contraseña?".\n'
        ),
    },
)

PASSWORD_RESET = CodeMailTemplate(
    code_lifetime=dt.timedelta(minutes=30),
    subject_by_language={
        Language.ENGLISH: "Reset your Vereda password",
        Language.SPANISH: "Restablece tu contraseña de Vereda",
    },
    body_by_language={
        Language.ENGLISH: (
            "Hello {user_name},\n\n"
            "Enter this code in the Vereda app to choose a new password:\n\n"
            "{code}\n\n"
            "The code works once and expires in 30 minutes. "
            "If you did not ask for it, ignore this message: your password has not changed.\n"
        ),
        Language.SPANISH: (
            "Hola, {user_name}:\n\n"
            "Escribe este código en la app Vereda para elegir una contraseña nueva:\n\n"
            "{code}\n\n"
            "El código sirve una sola vez y vence en 30 minutos. "
            "Si no lo pediste, ignora este mensaje: tu contraseña no ha cambiado.\n"
        ),
    },
)
