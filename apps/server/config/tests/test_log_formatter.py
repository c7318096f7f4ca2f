import logging
from smtplib import SMTPRecipientsRefused

from rest_framework_simplejwt.tokens import AccessToken

from config.log_formatter import RedactingFormatter


def format_record(**attributes):
    return RedactingFormatter().format(logging.makeLogRecord(attributes))


def test_token_is_redacted():
    assert format_record(msg="Bearer %s", args=(AccessToken(),)) == "Bearer [token]"


def test_email_in_an_exception_is_redacted():
    error = SMTPRecipientsRefused({"first.last+tag@example.com": 550})

    output = format_record(msg="Failed", exc_info=(type(error), error, None))

    assert output == "Failed\nsmtplib.SMTPRecipientsRefused: {'[email]': 550}"
