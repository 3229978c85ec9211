import click
from flask.cli import AppGroup
from sqlalchemy import or_, select

from spokeway.accounts import service
from spokeway.accounts.models import USER_IS_ACTIVE, Role, User
from spokeway.database import db

user_commands = AppGroup("users", help="Manage user accounts.")


@user_commands.command("set-role")
@click.argument("email_or_id")
@click.argument("role", type=click.Choice(Role, case_sensitive=False))
def set_role(email_or_id: str, role: Role) -> None:
    """Grant or withdraw the editor role."""
    is_match = or_(User.email == service.normalize_email(email_or_id), User.id == email_or_id)
    users = db.session.scalars(select(User).where(is_match, USER_IS_ACTIVE)).all()
    if not users:
        raise click.ClickException(f"No active user has the email or id {email_or_id!r}")
    if len(users) > 1:
        accounts = ", ".join(f"{user.id} ({user.social_provider or 'password'})" for user in users)
        raise click.ClickException(f"Several users have this email. Pass one id: {accounts}")
    user = service.update_profile(users[0], {"role": role})
    click.echo(f"{user.display_name} ({user.id}) now has the role {role}")
