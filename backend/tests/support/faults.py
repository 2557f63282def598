"""Faults of the test's own database, and loopback servers that misbehave."""

import asyncio
import socket
from contextlib import asynccontextmanager, closing

import httpx
import psycopg

TERMINATE_CONNECTIONS_QUERY = """
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND backend_type = 'client backend'
      AND pid <> pg_backend_pid()
"""
READ_SIZE_BYTES = 65536


async def terminate_connections(database_url):
    async with await psycopg.AsyncConnection.connect(database_url) as connection:
        await connection.execute(TERMINATE_CONNECTIONS_QUERY)


@asynccontextmanager
async def run_tcp_server(handle_connection):
    """Yield the port of a server that closes each connection when `handle_connection` returns."""

    async def handle_and_close(reader, writer):
        with closing(writer):
            await handle_connection(reader, writer)

    async with await asyncio.start_server(handle_and_close, "127.0.0.1", 0) as server:
        yield server.sockets[0].getsockname()[1]


@asynccontextmanager
async def reserve_closed_port():
    """Yield a port that refuses connections, and that no other process can take meanwhile."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


@asynccontextmanager
async def run_response_dropping_proxy(server_url):
    """Yield the address of a proxy that disconnects its client when the response starts."""

    async def copy_stream(reader, writer):
        while chunk := await reader.read(READ_SIZE_BYTES):
            writer.write(chunk)

    async def forward_request(client_reader, _client_writer):
        reader, writer = await asyncio.open_connection("127.0.0.1", httpx.URL(server_url).port)
        with closing(writer):
            copy_task = asyncio.create_task(copy_stream(client_reader, writer))
            await reader.read(1)
            copy_task.cancel()

    async with run_tcp_server(forward_request) as port:
        yield f"http://127.0.0.1:{port}"
