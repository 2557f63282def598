"""Server processes on the test database."""

from dev.clock import TIME_HEADER
from dev.server_process import run_server
from tests.support.server import ApiClient


def run_worker(database_url):
    return run_server("dev.main:app", {"DATABASE_URL": database_url, "DEV_SKIP_CLOCK_JOBS": "1"})


def create_owner_client(server_url, branch):
    headers = {
        "Authorization": f"Bearer {branch.owner.token}",
        TIME_HEADER: branch.server.now.isoformat(),
    }
    return ApiClient(base_url=f"{server_url}/branches/{branch.id}", headers=headers, timeout=60)
