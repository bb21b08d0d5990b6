import pytest

from tests.support.schedules import create_schedule, get_schedule, save_template
from tests.support.users import WALLET, build_provider_destination


def test_template_stores_normalized_field_values(user):
    template = save_template(user, build_provider_destination("1042 7788")).json

    assert (template["providerId"], template["fieldValues"]) == (
        "electricity",
        {"accountNumber": "10427788"},
    )


def test_saving_a_destination_again_updates_its_template(user):
    save_template(user, name="Home")

    save_template(user, name="Flat")

    assert [template["name"] for template in user.get("/templates").json] == ["Flat"]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"destination": WALLET}, "destination_not_repeatable"),
        ({"amount": "10000.01"}, "amount_above_maximum"),
        ({"name": "   "}, "validation_failed"),
    ],
)
def test_invalid_template_is_refused(user, fields, expected_code):
    assert save_template(user, **fields).json["code"] == expected_code


def test_editing_a_template_leaves_its_schedule_unchanged(user):
    schedule = create_schedule(user)
    body = {"name": "Flat", "destination": build_provider_destination("11112222"), "amount": None}

    user.send("PUT", f"/templates/{schedule['templateId']}", json=body)

    assert get_schedule(user)["accountNumber"] == "10427788"


def test_deleting_a_template_keeps_its_schedule(user):
    schedule = create_schedule(user)

    user.send("DELETE", f"/templates/{schedule['templateId']}")

    assert (user.get("/templates").json, get_schedule(user)["status"]) == ([], "active")


def test_template_of_another_account_is_not_found(user, other_user):
    template = save_template(user).json

    assert other_user.send("DELETE", f"/templates/{template['id']}").status_code == 404
