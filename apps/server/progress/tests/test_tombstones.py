from dev.sample_records import build_card, build_custom_word
from progress.tests.helpers import pull_records, push_records

WORD = build_custom_word(note="春天的花")
TOMBSTONE = {**WORD, "deleted": True, "updatedAt": "2026-01-05T09:00:00.000Z"}
CARD = build_card(
    wordId=WORD["id"], bookId=None, isCustom=True, updatedAt="2026-01-05T10:00:00.000Z"
)
LATER_EDIT = {**WORD, "meaningZh": "樱花树", "updatedAt": "2026-01-05T11:00:00.000Z"}


def test_tombstone_is_stored_without_text(user_client):
    push_records(user_client, customWords=[WORD])

    push_records(user_client, customWords=[TOMBSTONE])

    [word] = pull_records(user_client)["customWords"]
    values = [word[name] for name in ("deleted", "kanji", "kana", "meaningZh", "note")]
    assert values == [True, None, "", "", None]


def test_tombstone_with_blank_text_is_valid(user_client):
    result = push_records(user_client, customWords=[{**TOMBSTONE, "kana": "", "meaningZh": ""}])

    assert result["rejectedRecords"] == []


def test_tombstone_removes_the_card(user_client):
    push_records(user_client, customWords=[WORD], cards=[CARD, build_card()])

    push_records(user_client, customWords=[TOMBSTONE])

    assert pull_records(user_client)["cards"] == [build_card()]


def test_card_of_a_deleted_word_is_ignored(user_client):
    push_records(user_client, customWords=[TOMBSTONE])

    result = push_records(user_client, cards=[CARD])

    assert (result["rejectedRecords"], pull_records(user_client)["cards"]) == ([], [])


def test_card_pushed_with_its_tombstone_is_ignored(user_client):
    push_records(user_client, customWords=[TOMBSTONE], cards=[CARD])

    assert pull_records(user_client)["cards"] == []


def test_tombstone_older_than_the_stored_word_keeps_the_card(user_client):
    push_records(user_client, customWords=[LATER_EDIT], cards=[CARD])

    push_records(user_client, customWords=[TOMBSTONE])

    assert pull_records(user_client)["cards"] == [CARD]


def test_later_edit_restores_a_deleted_word(user_client):
    push_records(user_client, customWords=[TOMBSTONE])

    push_records(user_client, customWords=[LATER_EDIT])

    [word] = pull_records(user_client)["customWords"]
    assert (word["deleted"], word["meaningZh"]) == (False, "樱花树")


def test_tombstone_of_another_user_removes_no_card(user_client, other_client):
    push_records(user_client, customWords=[WORD], cards=[CARD])

    push_records(other_client, customWords=[TOMBSTONE])

    assert pull_records(user_client)["cards"] == [CARD]


def test_tombstone_of_another_user_blocks_no_card(user_client, other_client):
    push_records(other_client, customWords=[TOMBSTONE])

    push_records(user_client, customWords=[WORD], cards=[CARD])

    assert pull_records(user_client)["cards"] == [CARD]
