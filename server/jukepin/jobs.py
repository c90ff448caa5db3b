"""Runs an asynchronous use case from a Celery task."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from celery import current_app

from jukepin.resources import Resources, open_resources

ResultT = TypeVar("ResultT")


def run_job(job: Callable[[Resources], Awaitable[ResultT]]) -> ResultT:
    """Call `job` with connections of its own, since each task runs in a new event loop."""

    async def run_with_resources() -> ResultT:
        settings, services = current_app.conf.jukepin_settings, current_app.conf.jukepin_services
        async with open_resources(settings, services) as resources:
            return await job(resources)

    return asyncio.run(run_with_resources())
