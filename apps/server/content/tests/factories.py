import io
import json

from django.core.management import call_command
from openpyxl import Workbook

from content.editor_files.books import read_book_file
from content.editor_files.papers import parse_paper
from content.models import WordBook
from content.services import save_book

BOOK_CSV = """kanji,kana,meaning_zh,pos,example_ja,example_zh
図書館,としょかん,图书馆,名词,図書館へ行きます。,去图书馆。
,ページ,页；页码,名词,,
"""
BOOK_METADATA = {
    "title": "N5 词汇",
    "category": "jlpt",
    "premium": False,
    "description": "入门词汇",
    "attribution": "测试数据",
}


def build_csv(row_count):
    rows = (f"語{index},ご,词,名词\n" for index in range(row_count))
    return "kanji,kana,meaning_zh,pos\n" + "".join(rows)


def build_workbook(rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def serialize_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def read_book(content, file_name="n5.csv", category="jlpt"):
    file = io.BytesIO(content.encode() if isinstance(content, str) else content)
    return read_book_file(file, file_name, WordBook(id="n5", category=category))


def create_book(csv_text=BOOK_CSV, **overrides):
    book = WordBook(id="n5", position=1, **{**BOOK_METADATA, **overrides})
    save_book(book, read_book(csv_text).words)
    return book


def build_question(**overrides):
    return {
        "id": "q1",
        "passage": None,
        "stem": "【猫】がいます。",
        "options": ["ねこ", "いぬ", "とり", "うし"],
        "answerIndex": 0,
        "explanation": "「猫」读作「ねこ」。",
        **overrides,
    }


def build_section(**overrides):
    return {"name": "词汇", "timeMin": 5, "questions": [build_question()], **overrides}


def build_paper(**overrides):
    return {
        "id": "n5-1",
        "title": "N5 模拟卷",
        "kind": "practice",
        "level": "N5",
        "year": 2026,
        "month": 7,
        "premium": True,
        "sections": [build_section()],
        **overrides,
    }


def create_paper(**overrides):
    parse_paper(build_paper(**overrides)).save()


def write_books(directory, csv_by_book_id, **overrides):
    tables = []
    for book_id, csv_text in csv_by_book_id.items():
        fields = {"id": book_id, **BOOK_METADATA, **overrides}
        tables += ["[[books]]", *(f"{key} = {json.dumps(value)}" for key, value in fields.items())]
        (directory / f"{book_id}.csv").write_bytes(csv_text.encode())
    (directory / "catalog.toml").write_text("\n".join(tables))


def write_paper(directory, **overrides):
    (directory / "papers").mkdir(exist_ok=True)
    (directory / "papers" / "n5-1.json").write_text(json.dumps(build_paper(**overrides)))


def run_publish(directory, *arguments):
    output = io.StringIO()
    call_command("publish_content", directory, *arguments, stdout=output)
    return output.getvalue()
