import asyncio

import pytest

from jukepin.priority import PriorityScheduler
from tests.support.tasks import disable_priority_timeouts, run_ready_tasks
from tests.support.waiting import wait_until


class LowPriorityJobs:
    """Jobs that run until they are cancelled."""

    def __init__(self, scheduler):
        self.scheduler = scheduler
        self.tasks = []
        self.started_indexes = []

    async def add_jobs(self, job_count):
        self.tasks += [asyncio.create_task(self.run_job(index)) for index in range(job_count)]
        await run_ready_tasks()

    async def cancel_jobs(self, *indexes):
        for index in indexes:
            self.tasks[index].cancel()
        await run_ready_tasks()

    async def run_job(self, index):
        async with self.scheduler.run_low_priority():
            self.started_indexes.append(index)
            await asyncio.Future()


@pytest.fixture
def scheduler(monkeypatch):
    disable_priority_timeouts(monkeypatch)
    return PriorityScheduler()


@pytest.fixture
async def jobs(scheduler):
    jobs = LowPriorityJobs(scheduler)
    yield jobs
    await jobs.cancel_jobs(*range(len(jobs.tasks)))


async def test_two_low_priority_jobs_run_at_a_time(jobs):
    await jobs.add_jobs(4)

    assert jobs.started_indexes == [0, 1]


async def test_a_released_slot_goes_to_the_oldest_waiting_job(jobs):
    await jobs.add_jobs(4)

    await jobs.cancel_jobs(1)

    assert jobs.started_indexes == [0, 1, 2]


async def test_low_priority_work_waits_for_all_normal_work(scheduler, jobs):
    with scheduler.run_normal_priority():
        with scheduler.run_normal_priority():
            await jobs.add_jobs(1)
        await run_ready_tasks()
        assert jobs.started_indexes == []
    await run_ready_tasks()

    assert jobs.started_indexes == [0]


async def test_a_job_cancelled_before_it_starts_releases_its_slot(scheduler, jobs):
    with scheduler.run_normal_priority():
        await jobs.add_jobs(4)
        await jobs.cancel_jobs(0, 1)
    await run_ready_tasks()

    assert jobs.started_indexes == [2, 3]


@pytest.mark.parametrize("timeout_name", ["MAX_YIELD_SEC", "MAX_HOLD_SEC", "MAX_DELAY_SEC"])
async def test_endless_normal_work_does_not_starve_a_job(
    monkeypatch, scheduler, jobs, timeout_name
):
    monkeypatch.setattr(f"jukepin.priority.{timeout_name}", 0.01)

    with scheduler.run_normal_priority():
        await jobs.add_jobs(1)
        await wait_until(lambda: jobs.started_indexes == [0])


async def test_jobs_do_not_yield_during_the_grace_period(monkeypatch, scheduler, jobs):
    with scheduler.run_normal_priority():
        with monkeypatch.context() as patch:
            patch.setattr("jukepin.priority.MAX_YIELD_SEC", 0.01)
            async with scheduler.run_low_priority():
                pass

        await jobs.add_jobs(1)

        assert jobs.started_indexes == [0]


@pytest.mark.parametrize("timeout_name", ["MAX_HOLD_SEC", "MAX_DELAY_SEC"])
async def test_endless_jobs_do_not_starve_a_later_one(monkeypatch, jobs, timeout_name):
    monkeypatch.setattr(f"jukepin.priority.{timeout_name}", 0.01)

    await jobs.add_jobs(3)

    await wait_until(lambda: jobs.started_indexes == [0, 1, 2])


async def test_a_job_that_outlasts_its_slot_releases_it_once(monkeypatch, scheduler, jobs):
    with monkeypatch.context() as patch:
        patch.setattr("jukepin.priority.MAX_HOLD_SEC", 0.01)
        async with scheduler.run_low_priority():
            await asyncio.sleep(0.02)

    await jobs.add_jobs(3)

    assert jobs.started_indexes == [0, 1]


async def test_a_low_priority_request_waits_for_normal_work(monkeypatch, resources, client):
    disable_priority_timeouts(monkeypatch)

    with resources.scheduler.run_normal_priority():
        deferred = asyncio.create_task(client.get("/health", headers={"Priority": "u=7, i"}))
        await client.get("/health", headers={"Priority": "u=3"})
        await run_ready_tasks()
        assert not deferred.done()

    assert (await deferred).status_code == 204


async def test_a_running_request_counts_as_normal_work(monkeypatch, client):
    disable_priority_timeouts(monkeypatch)
    body_requested, body_ready = asyncio.Event(), asyncio.Event()

    async def stream_body():
        body_requested.set()
        await body_ready.wait()
        yield b"{}"

    upload = asyncio.create_task(client.post("/auth/token", content=stream_body()))
    await body_requested.wait()
    deferred = asyncio.create_task(client.get("/health", headers={"Priority": "u=7"}))
    await run_ready_tasks()
    assert not deferred.done()

    body_ready.set()
    await asyncio.gather(upload, deferred)
