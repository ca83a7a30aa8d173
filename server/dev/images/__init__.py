"""Draws the pictures of the demo organisation."""
