"""The mails' wording. It quotes no user's text, since addresses are not verified."""

from typing import NamedTuple

from spokeway.accounts.models import Language


class MailText(NamedTuple):
    subject: str
    body: str


PASSWORD_RESET_TEXTS = {
    Language.ENGLISH: MailText(
        "Your Spokeway code",
        "Enter this code in Spokeway to choose a new password:\n\n{code}\n\n"
        "It is valid for {lifetime_min} minutes. "
        "If you did not ask for it, ignore this email: your password stays the same.\n",
    ),
    Language.GERMAN: MailText(
        "Dein Spokeway-Code",
        "Gib diesen Code in Spokeway ein, um ein neues Passwort zu wählen:\n\n{code}\n\n"
        "Er gilt {lifetime_min} Minuten. Falls du ihn nicht angefordert hast, "
        "ignoriere diese E-Mail: Dein Passwort bleibt gleich.\n",
    ),
}

ACCOUNT_DELETED_TEXTS = {
    Language.ENGLISH: MailText(
        "Your Spokeway account is deleted",
        "We have deleted your Spokeway account. Your profile, tours and experiences are no longer "
        "visible to anyone, and are erased from our servers within 30 days.\n\n"
        "Downloaded GPX files stay on your devices until you remove them.\n\n"
        "Thank you for riding with Spokeway.\n",
    ),
    Language.GERMAN: MailText(
        "Dein Spokeway-Konto ist gelöscht",
        "Wir haben dein Spokeway-Konto gelöscht. Dein Profil, deine Touren und deine Erfahrungen "
        "sind für niemanden mehr sichtbar und werden innerhalb von 30 Tagen von unseren Servern "
        "entfernt.\n\n"
        "Heruntergeladene GPX-Dateien bleiben auf deinen Geräten, bis du sie löschst.\n\n"
        "Danke, dass du mit Spokeway gefahren bist.\n",
    ),
}
