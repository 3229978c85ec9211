import { defineTranslations } from '../defineTranslations';

/** Keyed by the `code` of an API error. A code without an entry gets `unknown`. */
export const errors = defineTranslations(
  {
    account_suspended: 'This account is suspended.',
    email_taken: 'This email already has an account. Sign in instead.',
    invalid_credentials: 'The email or password is not correct.',
    invalid_reset_code: 'This code is not correct or has expired.',
    mail_unavailable: 'We cannot send email right now. Please try again later.',
    network_error: 'Spokeway cannot be reached. Check your connection and try again.',
    no_route: 'No route between these points',
    not_found: 'This is no longer available.',
    outside_planning_area: 'Outside the planning area',
    provider_unavailable: 'This way to sign in is not available right now.',
    region_not_imported: 'The map is being prepared. Please try again in a few minutes.',
    too_many_requests: 'Too many attempts. Please try again in {{minutes}} min.',
    unauthorized: 'Please sign in to continue.',
    unknown: 'That did not work. Please try again in a moment.',
  },
  {
    account_suspended: 'Dieses Konto ist gesperrt.',
    email_taken: 'Für diese E-Mail gibt es schon ein Konto. Melde dich damit an.',
    invalid_credentials: 'E-Mail oder Passwort stimmt nicht.',
    invalid_reset_code: 'Dieser Code stimmt nicht oder ist abgelaufen.',
    mail_unavailable: 'Wir können gerade keine E-Mails senden. Bitte versuche es später.',
    network_error: 'Spokeway ist nicht erreichbar. Prüfe deine Verbindung und versuche es erneut.',
    no_route: 'Keine Route zwischen diesen Punkten',
    not_found: 'Das ist nicht mehr verfügbar.',
    outside_planning_area: 'Außerhalb des Planungsgebiets',
    provider_unavailable: 'Diese Anmeldung ist gerade nicht verfügbar.',
    region_not_imported: 'Die Karte wird vorbereitet. Bitte versuche es in ein paar Minuten.',
    too_many_requests: 'Zu viele Versuche. Bitte versuche es in {{minutes}} Min. erneut.',
    unauthorized: 'Bitte melde dich an, um fortzufahren.',
    unknown: 'Das hat nicht geklappt. Bitte versuche es gleich noch einmal.',
  },
);
