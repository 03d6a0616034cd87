import logging


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    logging.getLogger("app").setLevel(logging.INFO)
    logging.getLogger("uvicorn.access").addFilter(_remove_query_string)


def _remove_query_string(record: logging.LogRecord) -> bool:
    """Query strings contain positions (`bbox`), road references and password link tokens."""
    if isinstance(record.args, tuple):
        client, method, target, *remaining_args = record.args
        record.args = (client, method, str(target).partition("?")[0], *remaining_args)
    return True
