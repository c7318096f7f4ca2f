import re

from django.core import mail

EMAIL = "learner@example.com"


def request_code(client, email=EMAIL, **extra):
    return client.post("/auth/code", {"email": email}, **extra)


def receive_code(client, email=EMAIL):
    assert request_code(client, email).status_code == 200
    return re.search(r"\d{6}", mail.outbox[-1].body).group()


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", {"email": email, "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"
