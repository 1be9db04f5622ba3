from typing import Generic, Self, TypeVar

from pydantic import AliasGenerator, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100

ItemT = TypeVar("ItemT")


class RequestModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, str_strip_whitespace=True
    )


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=AliasGenerator(serialization_alias=to_camel),
        from_attributes=True,
        # Without these two, a field with a default is optional in the generated client.
        json_schema_mode_override="serialization",
        json_schema_serialization_defaults_required=True,
    )

    @classmethod
    def from_record(cls, record: object, **computed_fields: object) -> Self:
        """Take each field from `computed_fields`, or else from the same attribute of `record`."""
        stored_names = cls.model_fields.keys() - computed_fields.keys()
        stored_fields = {name: getattr(record, name) for name in stored_names}
        return cls.model_validate(stored_fields | computed_fields)


class PageQuery(RequestModel):
    cursor: str | None = Field(default=None, max_length=2000)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class PageResponse(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None
