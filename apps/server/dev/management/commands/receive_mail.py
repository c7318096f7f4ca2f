import signal
from argparse import ArgumentParser
from email.message import EmailMessage
from mailbox import Maildir
from pathlib import Path

from django.conf import settings
from django.core.management import BaseCommand, CommandError

from dev.mail_receiver import extract_login_code, run_mail_receiver


class Command(BaseCommand):
    help = "Receive mail on 127.0.0.1:SMTP_PORT and print each login code."
    requires_system_checks = ()

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--maildir", type=Path, help="also store each message in this Maildir")

    def handle(self, *args: str, maildir: Path | None, **options: object) -> None:
        mailbox = open_maildir(maildir) if maildir else None

        def handle_message(message: EmailMessage) -> None:
            if mailbox is not None:
                mailbox.add(message)
            self.print_line(f"Login code for {message['To']}: {extract_login_code(message)}")

        try:
            with run_mail_receiver(settings.EMAIL_PORT, handle_message):
                self.print_line(f"Receiving mail on 127.0.0.1:{settings.EMAIL_PORT}")
                signal.pause()
        except OSError as error:
            raise CommandError(f"Cannot listen on SMTP_PORT: {error}") from error
        except KeyboardInterrupt:
            return

    def print_line(self, line: str) -> None:
        self.stdout.write(line)
        self.stdout.flush()


def open_maildir(directory: Path) -> Maildir:
    # Maildir creates its subdirectories only if `directory` itself is missing.
    for name in ("cur", "new", "tmp"):
        (directory / name).mkdir(parents=True, exist_ok=True)
    return Maildir(directory)
