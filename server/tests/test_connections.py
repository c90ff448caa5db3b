import pytest
from sqlalchemy import text

REPEATED_QUERY = text("SELECT 'repeated'")
COUNT_PREPARED = text("SELECT count(*) FROM pg_prepared_statements WHERE statement = :statement")


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"database_pool_size": 1})


async def is_prepared_after_repeats(session):
    for _ in range(10):
        await session.execute(REPEATED_QUERY)
    return await session.scalar(COUNT_PREPARED, {"statement": REPEATED_QUERY.text}) == 1


async def test_an_unprepared_session_prepares_no_statement(resources):
    async with resources.read_unprepared() as session:
        assert not await is_prepared_after_repeats(session)


async def test_a_connection_prepares_again_after_an_unprepared_session(resources):
    async with resources.read_unprepared():
        pass

    async with resources.read() as session:
        assert await is_prepared_after_repeats(session)
