from marshmallow import fields, validate

from navo.pagination import PageQuerySchema, PageSchema
from navo.payments.models import Category
from navo.payments.schemas import TransactionSchema
from navo.schemas import AmountField, ApiSchema, TextField


class MonthQuerySchema(ApiSchema):
    month = fields.String(
        validate=validate.Regexp(r"^20[0-9]{2}-(0[1-9]|1[0-2])\Z"),
        metadata={"description": "YYYY-MM in the operator's time zone. Defaults to this month."},
    )


class HistoryQuerySchema(MonthQuerySchema, PageQuerySchema):
    category = fields.Enum(Category, by_value=True)
    search = TextField(
        100, metadata={"description": "A name, account number or amount, sought in every month."}
    )


class CategoryTotalSchema(ApiSchema):
    category = fields.Enum(Category, by_value=True, required=True)
    total = AmountField(required=True)


class TransactionPageSchema(PageSchema):
    items = fields.List(fields.Nested(TransactionSchema), required=True)


class HistoryPageSchema(TransactionPageSchema):
    totals = fields.List(fields.Nested(CategoryTotalSchema), required=True)
    previous_totals = fields.List(
        fields.Nested(CategoryTotalSchema),
        required=True,
        metadata={"description": "The month before; for this month, up to the same day and time."},
    )


class StatementSchema(ApiSchema):
    items = fields.List(fields.Nested(TransactionSchema), required=True)
    totals = fields.List(fields.Nested(CategoryTotalSchema), required=True)
