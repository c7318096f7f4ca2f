import gettext
import re
from ast import literal_eval

from config.environment import BASE_DIR

LOCALE_DIRECTORY = BASE_DIR / "content" / "locale"
# Each value is one or more lines of quoted text, which is also a Python string literal.
PO_ENTRY_PATTERN = re.compile(r'^msgid ((?:".*"\n)+)msgstr ((?:".*"\n)+)', re.MULTILINE)


def read_source_catalog():
    text = (LOCALE_DIRECTORY / "zh_Hans/LC_MESSAGES/django.po").read_text(encoding="utf-8")
    _header, *entries = PO_ENTRY_PATTERN.findall(text)
    return {literal_eval(f"({msgid})"): literal_eval(f"({msgstr})") for msgid, msgstr in entries}


def test_compiled_catalog_matches_its_source():
    expected = read_source_catalog()

    compiled_catalog = gettext.translation("django", LOCALE_DIRECTORY, ["zh_Hans"])

    actual = {message: compiled_catalog.gettext(message) for message in expected}
    assert actual == expected, "Translate django.po and rebuild django.mo; see docs/content.md"
