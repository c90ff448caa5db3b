import signal
from datetime import timedelta

from sqlalchemy import update

from jukepin.clock import get_now
from jukepin.venues.models import Venue
from tests.support.waiting import wait_until


async def test_loses_nothing_when_an_api_process_is_killed(cluster, workload):
    cluster.apis[0].stop(signal.SIGKILL)
    await workload.wait_for_more_requests()
    cluster.apis[0].start()

    await workload.assert_consistent()


async def test_loses_nothing_when_redis_restarts(cluster, workload):
    cluster.redis.stop(signal.SIGKILL)
    await workload.wait_for_more_requests()
    cluster.redis.start()
    await workload.wait_for_more_requests()

    await workload.assert_consistent()


async def test_loses_nothing_when_postgres_restarts(cluster, resources, workload):
    cluster.postgres.stop()
    await resources.engine.dispose()
    cluster.postgres.start()
    await workload.wait_for_more_requests()

    await workload.assert_consistent()


async def test_loses_nothing_when_the_worker_stops(cluster, workload):
    cluster.worker.stop()
    await workload.wait_for_more_requests()

    await workload.assert_consistent()


async def test_a_restarted_worker_refunds_a_venue_that_timed_out(cluster, resources, workload):
    async def is_everything_refunded():
        return await workload.read_total_spent() == 0

    cluster.worker.stop()
    await workload.stop_requests()
    async with resources.transaction() as session:
        await session.execute(
            update(Venue).values(last_heartbeat_at=get_now() - timedelta(seconds=121))
        )

    cluster.worker.start()
    await wait_until(is_everything_refunded)

    assert {item.status for item in await workload.read_items()} == {"rejected"}
