"""Building blocks of the request and response schemas."""

from typing import Annotated, Any, Generic, TypeVar

from fastapi import Query
from pydantic import AfterValidator, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

MAX_EXTERNAL_ID_BYTES = 255
MAX_SEARCH_QUERY_LENGTH = 100

ItemT = TypeVar("ItemT")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class ErrorBody(ApiModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    message: str
    code: str
    details: dict[str, Any] | None = None


class ItemList(ApiModel, Generic[ItemT]):
    items: list[ItemT]


class Page(ItemList[ItemT], Generic[ItemT]):
    next_cursor: str | None


def validate_external_id(value: str) -> str:
    if "\x00" in value:
        raise ValueError("must not contain NUL")
    if len(value.encode()) > MAX_EXTERNAL_ID_BYTES:
        raise ValueError(f"must be at most {MAX_EXTERNAL_ID_BYTES} bytes")
    return value


ExternalId = Annotated[str, Field(min_length=1), AfterValidator(validate_external_id)]
"""An id chosen by a client: a track id, a playlist id or an idempotency key."""

SearchQuery = Annotated[str, Query(max_length=MAX_SEARCH_QUERY_LENGTH)]
