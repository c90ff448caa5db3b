from sqlalchemy import delete

from jukepin.auth.models import AuthorizationCode, AuthSession, PasswordReset
from jukepin.clock import get_now
from jukepin.resources import Resources


async def delete_expired_records(resources: Resources) -> None:
    """Free the rows only: every check compares `expires_at` itself."""
    for model in (AuthorizationCode, PasswordReset, AuthSession):
        # One transaction per table, so that this job never holds locks in two of them.
        async with resources.transaction() as session:
            await session.execute(delete(model).where(model.expires_at <= get_now()))
