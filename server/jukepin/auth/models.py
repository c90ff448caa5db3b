from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from jukepin.clock import get_now
from jukepin.database import Base


class Credential(Base):
    """What registration stores. The Patron is created from it on the first sign-in."""

    __tablename__ = "credentials"

    # The token's `sub` claim, and the Patron's `auth_subject`.
    subject: Mapped[str] = mapped_column(primary_key=True, default=lambda: str(uuid4()))
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    display_name: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class AuthorizationCode(Base):
    __tablename__ = "authorization_codes"

    code_digest: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(
        ForeignKey("credentials.subject", ondelete="CASCADE"), index=True
    )
    code_challenge: Mapped[str]
    expires_at: Mapped[datetime]


class PasswordReset(Base):
    """The latest reset request for one e-mail address."""

    __tablename__ = "password_resets"

    email_digest: Mapped[str] = mapped_column(primary_key=True)
    # Null for an address that has no account.
    subject: Mapped[str | None] = mapped_column(
        ForeignKey("credentials.subject", ondelete="CASCADE"), index=True
    )
    # Null until the worker has generated the code.
    code_digest: Mapped[str | None]
    failure_count: Mapped[int]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class AuthSession(Base):
    """One sign-in. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    patron_id: Mapped[UUID] = mapped_column(
        ForeignKey("patrons.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime] = mapped_column(index=True)
