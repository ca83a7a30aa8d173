"""HTTP API and background workers of Vereda."""
