from sqlalchemy import Computed, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from jukepin.database import Base
from jukepin.text import SEARCH_GRAMS_SQL


class Place(Base):
    """A town or city of the bundled place list."""

    __tablename__ = "places"
    __table_args__ = (
        Index(
            "ix_places_search_name",
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
        ),
        Index(None, "search_grams", postgresql_using="gin"),
        Index(None, "exact_names", postgresql_using="gin"),
    )

    # 1 is the most populous place.
    rank: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str]
    region: Mapped[str]
    country_code: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    search_name: Mapped[str]
    search_grams: Mapped[list[str]] = mapped_column(
        ARRAY(Text), Computed(SEARCH_GRAMS_SQL, persisted=True), deferred_raiseload=True
    )
    # The name, the region and the country, for queries such as "portland maine".
    search_text: Mapped[str]
    # The name, followed for large cities by its forms in other languages.
    exact_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
