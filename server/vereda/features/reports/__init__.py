"""The date range and arithmetic common to the attendance, visit and answer reports."""
