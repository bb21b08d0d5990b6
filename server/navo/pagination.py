"""Keyset pagination, newest first. Rows inserted between two pages shift nothing."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any, Generic, TypeVar

from marshmallow import ValidationError, fields
from sqlalchemy import Select, tuple_

from navo.database import db
from navo.schemas import ApiSchema

PAGE_SIZE = 30

Row = TypeVar("Row")
Cursor = tuple[datetime, uuid.UUID]


@dataclass(frozen=True)
class Page(Generic[Row]):
    items: Sequence[Row]
    next_cursor: Cursor | None


class CursorField(fields.Field[Cursor]):
    def _serialize(self, value: Cursor | None, *_args: Any, **_kwargs: Any) -> str | None:
        return None if value is None else f"{value[0].isoformat()}_{value[1]}"

    def _deserialize(self, value: str, *_args: Any, **_kwargs: Any) -> Cursor:
        try:
            created_at, row_id = value.split("_")
            return datetime.fromisoformat(created_at), uuid.UUID(row_id)
        except ValueError as error:
            raise ValidationError("cursor must be the nextCursor of a previous page") from error


class PageQuerySchema(ApiSchema):
    cursor = CursorField()


class PageSchema(ApiSchema):
    """Subclasses add `items`."""

    next_cursor = CursorField(required=True, allow_none=True)


def limit_to_page(statement: Select[Row], cursor: Cursor | None) -> Select[Row]:
    """Select the page after `cursor`, and one more row that shows whether another page follows."""
    model = statement.column_descriptions[0]["entity"]
    if cursor:
        statement = statement.where(tuple_(model.created_at, model.id) < cursor)
    return statement.order_by(model.created_at.desc(), model.id.desc()).limit(PAGE_SIZE + 1)


def fetch_page(statement: Select[Row], cursor: Cursor | None) -> Page[Row]:
    """Run `statement`, which selects one model with `created_at` and `id` columns."""
    rows: Sequence[Any] = db.session.scalars(limit_to_page(statement, cursor)).all()
    items = rows[:PAGE_SIZE]
    return Page(items, (items[-1].created_at, items[-1].id) if len(rows) > PAGE_SIZE else None)
