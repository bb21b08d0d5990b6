"""The language of the current request, and text that is stored in every language."""

from collections.abc import Callable

from flask import has_request_context, request
from flask_babel import force_locale, get_locale

from navo.database import LocalizedText
from navo.market import DEFAULT_LANGUAGE, LANGUAGES


def select_request_language() -> str:
    if not has_request_context():
        return DEFAULT_LANGUAGE
    return request.accept_languages.best_match(LANGUAGES, DEFAULT_LANGUAGE)


def get_language() -> str:
    return str(get_locale())


def localize_text(text: LocalizedText) -> str:
    return text.get(get_language(), text[DEFAULT_LANGUAGE])


def render_in_all_languages(render: Callable[[], str]) -> LocalizedText:
    text: LocalizedText = {}
    for language in LANGUAGES:
        with force_locale(language):
            text[language] = render()
    return text
