"""The development server on a database of its own, which is dropped when the server stops."""

import os
import signal
import sys

from dev.__main__ import run_dev_server
from dev.databases import create_temporary_database

if __name__ == "__main__":
    # Uvicorn raises the signal again after its shutdown, and the default handler skips cleanup.
    signal.signal(signal.SIGTERM, lambda _number, _frame: sys.exit())
    with create_temporary_database() as database_url:
        os.environ["DATABASE_URL"] = database_url
        # The browser tests read this line to run operator commands on the same database.
        print(database_url, flush=True)
        run_dev_server()
