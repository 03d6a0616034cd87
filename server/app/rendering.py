"""Renders app/templates/. Values are escaped in `.html` templates and verbatim in `.txt` ones."""

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

template_environment = Environment(
    loader=PackageLoader("app"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_template(name: str, /, **values: object) -> str:
    return template_environment.get_template(name).render(values)
