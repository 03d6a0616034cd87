"""The operator's command line on the development database: `python -m dev.cli --help`."""

from app.cli import main
from app.context import create_context
from dev.databases import prepare_dev_database
from dev.settings import create_dev_settings

if __name__ == "__main__":
    main(create_context(create_dev_settings(prepare_dev_database())))
