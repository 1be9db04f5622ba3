from alembic import context

from gatepost.core.modules import import_submodules
from gatepost.models.base import Base

import_submodules("gatepost.models")

context.configure(connection=context.config.attributes["connection"], target_metadata=Base.metadata)
with context.begin_transaction():
    context.run_migrations()
