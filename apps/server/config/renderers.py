from datetime import UTC, datetime

from rest_framework.renderers import JSONRenderer
from rest_framework.utils.encoders import JSONEncoder


class ApiEncoder(JSONEncoder):
    def default(self, obj: object) -> object:
        if isinstance(obj, datetime):
            # The format of JavaScript's toISOString(): the app compares datetimes as strings.
            return obj.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
        return super().default(obj)


class ApiRenderer(JSONRenderer):
    encoder_class = ApiEncoder
