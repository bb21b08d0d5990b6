from pathlib import Path

import pytest
from babel.messages.extract import extract_from_dir
from babel.messages.pofile import read_po
from flask_migrate import check

import navo
from dev.simulator.faults import set_fault
from navo.settings import Settings, load_settings

PACKAGE_DIRECTORY = Path(navo.__file__).parent


def test_production_names_each_missing_setting(monkeypatch):
    required_names = [name for name, field in Settings.model_fields.items() if field.is_required()]
    for name in required_names:
        monkeypatch.delenv(name.upper(), raising=False)

    with pytest.raises(SystemExit) as exit_info:
        load_settings()

    assert [name for name in required_names if name.upper() not in str(exit_info.value)] == []


def test_migrations_match_the_models(app):
    with app.app_context():
        assert check() is None


def test_readiness_reports_both_stores(client):
    assert client.get("/ready").json == {"database": True, "redis": True}


@pytest.mark.parametrize(
    ("path", "body", "expected_code"),
    [("/unknown", "{}", "not_found"), ("/auth/otp", "{", "validation_failed")],
)
def test_errors_share_one_format(client, path, body, expected_code):
    error = client.post(path, data=body, content_type="application/json").json

    assert (error["code"], set(error)) == (expected_code, {"code", "message", "details"})


def test_logs_hold_the_request_id_and_no_secret(caplog, client, settings):
    caplog.set_level("INFO")
    set_fault("sms", "server_error")

    response = client.post("/auth/otp", json={"msisdn": "+992935550101"})

    assert response.headers["X-Request-Id"] in caplog.text
    assert settings.sms_password not in caplog.text
    assert "935550101" not in caplog.text


@pytest.mark.parametrize("language", ["ru", "tg"])
def test_every_message_is_translated(language):
    with (PACKAGE_DIRECTORY / f"translations/{language}/LC_MESSAGES/messages.po").open() as file:
        catalogue = read_po(file)
    translated_ids = {message.id for message in catalogue if message.string and all(message.string)}

    source_ids = {message_id for _, _, message_id, _, _ in extract_from_dir(PACKAGE_DIRECTORY)}

    assert source_ids - translated_ids == set()
