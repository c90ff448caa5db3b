import json
import os
import signal
import subprocess

from tests.faults.cluster import BIN_DIRECTORY, HOST
from tests.support.drivers import read_error
from tests.support.sockets import subscribe_to_venue
from tests.support.waiting import wait_until


async def test_check_in_works_without_redis(cluster, factory, player):
    patron = await factory.create_patron()
    cluster.redis.stop()

    assert (await patron.check_in(player)).status_code == 201


async def test_phones_catch_up_through_pings_without_redis(cluster, workload):
    cluster.redis.stop()
    await workload.wait_for_more_requests()

    await workload.assert_consistent()


async def test_queueing_works_while_redis_accepts_but_never_answers(cluster, player, patron):
    cluster.redis.popen.send_signal(signal.SIGSTOP)
    try:
        response = await patron.queue_track(player, "t1")
    finally:
        cluster.redis.popen.send_signal(signal.SIGCONT)

    assert response.status_code == 201


async def test_readiness_reports_a_stopped_redis(cluster, client):
    cluster.redis.stop()

    response = await client.get("/health/ready")

    assert (response.status_code, response.json()) == (200, {"redis": False})


async def test_events_flow_again_after_redis_restarts(cluster, resources, player, patron):
    async def are_both_apis_subscribed():
        subscriptions = await resources.redis.pubsub_numsub("jukepin:events")
        return subscriptions[0][1] == 2

    async with subscribe_to_venue(f"ws://{HOST}:{cluster.api_ports[0]}", patron, player) as socket:
        cluster.redis.stop()
        cluster.redis.start()
        await wait_until(cluster.is_redis_listening)
        await wait_until(are_both_apis_subscribed)
        await player.set_mode("paid")

        assert (await socket.receive_event())["type"] == "modeChanged"


async def test_requests_get_503_without_postgres(cluster, player, patron):
    cluster.postgres.stop()

    responses = [await patron.queue_track(player, "t1") for _ in range(4)]

    assert {read_error(response) for response in responses} == {(503, "database_unavailable")}


async def test_readiness_fails_without_postgres(cluster, client):
    cluster.postgres.stop()

    assert (await client.get("/health/ready")).status_code == 503


async def test_a_graceful_shutdown_tells_phones_to_reconnect(cluster, player, patron):
    async with subscribe_to_venue(f"ws://{HOST}:{cluster.api_ports[0]}", patron, player) as socket:
        cluster.apis[0].stop()

        assert await socket.wait_for_close_code() == 1012


async def test_a_request_is_logged_by_its_id_without_its_query_string(cluster, patron):
    def find_log_records():
        lines = [line for api in cluster.apis for line in api.log_path.read_text().splitlines()]
        return [json.loads(line) for line in lines if response.headers["X-Request-Id"] in line]

    response = await patron.request("GET", "/venues", params={"lat": 12.345, "lng": 54.321})
    await wait_until(find_log_records)

    assert [record["path"] for record in find_log_records()] == ["/venues"]
    assert not any("lat=" in api.log_path.read_text() for api in cluster.apis)


def test_the_api_refuses_to_start_without_its_secret():
    environment = os.environ | {
        "DATABASE_URL": "postgresql://127.0.0.1/unused",
        "REDIS_URL": "redis://127.0.0.1",
        "SESSION_SECRET": "",
    }

    result = subprocess.run(
        [BIN_DIRECTORY / "jukepin", "serve"], env=environment, capture_output=True, text=True
    )

    assert (result.returncode, result.stderr) == (2, "SESSION_SECRET: Field required\n")
