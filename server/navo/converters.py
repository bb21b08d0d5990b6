"""URL converters. A path that fails one is a 404 and never reaches the database."""

from werkzeug.routing import BaseConverter


class MsisdnConverter(BaseConverter):
    regex = r"\+[0-9]{7,15}"


class SlugConverter(BaseConverter):
    regex = r"[A-Za-z0-9_-]{1,64}"
