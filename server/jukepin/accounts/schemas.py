from datetime import datetime
from uuid import UUID

from jukepin.checkins.schemas import CheckInState
from jukepin.schemas import ApiModel


class Patron(ApiModel):
    id: UUID
    auth_subject: str
    display_name: str
    created_at: datetime
    credit_balance: int
    current_check_in_id: UUID | None


class Me(CheckInState, Patron):
    """The caller's profile, with the current check-in and the latest one that has ended."""
