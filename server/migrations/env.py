from importlib import import_module

from alembic import context

from app.database import Base, create_database_engine
from app.settings import DatabaseSettings

# Importing the application registers every model in Base.metadata.
import_module("app.main")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)
with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
engine.dispose()
