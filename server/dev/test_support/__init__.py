"""The server of the end-to-end tests. `dev.app` exposes none of its endpoints."""
