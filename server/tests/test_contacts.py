import hashlib

import pytest

from navo.contacts import routes


def hash_number(number):
    return hashlib.sha256(number.encode()).hexdigest()


def match_numbers(user, *numbers):
    return user.post("/contacts/match", {"hashes": [hash_number(number) for number in numbers]})


def test_match_returns_only_other_users(user, other_user):
    response = match_numbers(user, user.msisdn, other_user.msisdn, "+992935559999")

    assert response.json == {"hashes": [hash_number(other_user.msisdn)]}


@pytest.mark.parametrize(("is_discoverable", "expected_count"), [(False, 0), (True, 1)])
def test_match_follows_discoverability(user, other_user, is_discoverable, expected_count):
    for value in (False, is_discoverable):
        other_user.send("PUT", "/contacts/discoverability", json={"isDiscoverable": value})

    assert len(match_numbers(user, other_user.msisdn).json["hashes"]) == expected_count


@pytest.mark.parametrize("hashes", [["+992935550202"], ["a" * 64] * 501, [None]])
def test_match_rejects_invalid_batch(user, hashes):
    assert user.post("/contacts/match", {"hashes": hashes}).status_code == 422


def test_match_limits_hash_count_per_account(monkeypatch, user, other_user):
    monkeypatch.setattr(routes, "MAX_DAILY_HASH_COUNT", 3)
    match_numbers(user, "1", "2")

    assert match_numbers(user, "3", "4").status_code == 429
    assert match_numbers(other_user, "3", "4").status_code == 200
