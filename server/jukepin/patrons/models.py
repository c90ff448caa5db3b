from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from jukepin.clock import get_now
from jukepin.database import Base


class Patron(Base):
    """The row whose lock serializes every change to a patron's balance and check-in."""

    __tablename__ = "patrons"
    __table_args__ = (CheckConstraint("credit_balance >= 0", name="credit_balance"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    auth_subject: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    credit_balance: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
