"""The language of text that the server writes for people."""

from flask import request
from werkzeug.datastructures import LanguageAccept

from vereda.models.user import Language


def get_request_language() -> Language:
    """Return the best match for `Accept-Language`, or English."""
    # Regions are dropped first, or Werkzeug would answer "es-MX,en;q=0.5" with the exact match.
    accepted_languages = LanguageAccept(
        (tag.partition("-")[0], quality) for tag, quality in request.accept_languages
    )
    return Language(accepted_languages.best_match(list(Language), Language.ENGLISH))
