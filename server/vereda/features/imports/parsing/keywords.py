"""Roles and booleans in English, Spanish and Portuguese."""

from vereda.features.imports.errors import ImportErrorCode, RowError
from vereda.features.imports.parsing.text import split_words
from vereda.models.user import Role

KEYWORDS_BY_ROLE = {
    Role.WORKER: {
        *("worker", "field worker", "promoter", "merchandiser", "sales rep", "employee"),
        *("trabajador", "trabajadora", "trabajador de campo", "personal de campo"),
        *("promotor", "promotora", "vendedor", "vendedora", "empleado", "empleada"),
        *("mercaderista", "repositor", "repositora"),
        *("trabalhador", "trabalhadora", "funcionario", "funcionaria"),
    },
    Role.SUPERVISOR: {"supervisor", "supervisora"},
    Role.ADMIN: {"admin", "administrator", "administrador", "administradora"},
}
TRUE_KEYWORDS = {
    *("1", "yes", "y", "true", "active"),
    *("si", "s", "verdadero", "activo", "activa"),
    *("sim", "verdadeiro", "ativo", "ativa"),
}
FALSE_KEYWORDS = {
    *("0", "no", "n", "false", "inactive"),
    *("falso", "inactivo", "inactiva"),
    *("nao", "inativo", "inativa"),
}


def parse_role(text: str) -> Role:
    keyword = " ".join(split_words(text))
    for role, keywords in KEYWORDS_BY_ROLE.items():
        if keyword in keywords:
            return role
    raise RowError(ImportErrorCode.INVALID_ROLE, "expected worker, supervisor or admin")


def parse_boolean(text: str) -> bool:
    keyword = " ".join(split_words(text))
    if keyword in TRUE_KEYWORDS:
        return True
    if keyword in FALSE_KEYWORDS:
        return False
    raise RowError(ImportErrorCode.INVALID_BOOLEAN, "expected yes or no")
