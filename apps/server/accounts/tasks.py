from datetime import timedelta

from celery import shared_task
from django.core.mail import send_mail
from django.db import OperationalError
from django.template.loader import render_to_string
from django.utils import timezone

from accounts.login_codes import CODE_LIFETIME, generate_code
from accounts.models import LoginCode


# smtplib's exceptions derive from OSError. The retries span about 8 minutes.
@shared_task(
    autoretry_for=(OSError, OperationalError),
    retry_backoff=True,
    retry_backoff_max=60,
    retry_jitter=False,
    max_retries=13,
)
def send_login_code(request_id: str) -> None:
    """Generate and mail a code. The broker thus holds neither the code nor the address."""
    login_code = LoginCode.objects.filter(
        request_id=request_id, requested_at__gt=timezone.now() - CODE_LIFETIME
    ).first()
    if login_code is None:
        return
    context = {
        "code": generate_code(login_code),
        "lifetime_minutes": CODE_LIFETIME // timedelta(minutes=1),
    }
    send_mail(
        subject="言叶日语登录验证码",
        message=render_to_string("accounts/login_code_email.txt", context),
        from_email=None,
        recipient_list=[login_code.email],
    )
