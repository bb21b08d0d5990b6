from marshmallow import fields

from navo.pagination import PageSchema
from navo.payments.schemas import TransactionSchema


class HistoryPageSchema(PageSchema):
    items = fields.List(fields.Nested(TransactionSchema), required=True)
