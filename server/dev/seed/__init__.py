"""Loads the demo organisation and generates its history."""
