import pytest

from tests.support.security import get_error_code

INVALID_BODIES = {
    "deep_array": ("[" * 30_000 + "]" * 30_000, 422),
    "deep_object": ('{"name":' * 900 + "1" + "}" * 900, 422),
    "huge_integer": ('{"name":' + "9" * 5000 + "}", 422),
    "huge_exponent": ('{"name":1e999999}', 422),
    "nul_character": ('{"name":"a\\u0000b"}', 422),
    "lone_surrogate": ('{"name":"\\ud800"}', 422),
    "invalid_utf8": (b'{"name":"\xff"}', 422),
    "oversized": ('{"name":"' + "a" * 70_000 + '"}', 413),
}


@pytest.mark.parametrize("name", INVALID_BODIES)
def test_invalid_body_is_refused(user, name):
    body, expected_status = INVALID_BODIES[name]

    response = user.send("PATCH", "/profile", data=body, content_type="application/json")

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("version", "expected_code"),
    [("1.9.9", "update_required"), ("1.10.0", None), ("2.0.0", None), ("", None)],
)
def test_minimum_app_version(user, settings, monkeypatch, version, expected_code):
    monkeypatch.setattr(settings, "min_app_version", "1.10.0")

    response = user.send("GET", "/home", headers={"X-App-Version": version})

    assert get_error_code(response) == expected_code


def test_response_forbids_caching(user):
    assert user.send("GET", "/usage").headers["Cache-Control"] == "no-store"
