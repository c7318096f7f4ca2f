"""Tests of the production processes: gunicorn, Celery, Redis and SMTP on loopback."""
