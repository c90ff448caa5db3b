from uuid import uuid4

from jukepin.auth.sessions import PatronIdentity
from jukepin.live.subscribers import SEND_BUFFER_LIMIT, CloseCode, Subscriber


def create_subscriber():
    return Subscriber(uuid4(), PatronIdentity(uuid4(), uuid4()))


async def test_buffered_payloads_precede_the_close_code():
    subscriber = create_subscriber()
    subscriber.push_payload("first")
    subscriber.request_close(CloseCode.NOT_CHECKED_IN)

    assert [await subscriber.pop_message() for _ in range(2)] == ["first", 4403]


async def test_a_full_buffer_closes_the_socket():
    subscriber = create_subscriber()

    for _ in range(SEND_BUFFER_LIMIT + 1):
        subscriber.push_payload("payload")

    assert await subscriber.pop_message() == 1013
