import logging
import re

EMAIL_PATTERN = re.compile(r"[\w.!#$%&*+/=?^`{|}~-]{1,64}(@|%40)[\w.-]+")
TOKEN_PATTERN = re.compile(r"\beyJ[\w-]+\.[\w-]+\.[\w-]*")


class RedactingFormatter(logging.Formatter):
    """Removes email addresses and tokens, which SMTP and database exceptions can quote."""

    def format(self, record: logging.LogRecord) -> str:
        return TOKEN_PATTERN.sub("[token]", EMAIL_PATTERN.sub("[email]", super().format(record)))
