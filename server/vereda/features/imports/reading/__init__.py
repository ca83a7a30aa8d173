"""Converts an uploaded file to a table of text cells."""
