"""Paid requests from several phones at one venue, and the checks that must hold afterwards."""

import asyncio
from contextlib import suppress
from uuid import uuid4

import httpx
from sqlalchemy import select

from jukepin.queue.models import QueueItem
from tests.support.drivers import read_json
from tests.support.phone import PhoneSimulator
from tests.support.waiting import WAIT_TIMEOUT_SEC, wait_until

CREDITS_PER_PATRON = 1_000
REQUEST_INTERVAL_SEC = 0.1
REJECTION_PERIOD = 3


async def send_with_retries(send_request):
    """Retry as the app does: no reply and a 5xx are both "no answer"."""
    async with asyncio.timeout(WAIT_TIMEOUT_SEC):
        while True:
            with suppress(httpx.TransportError):
                response = await send_request()
                if not response.is_server_error:
                    return read_json(response)
            await asyncio.sleep(REQUEST_INTERVAL_SEC)


class Workload:
    def __init__(self, cluster, resources, player, patrons):
        self.cluster = cluster
        self.resources = resources
        self.player = player
        self.patrons = patrons
        self.phones = [PhoneSimulator(patron, player.venue_id) for patron in patrons]
        self.acknowledged_ids = []
        self.is_stopping = False
        self.request_tasks = []
        self.phone_tasks = []

    def start_phones(self):
        urls = [f"ws://127.0.0.1:{port}" for port in self.cluster.api_ports]
        for index, phone in enumerate(self.phones):
            phone_urls = urls if index % 2 else urls[::-1]
            self.phone_tasks.append(asyncio.create_task(phone.follow_queue(phone_urls)))

    def start_requests(self):
        for patron in self.patrons:
            self.request_tasks.append(asyncio.create_task(self.send_requests(patron)))

    async def send_requests(self, patron):
        for request_index in range(CREDITS_PER_PATRON):
            if self.is_stopping:
                return
            item_id = await self.send_request(patron)
            if request_index % REJECTION_PERIOD == 0:
                await self.reject_request(item_id)
            await asyncio.sleep(REQUEST_INTERVAL_SEC)

    async def send_request(self, patron):
        key = str(uuid4())
        item = await send_with_retries(lambda: patron.queue_track(self.player, "t1", 1, key))
        self.acknowledged_ids.append(item["id"])
        return item["id"]

    async def reject_request(self, item_id):
        await send_with_retries(lambda: self.player.reject_item(item_id))

    async def wait_for_more_requests(self):
        expected_count = len(self.acknowledged_ids) + 20
        await wait_until(lambda: len(self.acknowledged_ids) >= expected_count)

    async def stop_requests(self):
        self.is_stopping = True
        await asyncio.gather(*self.request_tasks)

    async def close(self):
        tasks = self.request_tasks + self.phone_tasks
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)

    async def read_items(self):
        async with self.resources.read() as session:
            query = select(QueueItem).where(QueueItem.venue_id == self.player.venue_id)
            return (await session.scalars(query.order_by(QueueItem.position))).all()

    async def assert_consistent(self):
        await self.stop_requests()
        await self.assert_venue_consistent()
        assert await asyncio.to_thread(self.cluster.run_credit_audit) == 0

    async def assert_venue_consistent(self):
        items = await self.read_items()
        pending_ids = [str(item.id) for item in items if item.status == "pending"]

        assert sorted(str(item.id) for item in items) == sorted(self.acknowledged_ids)
        unrefunded_credits = sum(item.credits_spent for item in items if not item.refunded)
        assert await self.read_total_spent() == unrefunded_credits
        await wait_until(lambda: all(phone.item_ids == pending_ids for phone in self.phones))

    async def read_total_spent(self):
        balances = [await self.read_balance(patron) for patron in self.patrons]
        return CREDITS_PER_PATRON * len(self.patrons) - sum(balances)

    async def read_balance(self, patron):
        return (await send_with_retries(lambda: patron.request("GET", "/me")))["creditBalance"]
