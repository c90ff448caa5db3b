"""Runs random sequences of API calls against a model of the balances that shares no code."""

import asyncio
from dataclasses import dataclass
from itertools import count
from uuid import uuid4

import hypothesis
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.support.credits import audit_balances, buy_credits, get_balance, send_refund_notice
from tests.support.drivers import read_error

PATRON_COUNT = 2
CREDITS_PER_PURCHASE = 5

patron_indexes = st.integers(0, PATRON_COUNT - 1)


@dataclass
class ModelRequest:
    id: str
    patron_index: int
    cost: int
    status: str = "pending"


@dataclass
class ModelPurchase:
    receipt: str
    patron_index: int
    is_refunded: bool = False
    revoked_credits: int = 0


class CreditsMachine(RuleBasedStateMachine):
    def __init__(self, factory, run):
        super().__init__()
        self.run = run
        self.resources = factory.resources
        self.player = run(factory.create_online_venue(mode="paid"))
        self.patrons = [run(factory.create_patron(self.player)) for _ in range(PATRON_COUNT)]
        self.notice_numbers = count(1)
        self.balances = [0] * PATRON_COUNT
        self.cost = 1
        self.requests = []
        self.purchases = []

    def list_requests(self, *statuses):
        return [request for request in self.requests if request.status in statuses]

    def reject_in_model(self, request):
        if request.status in ("pending", "playing"):
            request.status = "rejected"
            self.balances[request.patron_index] += request.cost

    def predict_refusal(self, patron_index):
        has_open_request = any(
            request.patron_index == patron_index
            for request in self.list_requests("pending", "playing")
        )
        if self.cost == 0 and has_open_request:
            return 409, "already_queued"
        if self.cost > self.balances[patron_index]:
            return 402, "insufficient_credits"
        return None

    def send_notice(self, purchase, kind):
        number = next(self.notice_numbers)
        self.run(send_refund_notice(self.resources, purchase.receipt, kind, number))

    @initialize()
    def start_with_a_paid_request(self):
        """Enable every rule from the first step, since Hypothesis turns rules off at random."""
        self.buy_pack(0)
        self.queue_tracks(0, 1)

    @rule(patron_index=patron_indexes)
    def buy_pack(self, patron_index):
        purchase = ModelPurchase(str(uuid4()), patron_index)
        self.run(buy_credits(self.patrons[patron_index], receipt=purchase.receipt))
        self.purchases.append(purchase)
        self.balances[patron_index] += CREDITS_PER_PURCHASE

    @rule(data=st.data())
    def resend_receipt(self, data):
        purchase = draw_item(data, self.purchases)
        self.run(buy_credits(self.patrons[purchase.patron_index], receipt=purchase.receipt))

    @rule(patron_index=patron_indexes, track_count=st.integers(1, 3))
    def queue_tracks(self, patron_index, track_count):
        for _ in range(track_count):
            expected_refusal = self.predict_refusal(patron_index)
            response = self.run(
                self.patrons[patron_index].queue_track(self.player, "t1", self.cost)
            )
            assert read_error(response) == (expected_refusal or (201, None))
            if expected_refusal is None:
                self.requests.append(ModelRequest(response.json()["id"], patron_index, self.cost))
                self.balances[patron_index] -= self.cost

    @precondition(lambda self: self.list_requests("pending"))
    @rule(is_finished=st.booleans())
    def play_next_request(self, is_finished):
        for previous_request in self.list_requests("playing"):
            previous_request.status = "played"
        request = self.list_requests("pending")[0]
        self.run(self.player.start_item(request.id)).raise_for_status()
        if is_finished:
            self.run(self.player.finish_item(request.id)).raise_for_status()
        request.status = "played" if is_finished else "playing"

    @rule(data=st.data())
    def reject_request(self, data):
        request = draw_item(data, self.requests)
        response = self.run(self.player.reject_item(request.id))
        assert response.status_code == (409 if request.status == "played" else 200)
        self.reject_in_model(request)

    @rule()
    def toggle_mode(self):
        self.cost = 1 - self.cost
        self.run(self.player.set_mode("paid" if self.cost else "free")).raise_for_status()

    @rule()
    def go_offline_and_reopen(self):
        self.run(self.player.send_heartbeat(online=False)).raise_for_status()
        for request in self.requests:
            self.reject_in_model(request)
        self.run(self.player.send_heartbeat()).raise_for_status()
        for patron in self.patrons:
            self.run(patron.check_in(self.player)).raise_for_status()

    @rule(data=st.data())
    def refund_purchase(self, data):
        purchase = draw_item(data, self.purchases)
        self.send_notice(purchase, "refund")
        if not purchase.is_refunded:
            balance = self.balances[purchase.patron_index]
            purchase.is_refunded = True
            purchase.revoked_credits = min(CREDITS_PER_PURCHASE, balance)
            self.balances[purchase.patron_index] -= purchase.revoked_credits

    @rule(data=st.data())
    def reverse_refund(self, data):
        purchase = draw_item(data, self.purchases)
        self.send_notice(purchase, "refund_reversal")
        if purchase.is_refunded:
            purchase.is_refunded = False
            self.balances[purchase.patron_index] += purchase.revoked_credits

    @invariant()
    def balances_equal_the_model_and_are_not_negative(self):
        balances = [self.run(get_balance(patron)) for patron in self.patrons]
        assert balances == self.balances
        assert min(balances) >= 0

    def teardown(self):
        assert self.run(audit_balances(self.resources)) == []


def draw_item(data, items):
    return items[data.draw(st.integers(0, len(items) - 1))]


async def test_every_balance_follows_the_model(factory):
    loop = asyncio.get_running_loop()

    def run(coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, loop).result()

    # Hypothesis is synchronous, so it runs in a thread while this loop serves the API.
    await asyncio.to_thread(
        run_state_machine_as_test,
        lambda: CreditsMachine(factory, run),
        settings=hypothesis.settings(
            max_examples=15,
            stateful_step_count=20,
            suppress_health_check=[hypothesis.HealthCheck.too_slow],
        ),
    )
