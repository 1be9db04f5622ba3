from factory.alchemy import SQLAlchemyModelFactory
from sqlalchemy.orm import scoped_session, sessionmaker

from tests.support.clock import NOW

factory_session = scoped_session(sessionmaker(expire_on_commit=False))


class BaseFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = factory_session
        sqlalchemy_session_persistence = "commit"


class RecordFactory(BaseFactory):
    class Meta:
        abstract = True

    created_at = NOW
