import io
import shlex

import pytest
from alembic import command

from app.cli import main
from app.database import create_alembic_config
from tests.api import add_seat, get_user, request_quote, sign_in, submit_password

CREATE = (
    "organizations create 'Veg AS' --seats 5 --expires 2030-06-30 --admin admin@veg.example.com"
)


@pytest.fixture
def run_command(context, monkeypatch, capsys):
    """Returns a function that runs a command line and returns its exit code and output."""

    def run_command_line(command_line, standard_input=""):
        monkeypatch.setattr("sys.argv", ["rodestein", *shlex.split(command_line)])
        monkeypatch.setattr("sys.stdin", io.StringIO(standard_input))
        with pytest.raises(SystemExit) as exit_info:
            main(context)
        return exit_info.value.code, "".join(capsys.readouterr())

    return run_command_line


def test_create_prints_the_organization(run_command):
    assert run_command(f"{CREATE} --domain veg.example.com --domain @Bru.example.com") == (
        0,
        "Name:            Veg AS\n"
        "Expires:         2030-06-30 23:59 CEST\n"
        "Seats in use:    1 of 5\n"
        "Administrators:  admin@veg.example.com\n"
        "Domains:         bru.example.com, veg.example.com\n",
    )


def test_create_licenses_an_existing_account_through_the_last_day(run_command, create_client):
    client = create_client("admin@veg.example.com")

    run_command(CREATE)

    user = get_user(client)
    assert (user["isAdmin"], user["licenseExpiry"]) == (True, "2030-06-30T21:59:59Z")


def test_create_invites_a_new_administrator(run_command, deliver_mail):
    run_command(CREATE)

    [message] = deliver_mail()
    assert (message.to, message.subject) == (
        "admin@veg.example.com",
        "Du er invitert til Rodestein",
    )


def test_failed_create_stores_nothing(run_command):
    assert run_command(f"{CREATE} --domain gmail.com") == (
        1,
        "Error: gmail.com is a public mail provider\n",
    )
    assert run_command("organizations list") == (0, "No organizations.\n")


@pytest.mark.usefixtures("admin_client", "member_client")
@pytest.mark.parametrize(
    ("command_line", "expected_message"),
    [
        (CREATE.replace("Veg AS", " contractor  as"), "'contractor as' already exists"),
        (CREATE.replace("Veg AS", " "), "must have 1 to 120 characters"),
        (f"{CREATE} --expires 2029-12-31", "2029-12-31 is in the past"),
        (f"{CREATE} --admin admin", "must have an @-sign"),
        (f"{CREATE} --admin member@contractor.example.com", "member of another organization"),
        ("organizations update 'Contractor AS' --seats 1", "to 1 while 2 are in use"),
        ("organizations update 'Unknown AS' --seats 5", "No organization is named 'Unknown AS'"),
        ("accounts extend-trial unknown@example.com --days 5", "No account has the address"),
    ],
)
def test_invalid_command_names_the_cause(run_command, command_line, expected_message):
    exit_code, output = run_command(command_line)

    assert exit_code != 0
    assert expected_message in output


def test_update_renews_an_expired_license(run_command, member_client, clock):
    clock.advance(days=70)

    run_command("organizations update 'contractor as' --expires 31.12.2031")

    user = get_user(member_client)
    assert (user["licenseState"], user["licenseExpiry"]) == ("active", "2031-12-31T22:59:59Z")


@pytest.mark.usefixtures("member_client")
def test_update_reduces_the_seats_to_those_in_use(run_command, admin_client):
    run_command("organizations update 'Contractor AS' --seats 2")

    assert admin_client.get("/org/seats").json()["seats"] == 2


def test_update_appoints_a_member_as_administrator(run_command, member_client):
    run_command("organizations update 'Contractor AS' --admin member@contractor.example.com")

    assert get_user(member_client)["isAdmin"] is True


def test_update_replaces_a_domain(run_command):
    run_command(f"{CREATE} --domain old.example.com")

    _, output = run_command(
        "organizations update 'Veg AS' --remove-domain old.example.com --domain new.example.com"
    )

    assert output.endswith("Domains:         new.example.com\n")


def test_delete_lets_members_join_another_organization(
    run_command, admin_client, other_admin_client
):
    add_seat(admin_client, "invited@example.com")
    run_command("organizations update 'Contractor AS' --domain contractor.example.com")

    run_command("organizations delete 'Contractor AS'", standard_input="y\n")

    assert add_seat(other_admin_client, "admin@contractor.example.com").status_code == 201


def test_delete_requires_confirmation(run_command, admin_client):
    run_command("organizations delete 'Contractor AS'", standard_input="\n")

    assert get_user(admin_client)["licenseState"] == "active"


def test_extend_trial_adds_to_a_running_trial(run_command, trial_client):
    run_command("accounts extend-trial Worker@example.com --days 10")

    assert get_user(trial_client)["licenseExpiry"] == "2030-02-10T12:00:00Z"


def test_extend_trial_counts_from_now_after_expiry(run_command, expired_client):
    run_command("accounts extend-trial expired@example.com --days 10")

    assert get_user(expired_client)["licenseExpiry"] == "2030-01-11T12:00:00Z"


def test_printed_password_link_works_without_mail(run_command, client, deliver_mail):
    _, link = run_command("accounts password-link new@example.com")
    assert deliver_mail() == []

    submit_password(client, link.strip())

    assert sign_in(client, "new@example.com").status_code == 200


def test_quote_list_shows_whether_the_mail_was_sent(run_command, trial_client, deliver_mail):
    request_quote(trial_client, message="First")
    deliver_mail()
    request_quote(trial_client, message="Second")

    _, output = run_command("quotes list")

    assert "Message:  First\nMail:     sent\n" in output
    assert "Message:  Second\nMail:     not sent, attempts: 0\n" in output


def test_migrate_accepts_a_current_schema(run_command):
    assert run_command("migrate") == (0, "The database schema is up to date.\n")


def test_command_before_the_first_migration_names_the_remedy(run_command, context):
    command.downgrade(create_alembic_config(context.settings.database_url), "base")

    _, output = run_command("quotes list")
    run_command("migrate")

    assert output == "Error: The database schema is missing or outdated. Run `rodestein migrate`.\n"
    assert run_command("quotes list") == (0, "No quote requests.\n")
