"""Follows a venue's queue by the rules that the app follows."""

import asyncio
import json
from contextlib import suppress
from itertools import cycle

import httpx
from websockets.asyncio.client import connect
from websockets.exceptions import WebSocketException

RECONNECT_DELAY_SEC = 0.2


class PhoneSimulator:
    """Applies the next version, ignores older ones, and refetches on a gap or a reconnection."""

    def __init__(self, patron, venue_id):
        self.patron = patron
        self.venue_id = venue_id
        self.version = None
        self.item_ids = []

    async def follow_queue(self, socket_urls):
        """Run until cancelled, moving to the next of `socket_urls` whenever a connection ends."""
        for socket_url in cycle(socket_urls):
            with suppress(OSError, WebSocketException, httpx.HTTPError):
                url = f"{socket_url}/venues/{self.venue_id}/events"
                async with connect(
                    url, additional_headers=self.patron.headers, proxy=None
                ) as socket:
                    self.version = None
                    async for message in socket:
                        await self.handle_event(json.loads(message))
            await asyncio.sleep(RECONNECT_DELAY_SEC)

    async def handle_event(self, event):
        if "version" not in event or (
            self.version is not None and event["version"] <= self.version
        ):
            return
        if event["type"] == "ping" or event["version"] - 1 != self.version:
            await self.fetch_snapshot()
            return
        self.version = event["version"]
        if event["type"] == "queue":
            self.apply_queue_event(event)

    def apply_queue_event(self, event):
        for item_id in event["removedItemIds"]:
            self.item_ids.remove(item_id)
        for added in event["addedItems"]:
            before_id = added["beforeQueueItemId"]
            index = self.item_ids.index(before_id) if before_id else len(self.item_ids)
            self.item_ids.insert(index, added["item"]["id"])

    async def fetch_snapshot(self):
        response = await self.patron.request("GET", f"/venues/{self.venue_id}/live")
        snapshot = response.raise_for_status().json()
        self.version = snapshot["version"]
        self.item_ids = [item["id"] for item in snapshot["queue"]]
