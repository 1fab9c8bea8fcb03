"""The `flask inbox` commands, which manage maintainer accounts."""

import click
from email_validator import EmailNotValidError, validate_email
from flask.cli import AppGroup

from hitzontzi.inbox import maintainers
from hitzontzi.inbox.maintainers import Maintainer

MIN_PASSWORD_LENGTH = 12

inbox_commands = AppGroup("inbox", help="Manage the accounts of the maintainers' inbox.")


def parse_password(password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise click.ClickException(f"password must have at least {MIN_PASSWORD_LENGTH} characters")
    return password


password_option = click.password_option(
    type=parse_password, metavar="TEXT", help="Prompted for if omitted."
)


def get_maintainer(email: str) -> Maintainer:
    maintainer = maintainers.find_by_email(email)
    if maintainer is None:
        raise click.BadParameter(f"{email} has no account", param_hint="EMAIL")
    return maintainer


@inbox_commands.command("create-maintainer")
@click.argument("email")
@password_option
def create_maintainer(email: str, password: str) -> None:
    """Create an account. EMAIL also receives the notification mail."""
    try:
        validate_email(email.strip(), check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise click.BadParameter(str(error), param_hint="EMAIL") from error
    if maintainers.find_by_email(email):
        raise click.BadParameter(f"{email} already has an account", param_hint="EMAIL")
    maintainers.create_maintainer(email, password)
    click.echo(f"Created the account {email}.")


@inbox_commands.command("set-password")
@click.argument("email")
@password_option
def set_password(email: str, password: str) -> None:
    """Change an account's password and end its sessions."""
    maintainers.set_password(get_maintainer(email), password)
    click.echo(f"Changed the password of {email}.")


@inbox_commands.command("delete-maintainer")
@click.argument("email")
def delete_maintainer(email: str) -> None:
    """Delete an account and end its sessions."""
    maintainers.delete_maintainer(get_maintainer(email))
    click.echo(f"Deleted the account {email}.")
