import pytest

from tests.factories.billing import ChargeFactory
from tests.support.billing import get_gateway, start_checkout


@pytest.fixture
def gateway(app):
    return get_gateway(app)


@pytest.fixture
def charge(resident):
    return ChargeFactory(resident=resident)


@pytest.fixture
def checkout(resident_client, charge):
    return start_checkout(resident_client, charge)
