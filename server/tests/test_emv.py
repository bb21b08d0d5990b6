from contextlib import suppress
from decimal import Decimal

import pytest
from hypothesis import assume, given
from hypothesis import strategies as st

from dev.simulator.merchants import append_crc, build_payload, encode_data_objects
from navo.merchants.emv import MalformedCodeError, calculate_crc, parse_merchant_code

values = st.text(st.characters(codec="utf-8"), min_size=1, max_size=99)
amounts = st.decimals(min_value="0.01", max_value="99999", places=2)


def test_crc_matches_the_ccitt_false_check_value():
    assert calculate_crc("123456789") == "29B1"


@given(name=values, amount=amounts)
def test_lengths_count_characters(name, amount):
    payload = build_payload(tags={"59": name, "54": str(amount)})

    assert parse_merchant_code(payload).amount == amount


@given(st.permutations([("01", "12"), ("26", "account"), ("53", "972"), ("54", "5")]))
def test_tag_order_does_not_change_the_code(items):
    payload = append_crc(encode_data_objects({"00": "01", **dict(items)}))
    sorted_payload = append_crc(encode_data_objects({"00": "01", **dict(sorted(items))}))

    assert parse_merchant_code(payload) == parse_merchant_code(sorted_payload)


@given(st.integers(0, len(build_payload()) - 1), st.characters(codec="ascii"))
def test_any_changed_character_is_rejected(index, character):
    payload = build_payload()
    assume(character.upper() != payload[index].upper())

    with pytest.raises(MalformedCodeError):
        parse_merchant_code(payload[:index] + character + payload[index + 1 :])


@given(st.dictionaries(st.sampled_from(["01", "54", "55", "56", "57", "63"]), values))
def test_arbitrary_values_give_a_valid_amount_or_a_malformed_code_error(tags):
    with suppress(MalformedCodeError):
        amount = parse_merchant_code(build_payload(tags=tags)).amount or Decimal(0)
        assert amount.is_finite()
        assert amount >= 0


@pytest.mark.parametrize("amount", ["NaN", "-5", "1e3", "1,5", "."])
def test_amount_must_be_a_plain_decimal(amount):
    with pytest.raises(MalformedCodeError):
        parse_merchant_code(build_payload(tags={"54": amount}))
