from jukepin.worker import create_worker


def test_beat_schedules_only_registered_tasks(settings, services):
    worker = create_worker(settings, services)
    worker.loader.import_default_modules()

    scheduled_names = {entry["task"] for entry in worker.conf.beat_schedule.values()}

    assert scheduled_names - worker.tasks.keys() == set()
