"""The development server: the real application with stand-ins for SMTP and NVDB."""

import os
from dataclasses import replace
from email.message import EmailMessage

import uvicorn
from starlette.middleware.cors import CORSMiddleware

from app.context import create_context
from app.main import create_app
from dev import logins
from dev.databases import prepare_dev_database
from dev.inbox import create_inbox_router
from dev.roads import add_roads
from dev.settings import create_dev_settings, get_port

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def run_dev_server() -> None:
    sent_mail: list[EmailMessage] = []
    settings = create_dev_settings(prepare_dev_database())
    context = replace(create_context(settings), send_mail=sent_mail.append)
    app = create_app(context)
    app.include_router(create_inbox_router(sent_mail))
    logins.seed_logins(context)
    add_roads(app, context)

    print(f"Mail inbox: {settings.public_url}dev/inbox", flush=True)
    uvicorn.run(
        # Wraps the application, so that the browser can also read responses with status 500.
        CORSMiddleware(
            app,
            allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["*"],
        ),
        host=os.environ.get("SERVER_HOST", "127.0.0.1"),
        port=get_port(),
        log_level="warning",
    )


if __name__ == "__main__":
    run_dev_server()
