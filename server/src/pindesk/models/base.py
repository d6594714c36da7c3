from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from pydantic.alias_generators import to_snake
from sqlalchemy import DateTime, Enum, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]


class Base(DeclarativeBase):
    """Timestamps have no default, because all time comes from the injected clock."""

    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={str: Text, datetime: DateTime(timezone=True)},
    )


def create_enum_type(enum_class: type[StrEnum], *, native: bool = True) -> Enum:
    """Return a column type that stores the members' values, which are also the API's values."""
    return Enum(
        enum_class,
        name=to_snake(enum_class.__name__),
        native_enum=native,
        length=None,
        values_callable=lambda members: [member.value for member in members],
    )
