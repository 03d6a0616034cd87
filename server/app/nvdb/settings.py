from pydantic import EmailStr, HttpUrl
from pydantic_settings import BaseSettings


class NvdbSettings(BaseSettings):
    nvdb_url: HttpUrl = HttpUrl("https://nvdbapiles.atlas.vegvesen.no")
    # Sent as X-Kontaktperson, so that Statens vegvesen can reach the operator.
    nvdb_contact_email: EmailStr | None = None
