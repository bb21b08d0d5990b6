from marshmallow import Schema

SOCKET_SCHEMAS: list[type[Schema]] = []
