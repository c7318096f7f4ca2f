"""The production processes on loopback, for fault tests and benchmarks."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable
from contextlib import ExitStack, suppress
from dataclasses import dataclass
from email.message import EmailMessage
from pathlib import Path
from queue import Queue
from urllib.parse import urlsplit

import httpx

from config.environment import BASE_DIR, get_string
from dev.mail_receiver import extract_login_code, run_mail_receiver

TIMEOUT_SECONDS = 90


def wait_until(condition: Callable[[], object], description: str) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {TIMEOUT_SECONDS} seconds for {description}")
        time.sleep(0.05)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def build_database_url(database_name: str) -> str:
    """Return the URL of `database_name` on the PostgreSQL server of DATABASE_URL."""
    url = urlsplit(get_string("DATABASE_URL"))
    return f"{url.scheme}://{url.netloc}/{database_name}?{url.query}"


@dataclass
class Service:
    command: list[str]
    environment: dict[str, str]
    log_path: Path
    port: int | None = None
    process: subprocess.Popen[bytes] | None = None

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"

    @property
    def socket_url(self) -> str:
        return f"ws://127.0.0.1:{self.port}/ws/updates"

    def start(self) -> None:
        """Start the process unless it is running, and wait until `port` accepts connections."""
        if self.process is not None:
            return
        with self.log_path.open("ab") as log:
            self.process = subprocess.Popen(
                self.command,
                cwd=BASE_DIR,
                env={**os.environ, **self.environment},
                stdin=subprocess.DEVNULL,
                stdout=log,
                stderr=log,
                start_new_session=True,
            )
        if self.port is not None:
            wait_until(self._is_listening, f"port {self.port}; see {self.log_path}")

    def kill(self) -> None:
        """Send SIGKILL to the process and its children."""
        if self.process is not None:
            with suppress(ProcessLookupError):
                os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()
            self.process = None

    def create_client(self, headers: dict[str, str]) -> httpx.Client:
        return httpx.Client(
            base_url=self.url, headers=headers, timeout=TIMEOUT_SECONDS, trust_env=False
        )

    def read_log(self) -> str:
        return self.log_path.read_text()

    def _is_listening(self) -> bool:
        if self.process is None or self.process.poll() is not None:
            raise RuntimeError(f"{self.command} exited:\n{self.read_log()}")
        with socket.socket() as client:
            return client.connect_ex(("127.0.0.1", self.port)) == 0


class LocalDeployment:
    """Runs config.settings against `database_name`, with its own Redis and SMTP receiver.

    Nothing runs until `start` or `start_server`. `close` stops everything.
    """

    def __init__(self, database_name: str, secret_key: str, log_directory: Path) -> None:
        self._log_directory = log_directory
        self._services: list[Service] = []
        self._smtp_port = find_free_port()
        self._smtp_stack = ExitStack()
        self._messages: Queue[EmailMessage] = Queue()
        redis_port = find_free_port()
        self.environment = {
            "DJANGO_SETTINGS_MODULE": "config.settings",
            "SECRET_KEY": secret_key,
            "ALLOWED_HOSTS": "127.0.0.1",
            "API_HOST": "127.0.0.1",
            "HTTPS_REDIRECT": "false",
            "TRUSTED_PROXY_IPS": "",
            "DATABASE_URL": build_database_url(database_name),
            "REDIS_URL": f"redis://127.0.0.1:{redis_port}/0",
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(self._smtp_port),
            "SMTP_USER": "",
            "SMTP_IMPLICIT_TLS": "false",
            "SMTP_STARTTLS": "false",
            "EMAIL_FROM": "no-reply@kotoha.test",
            "RECEIPT_VERIFIER": "",
        }
        self.redis = self._add_service(
            "redis",
            [
                "redis-server",
                "--bind",
                "127.0.0.1",
                "--port",
                str(redis_port),
                "--save",
                "",
                "--dir",
                str(log_directory),
            ],
            redis_port,
        )
        self.worker = self._add_service(
            "worker",
            [
                sys.executable,
                "-m",
                "celery",
                "--app=config",
                "worker",
                "--concurrency=1",
                "--loglevel=info",
            ],
        )

    def start(self) -> None:
        """Start Redis, the Celery worker and the SMTP receiver, where they are stopped."""
        self.redis.start()
        self.worker.start()
        self.start_smtp()

    def start_server(self, worker_count: int, **environment: str) -> Service:
        port = find_free_port()
        server = self._add_service(f"server-{port}", [sys.executable, "-m", "gunicorn"], port)
        server.environment = {
            **self.environment,
            "API_PORT": str(port),
            "WEB_CONCURRENCY": str(worker_count),
            **environment,
        }
        server.start()
        wait_until(
            lambda: server.read_log().count("Started server process") >= worker_count,
            f"{worker_count} server workers; see {server.log_path}",
        )
        return server

    def start_smtp(self) -> None:
        self.stop_smtp()
        self._smtp_stack.enter_context(run_mail_receiver(self._smtp_port, self._messages.put))

    def stop_smtp(self) -> None:
        self._smtp_stack.close()

    def receive_login_code(self, email: str) -> str | None:
        """Wait for the next message to `email`, and discard messages to other addresses."""
        while (message := self._messages.get(timeout=TIMEOUT_SECONDS))["To"] != email:
            pass
        return extract_login_code(message)

    def close(self) -> None:
        for service in reversed(self._services):
            service.kill()
        self.stop_smtp()

    def _add_service(self, name: str, command: list[str], port: int | None = None) -> Service:
        service = Service(command, self.environment, self._log_directory / f"{name}.log", port)
        self._services.append(service)
        return service
