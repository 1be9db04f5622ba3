import pytest
from click.testing import CliRunner

from gatepost.cli.main import main
from tests.support.sign_in import create_session

CREATE_ESTATE = [
    "create-estate",
    "--name=Les Almadies",
    "--currency=xof",
    "--timezone=Africa/Dakar",
    "--country=SN",
    "--manager-name=Awa Diop",
    "--manager-email=Awa@example.com",
]


@pytest.fixture
def runner(runtime):
    return CliRunner(env={"DATABASE_URL": runtime.settings.database_url})


def test_created_estates_manager_can_sign_in(runner, client, message_log):
    runner.invoke(main, CREATE_ESTATE)

    user = create_session(client, message_log, "awa@example.com").json["user"]

    assert (user["role"], user["status"]) == ("manager", "verified")
    assert (user["estate"]["currency"], user["estate"]["currencyExponent"]) == ("XOF", 0)


@pytest.mark.parametrize("option", ["currency", "timezone", "country"])
def test_create_estate_names_the_invalid_option(runner, option):
    result = runner.invoke(main, [*CREATE_ESTATE, f"--{option}=Nowhere"])

    assert result.exit_code == 1
    assert f"{option}=Nowhere" in result.output


def test_create_estate_rejects_a_time_zone_that_the_app_lacks(runner):
    result = runner.invoke(main, [*CREATE_ESTATE, "--timezone=GMT"])

    assert "timezone=GMT is unknown to the app" in result.output


def test_migrate_succeeds_on_a_current_schema(runner):
    result = runner.invoke(main, ["migrate"])

    assert (result.exit_code, result.output) == (0, "The database schema is up to date.\n")
