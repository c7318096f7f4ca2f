import io

import pytest
from django.core.exceptions import ValidationError

from content.editor_files.papers import parse_paper, read_paper_file
from content.tests.factories import build_paper, build_question, build_section


def read_errors(**overrides):
    with pytest.raises(ValidationError) as error_info:
        parse_paper(build_paper(**overrides))
    return error_info.value.messages


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("level", "N6", '"N6" is not a valid choice.'),
        ("month", 13, "Ensure this value is less than or equal to 12."),
        ("premium", False, "Expected true: every paper is premium."),
        ("title", "N5 真题", "The title of a practice paper must not contain 真题."),
        ("sections", [], "Ensure this field has at least 1 elements."),
    ],
)
def test_reports_invalid_paper_field(field, value, expected):
    assert read_errors(**{field: value}) == [f"{field}: {expected}"]


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("answerIndex", 4, "Ensure this value is less than or equal to 3."),
        ("options", ["a", "b", "c"], "Ensure this field has at least 4 elements."),
        ("options", ["a", "b", "c", "a"], "Values of options must be unique. Repeated: a."),
        ("explanation", "", "This field may not be blank."),
    ],
)
def test_reports_path_of_invalid_question_field(field, value, expected):
    questions = [build_question(), build_question(id="q2", **{field: value})]

    errors = read_errors(sections=[build_section(questions=questions)])

    assert errors == [f"sections[0].questions[1].{field}: {expected}"]


def test_reports_question_id_repeated_across_sections():
    assert read_errors(sections=[build_section(), build_section(name="语法")]) == [
        "sections: Values of questions.id must be unique. Repeated: q1."
    ]


def test_reports_repeated_section_name():
    sections = [build_section(), build_section(questions=[build_question(id="q2")])]

    assert read_errors(sections=sections) == [
        "sections: Values of name must be unique. Repeated: 词汇."
    ]


def test_refuses_more_than_300_questions():
    questions = [build_question(id=f"q{index}") for index in range(301)]

    assert read_errors(sections=[build_section(questions=questions)]) == [
        "sections: Expected at most 300 questions, got 301."
    ]


def test_reports_position_of_invalid_json():
    with pytest.raises(ValidationError, match="Invalid JSON: Expecting value: line 2 column 7"):
        read_paper_file(io.BytesIO(b'{\n"id": }'))
