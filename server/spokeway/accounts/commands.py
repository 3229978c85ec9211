import click
from flask.cli import AppGroup
from sqlalchemy import or_, select

from spokeway.accounts import deletion, service
from spokeway.accounts.models import Role, User
from spokeway.database import db

user_commands = AppGroup("users", help="Manage user accounts.")


@user_commands.command("set-role")
@click.argument("email_or_id")
@click.argument("role", type=click.Choice(Role, case_sensitive=False))
def set_role(email_or_id: str, role: Role) -> None:
    """Grant or withdraw the editor role."""
    user = service.update_profile(find_user(email_or_id), {"role": role})
    click.echo(f"{user.display_name} ({user.id}) now has the role {role}")


@user_commands.command("delete")
@click.argument("email_or_id")
def delete_user(email_or_id: str) -> None:
    """Delete the account of a user who cannot sign in, such as a suspended one."""
    user = find_user(email_or_id)
    click.confirm(f"Delete {user.display_name} ({user.id}) with all their content?", abort=True)
    deletion.request_deletion(user, user.language)


def find_user(email_or_id: str) -> User:
    is_match = or_(User.email == service.normalize_email(email_or_id), User.id == email_or_id)
    query = select(User).where(is_match, User.deletion_requested_at.is_(None))
    users = db.session.scalars(query).all()
    if not users:
        raise click.ClickException(f"No active user has the email or id {email_or_id!r}")
    if len(users) > 1:
        accounts = ", ".join(f"{user.id} ({user.social_provider or 'password'})" for user in users)
        raise click.ClickException(f"Several users have this email. Pass one id: {accounts}")
    return users[0]
