"""Schemathesis sends valid and invalid requests to every operation of the OpenAPI file."""

from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed
from hypothesis import settings as hypothesis_settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.errors import FailureGroup
from schemathesis.specs.openapi.checks import response_schema_conformance

from navo.extensions import limiter
from tests.support.resources import create_resources
from tests.support.users import sign_in

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"
EXAMPLE_COUNT = 6
SESSION_ENDING_PATHS = ["/auth/sign-out", "/account"]


def fuzz_operation(operation, mode, user, path_values):
    @seed(1)
    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT,
        deadline=None,
        database=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(case=operation.as_strategy(generation_mode=mode))
    def send_case(case):
        # Generated ids match no row, which would leave every handler at its first lookup.
        if mode == GenerationMode.POSITIVE:
            case.path_parameters = {name: path_values[name] for name in case.path_parameters or {}}
        headers = {"Authorization": f"Bearer {user.access_token}", "Accept-Encoding": "identity"}
        response = case.call(headers=headers)
        case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])

    send_case()


@pytest.fixture
def schema(app, monkeypatch):
    monkeypatch.setattr(limiter, "enabled", False)
    # Generated requests cannot be signed; test_authorization.py covers the signature.
    for name in app.blueprints:
        if name.startswith("operator_"):
            monkeypatch.setitem(app.before_request_funcs, name, [])
    schema = schemathesis.openapi.from_path(OPENAPI_PATH)
    schema.app = app
    return schema


@pytest.mark.parametrize("mode", list(GenerationMode))
def test_responses_are_no_server_errors_and_match_their_schemas(
    app, schema, mode, funded_user, connect_socket
):
    path_values = create_resources(funded_user, connect_socket)
    operations = [result.ok() for result in schema.get_all_operations()]
    failures = []
    for operation in sorted(operations, key=lambda item: item.method.lower() == "delete"):
        has_input = operation.body or list(operation.iter_parameters())
        if mode == GenerationMode.NEGATIVE and not has_input:
            continue
        is_ending = operation.path in SESSION_ENDING_PATHS
        user = sign_in(app, "+992935550303") if is_ending else funded_user
        try:
            fuzz_operation(operation, mode, user, path_values)
        except FailureGroup as failure:
            failures.append(f"{operation.label}: {failure}")

    assert not failures, "\n".join(failures)
