import json
from uuid import UUID, uuid4

from jukepin.auth.sessions import PatronIdentity, authenticate_patron
from jukepin.live.pings import ping_subscribers
from jukepin.live.subscribers import Subscriber
from jukepin.venues.player_keys import authenticate_player


async def ping_identities(resources, venue_ids_and_identities):
    """Return the first message of each subscriber after one shared ping."""
    subscribers = [
        Subscriber(UUID(venue_id), identity) for venue_id, identity in venue_ids_and_identities
    ]
    async with resources.read() as session:
        await ping_subscribers(session, subscribers)
    return [await subscriber.pop_message() for subscriber in subscribers]


async def test_each_socket_is_checked_against_its_own_access(resources, factory, player, patron):
    other_player = await factory.create_online_venue()
    patron_identity = await authenticate_patron(resources, patron.token)

    *close_codes, ping = await ping_identities(
        resources,
        [
            (other_player.venue_id, patron_identity),
            (player.venue_id, PatronIdentity(uuid4(), uuid4())),
            (str(uuid4()), patron_identity),
            (player.venue_id, patron_identity),
        ],
    )

    assert close_codes == [4403, 4401, 4403]
    assert json.loads(ping)["type"] == "ping"


async def test_each_socket_gets_the_state_of_its_own_venue(resources, factory, player):
    players = [player, await factory.create_venue()]
    identities = [await authenticate_player(resources, item.token) for item in players]

    pings = await ping_identities(resources, [(str(item.venue_id), item) for item in identities])

    assert [json.loads(ping)["online"] for ping in pings] == [True, False]
