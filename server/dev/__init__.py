"""Development entry point and stand-ins. Production imports nothing from this package."""
