import email
import email.policy
import re
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from email.message import EmailMessage

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session


@dataclass
class MessageHandler:
    on_message: Callable[[EmailMessage], None]

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        self.on_message(email.message_from_bytes(content, policy=email.policy.default))
        return "250 OK"


@contextmanager
def run_mail_receiver(port: int, on_message: Callable[[EmailMessage], None]) -> Iterator[None]:
    """Accept SMTP on loopback `port`, and call `on_message` from a background thread."""
    controller = Controller(
        MessageHandler(on_message),
        hostname="127.0.0.1",
        port=port,
        server_hostname="localhost",
        ready_timeout=60,
    )
    controller.start()
    try:
        yield
    finally:
        controller.stop()


def extract_login_code(message: EmailMessage) -> str | None:
    match = re.search(r"\b[0-9]{6}\b", message.get_content())
    return match.group() if match else None
