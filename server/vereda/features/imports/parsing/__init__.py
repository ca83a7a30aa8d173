"""Converts the text of a cell to a value. An ambiguous text is an error, never a guess."""
