"""Converts the JSON of a paper to a validated, unsaved paper."""

import json
from typing import IO

from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _

from content.editor_files.errors import convert_serializer_errors
from content.editor_files.text import read_text
from content.models import Paper
from content.serializers import PaperSerializer


def read_paper_file(file: IO[bytes]) -> Paper:
    try:
        document = json.loads(read_text(file))
    except (ValueError, RecursionError) as error:
        raise ValidationError(_("Invalid JSON: %(error)s"), params={"error": error}) from error
    return parse_paper(document)


def parse_paper(document: object) -> Paper:
    serializer = PaperSerializer(data=document)
    if not serializer.is_valid():
        raise convert_serializer_errors(serializer.errors)
    fields = dict(serializer.validated_data)
    del fields["premium"]
    return Paper(**fields)
