import asyncio
from collections import Counter
from itertools import cycle


async def post_concurrently(worker_clients, path, bodies, headers=None):
    """Send all of `bodies` at once, alternating between the workers."""
    requests = [
        client.post(path, json=body, headers=headers)
        for client, body in zip(cycle(worker_clients), bodies)
    ]
    return await asyncio.gather(*requests)


def count_status_codes(responses):
    return Counter(response.status_code for response in responses)
