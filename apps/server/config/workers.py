from uvicorn_worker import UvicornWorker


class AsgiWorker(UvicornWorker):
    """The gunicorn worker, with the uvicorn options that gunicorn's settings cannot express."""

    CONFIG_KWARGS = UvicornWorker.CONFIG_KWARGS | {"lifespan": "off", "ws_max_size": 4096}
