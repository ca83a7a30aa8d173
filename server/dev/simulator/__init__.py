"""Moves the demo worker's teammates through the HTTP API: `python -m dev.simulator`."""
