"""Reads and validates the files that editors deliver. Nothing here writes to the database."""
