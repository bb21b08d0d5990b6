"""The declarative base and the column types that every model uses."""

import enum
import uuid
from datetime import datetime
from decimal import Decimal
from typing import Annotated, Any

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, MetaData, Numeric, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, mapped_column

from navo.market import get_current_time

JsonObject = dict[str, Any]
LocalizedText = dict[str, str]
UuidPrimaryKey = Annotated[uuid.UUID, mapped_column(primary_key=True, default=uuid.uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]


def list_enum_values(enum_class: type[enum.StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012 - SQLAlchemy declares the attribute as a ClassVar
        str: Text,
        datetime: DateTime(timezone=True),
        Decimal: Numeric(14, 2),
        JsonObject: JSONB(none_as_null=True),
        LocalizedText: JSONB,
        list[JsonObject]: JSONB,
        enum.Enum: Enum(enum.Enum, native_enum=False, length=32, values_callable=list_enum_values),
    }


# Expired attributes would reload after a commit and hold a connection during gateway calls.
db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})


def release_connection() -> None:
    """End the current database transaction, so that a gateway call holds no connection."""
    db.session.commit()
