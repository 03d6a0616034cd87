"""The web page that a password link opens."""

import secrets
from typing import Annotated

from fastapi import APIRouter, Form, status
from fastapi.responses import HTMLResponse

from app.accounts.password_links import PASSWORD_PAGE_PATH, consume_link, find_link_address
from app.accounts.passwords import MIN_PASSWORD_LENGTH, PasswordProblem, find_password_problem
from app.accounts.service import set_password
from app.accounts.translations import PAGE_TEXTS
from app.dependencies import AppContext, DatabaseSession
from app.languages import Language
from app.rendering import render_template

router = APIRouter(include_in_schema=False)


# The parameters have defaults and accept any text, so that a truncated link still gives a page.
@router.get(PASSWORD_PAGE_PATH)
def show_password_form(
    session: DatabaseSession, context: AppContext, token: str = "", language: str = ""
) -> HTMLResponse:
    """Does not consume the link, because mail scanners open links."""
    email = find_link_address(session, context, token)
    if email is None:
        return _render_invalid_link(language)
    return _render_form(language, email, problem=None)


@router.post(PASSWORD_PAGE_PATH)
def submit_password_form(
    session: DatabaseSession,
    context: AppContext,
    token: str = "",
    language: str = "",
    password: Annotated[str, Form()] = "",
) -> HTMLResponse:
    email = find_link_address(session, context, token)
    if email is None:
        return _render_invalid_link(language)
    if problem := find_password_problem(password):
        return _render_form(language, email, problem)
    if not consume_link(session, email, token):
        return _render_invalid_link(language)
    set_password(session, context, email, password)
    return _render_page("password_saved.html", language, status.HTTP_200_OK, email=email)


def render_failure_page(language: str, status_code: int) -> HTMLResponse:
    return _render_page("password_failure.html", language, status_code)


def _render_form(language: str, email: str, problem: PasswordProblem | None) -> HTMLResponse:
    return _render_page(
        "password_form.html",
        language,
        status.HTTP_422_UNPROCESSABLE_CONTENT if problem else status.HTTP_200_OK,
        email=email,
        problem=problem,
        min_length=MIN_PASSWORD_LENGTH,
    )


def _render_invalid_link(language: str) -> HTMLResponse:
    return _render_page("password_link_invalid.html", language, status.HTTP_410_GONE)


def _render_page(template: str, language: str, status_code: int, **values: object) -> HTMLResponse:
    page_language: Language = "nb" if language == "nb" else "en"
    nonce = secrets.token_urlsafe()
    html = render_template(
        template, language=page_language, text=PAGE_TEXTS[page_language], nonce=nonce, **values
    )
    headers = {
        # The page's URL contains the token.
        "Referrer-Policy": "no-referrer",
        "Cache-Control": "no-store",
        "Content-Security-Policy": (
            f"default-src 'none'; style-src 'nonce-{nonce}'; script-src 'nonce-{nonce}'; "
            "form-action 'self'; frame-ancestors 'none'; base-uri 'none'"
        ),
    }
    return HTMLResponse(html, status_code, headers)
