"""Runs the server as a child process on a loopback port, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import IO

import httpx

STARTUP_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class ServerProcess:
    url: str
    process: subprocess.Popen[bytes]


@contextmanager
def run_server(
    app_path: str, environment: dict[str, str], log_file: IO[str] | None = None
) -> Iterator[ServerProcess]:
    """Start one uvicorn worker for `app_path`, and yield once it answers."""
    with socket.create_server(("127.0.0.1", 0), backlog=1024) as listener:
        # uvicorn treats --fd as a Unix socket and so leaves Nagle's algorithm on.
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        arguments = [app_path, "--fd", str(listener.fileno())]
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", *arguments],
            env=os.environ | {"UVICORN_LOG_LEVEL": "warning"} | environment,
            stdout=log_file,
            stderr=log_file,
            pass_fds=[listener.fileno()],
        )
    try:
        # The socket already listens, so this request waits in its backlog until the server is up.
        httpx.get(f"{url}/health", timeout=STARTUP_TIMEOUT_SECONDS).raise_for_status()
        yield ServerProcess(url, process)
    finally:
        process.terminate()
        process.wait()
