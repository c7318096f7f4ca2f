import io

from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.utils import get_column_letter

from content.editor_files.columns import CHINESE_HEADERS
from content.models import WordBook

WIDE_COLUMNS = ("meaning_zh", "example_ja", "example_zh")


def export_book(book: WordBook) -> bytes:
    """Return an XLSX book file with the id column, so that a corrected word keeps its cards."""
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet()
    sheet.freeze_panes = "A2"
    for number, column in enumerate(CHINESE_HEADERS, start=1):
        width = 44 if column in WIDE_COLUMNS else 16
        sheet.column_dimensions[get_column_letter(number)].width = width

    sheet.append(list(CHINESE_HEADERS.values()))
    for record in book.words.values(*CHINESE_HEADERS):
        record["id"] = record["id"].removeprefix(f"{book.id}:")
        cells = [WriteOnlyCell(sheet, value) for value in record.values()]
        for cell in cells:
            if isinstance(cell.value, str):
                cell.data_type = "s"  # openpyxl stores text that starts with "=" as a formula.
        sheet.append(cells)

    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
