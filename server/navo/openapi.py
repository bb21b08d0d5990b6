"""flask-smorest, configured so that the OpenAPI file generates a usable client."""

from collections.abc import Callable
from typing import Any

import flask_smorest
from flask import Flask
from marshmallow import Schema

from navo.converters import MsisdnConverter, SlugConverter
from navo.pagination import CursorField
from navo.schemas import AmountField, ErrorBodySchema, LocalizedTextField, convert_to_camel_case

View = Callable[..., Any]


class Blueprint(flask_smorest.Blueprint):  # type: ignore[misc]  # flask-smorest is untyped
    """Names each operation after its view function, which names the app's generated hook."""

    def __init__(self, name: str, security: list[dict[str, list[str]]]) -> None:
        super().__init__(name, __name__)
        self.security = security

    def arguments(self, schema: type[Schema], **options: Any) -> Callable[[View], View]:
        """Pass an instance, because webargs would instantiate a class for each request."""
        parse_arguments: Callable[[View], View] = super().arguments(schema(), **options)
        return parse_arguments

    def route(self, rule: str, **options: Any) -> Callable[[View], View]:
        register_view = super().route(rule, **options)

        def document_view(view: View) -> View:
            operation_id = convert_to_camel_case(view.__name__)
            documented_view = self.doc(operationId=operation_id, security=self.security)(view)
            registered_view: View = register_view(documented_view)
            return registered_view

        return document_view


class Api(flask_smorest.Api):  # type: ignore[misc]  # flask-smorest is untyped
    ERROR_SCHEMA = ErrorBodySchema


def create_public_blueprint(name: str) -> Blueprint:
    return Blueprint(name, security=[])


def create_api(app: Flask) -> Api:
    app.config.update(API_TITLE="Navo", API_VERSION="1.0.0", OPENAPI_VERSION="3.1.0")
    app.url_map.converters.update(msisdn=MsisdnConverter, slug=SlugConverter)
    api = Api(app)
    api.register_field(AmountField, "string", "decimal")
    api.register_field(LocalizedTextField, "string", None)
    api.register_field(CursorField, "string", None)
    api.spec.components.security_scheme("accessToken", {"type": "http", "scheme": "bearer"})
    api.spec.components.security_scheme(
        "operatorSignature", {"type": "apiKey", "in": "header", "name": "X-Signature"}
    )
    return api
