"""The text by which History finds a transaction, in lower case and without Tajik letters."""

from navo.market import LANGUAGES

# People type the Russian letter for a Tajik one that their keyboard lacks.
TAJIK_LETTERS, RUSSIAN_LETTERS = "ғӣқӯҳҷё", "гикухче"
# An index entry holds at most 2,704 bytes, and a character takes up to 4.
MAX_LENGTH = 600

PARTS = ["account_number", "holder_name", *(f"counterparty ->> '{name}'" for name in LANGUAGES)]
JOINED_PARTS = " || chr(10) || ".join(f"coalesce({part}, '')" for part in PARTS)
# The database's own collation can be "C", which lowers only ASCII letters.
SEARCH_TEXT_SQL = (
    f'translate(lower(left({JOINED_PARTS}, {MAX_LENGTH}) COLLATE "und-x-icu"), '
    f"'{TAJIK_LETTERS}', '{RUSSIAN_LETTERS}')"
)


def fold_letters(text: str) -> str:
    return text.lower().translate(str.maketrans(TAJIK_LETTERS, RUSSIAN_LETTERS))
