import re
import unicodedata

CONTROL_OR_ZERO_WIDTH_CHARACTER = re.compile(r"[\x00-\x08\x0e-\x1f\x7f\u200b\u200e\u200f\ufeff]")
COMBINING_ACCENT = re.compile(r"[\u0300-\u036f]")
WORD = re.compile(r"[^\W_]+")
MAX_ECHOED_LENGTH = 200


def clean_text(text: str) -> str:
    """Compose accents, drop invisible characters and collapse whitespace."""
    visible_text = text if text.isprintable() else CONTROL_OR_ZERO_WIDTH_CHARACTER.sub("", text)
    return " ".join(unicodedata.normalize("NFC", visible_text).split())


def fold_text(text: str) -> str:
    """Return a comparison key that ignores case, accents and character width."""
    return COMBINING_ACCENT.sub("", unicodedata.normalize("NFKD", clean_text(text))).casefold()


def split_words(text: str) -> list[str]:
    """Return the folded words of `text`, without punctuation."""
    return WORD.findall(fold_text(text))


def shorten_text(text: str) -> str:
    """Bound a cell's text for inclusion in a response."""
    return text if len(text) <= MAX_ECHOED_LENGTH else f"{text[: MAX_ECHOED_LENGTH - 1]}…"
