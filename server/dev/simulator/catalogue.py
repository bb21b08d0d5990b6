"""The aggregator's providers. The names are fictional and their translations model-written."""

from navo.database import JsonObject
from navo.market import LANGUAGES


def build_text(text: str) -> dict[str, str]:
    """Split "English|Russian|Tajik"; a single name serves all languages."""
    parts = text.split("|")
    return dict(zip(LANGUAGES, parts * 3 if len(parts) == 1 else parts, strict=True))


def build_field(key: str, label: str, regex: str, input_type: str, example: str) -> JsonObject:
    return {
        "key": key,
        "label": build_text(label),
        "regex": regex,
        "inputType": input_type,
        "example": example,
    }


ACCOUNT = build_field(
    "accountNumber", "Account number|Лицевой счёт|Суратҳисоб", r"\d{8}", "digits", "1042 7788"
)
CONTRACT = build_field(
    "accountNumber", "Contract number|Номер договора|Рақами шартнома", r"\d{6}", "digits", "550214"
)
MOBILE = build_field(
    "phoneNumber",
    "Phone number|Номер телефона|Рақами телефон",
    r"\+992\d{9}",
    "phone",
    "93 555 0102",
)
LANDLINE = {**MOBILE, "example": "372 21 4455"}
METER = build_field(
    "meterNumber", "Meter number|Номер счётчика|Рақами ҳисобкунак", r"\d{5}", "digits", "30417"
)
STUDENT = build_field(
    "studentId", "Student ID|Номер студента|Рақами донишҷӯ", r"[A-Z]{2}\d{5}", "text", "AB12345"
)
NOTICE = build_field(
    "noticeNumber",
    "Notice number|Номер извещения|Рақами огоҳинома",
    r"\d{10}",
    "digits",
    "2701004821",
)

# Id, category, name, fields, fixed fee, fee percent, cashback percent.
PROVIDER_ROWS = [
    ("electricity", "utilities", "Electricity|Электричество|Барқ", [ACCOUNT], "1", "0", "1"),
    ("water", "utilities", "Water|Вода|Об", [ACCOUNT], "0.50", "0", "1"),
    ("gas", "utilities", "Gas|Газ|Газ", [ACCOUNT, METER], "1", "0", "0"),
    ("heating", "utilities", "Heating|Отопление|Гармидиҳӣ", [ACCOUNT], "1", "0", "0.5"),
    ("waste", "utilities", "Waste collection|Вывоз мусора|Баровардани партов", [ACCOUNT], "0", "0", "0"),
    ("housing", "utilities", "Housing services|Услуги ЖКХ|Хизмати манзилӣ", [ACCOUNT], "1", "0", "0"),
    ("pamir-mobile", "mobile", "Pamir Mobile", [MOBILE], "0", "0", "1"),
    ("somon-cell", "mobile", "Somon Cell", [MOBILE], "0", "0", "1"),
    ("vakhsh-mobile", "mobile", "Vakhsh Mobile", [MOBILE], "0", "1", "0"),
    ("oriyo-gsm", "mobile", "Oriyo GSM", [MOBILE], "0", "1", "0"),
    ("home-internet", "internet", "Home internet|Домашний интернет|Интернети хонагӣ", [CONTRACT], "0", "0", "2"),
    ("fann-net", "internet", "FannNet", [CONTRACT], "0", "0", "1.5"),
    ("sughd-online", "internet", "Sughd Online", [CONTRACT], "0", "0.5", "0"),
    ("hisor-fiber", "internet", "Hisor Fiber", [CONTRACT], "0", "0", "1"),
    ("khatlon-link", "internet", "Khatlon Link", [CONTRACT], "0.50", "0", "0"),
    ("city-phone", "phone", "City landline|Городской телефон|Телефони шаҳрӣ", [LANDLINE], "0.50", "0", "0"),
    ("regional-phone", "phone", "Regional landline|Областной телефон|Телефони вилоятӣ", [LANDLINE], "0.50", "0", "0"),
    ("office-voip", "phone", "Office VoIP", [CONTRACT], "0", "0", "1"),
    ("parking-fines", "fines", "Parking fines|Штрафы за парковку|Ҷаримаи таваққуф", [NOTICE], "1", "0", "0"),
    ("city-fines", "fines", "City fines|Городские штрафы|Ҷаримаҳои шаҳрӣ", [NOTICE], "1", "0", "0"),
    ("cable-tv", "other", "Cable TV|Кабельное ТВ|Телевизиони кабелӣ", [CONTRACT], "0", "0", "3"),
    ("transport-card", "other", "Transport card|Транспортная карта|Корти нақлиётӣ", [ACCOUNT], "0", "0", "2"),
    ("kindergarten", "other", "Kindergarten|Детский сад|Кӯдакистон", [CONTRACT], "1", "0", "0"),
    ("university", "other", "University tuition|Обучение в университете|Таҳсил дар донишгоҳ", [STUDENT], "0", "0.5", "0"),
    ("insurance", "other", "Insurance|Страхование|Суғурта", [NOTICE], "2", "0", "1"),
]  # fmt: skip
AMOUNT_LIMITS = {
    "transport-card": {"minAmount": "5.00", "maxAmount": "500.00"},
    "university": {"minAmount": "100.00", "maxAmount": "20000.00"},
}

PROVIDERS: dict[str, JsonObject] = {
    provider_id: {
        "id": provider_id,
        "category": category,
        "name": build_text(name),
        "fields": fields,
        "fixedFee": fixed_fee,
        "feePercent": fee_percent,
        "cashbackPercent": cashback_percent,
        **AMOUNT_LIMITS.get(provider_id, {}),
    }
    for provider_id, category, name, fields, fixed_fee, fee_percent, cashback_percent in PROVIDER_ROWS
}
