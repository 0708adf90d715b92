import { formatNumber } from './domain/formatting';
import {
  MAX_BACKUP_ENTRY_MEGABYTES,
  MAX_BACKUP_MEGABYTES,
  MAX_FORM_MEGABYTES,
  MAX_REPORT_TIMESHEET_COUNT,
} from './domain/limits';

const UNEXPECTED_ERROR_MESSAGE = {
  title: 'Das hat nicht geklappt',
  message: 'Es wurde nichts gelöscht. Bitte erneut versuchen.',
};

/** The German text for each `code` of an AppError. */
export const ERROR_MESSAGES = {
  storageFull: {
    title: 'Speicher voll',
    message: 'Bitte Platz auf dem Gerät schaffen und erneut versuchen.',
  },
  databaseUnavailable: {
    title: 'Daten lassen sich nicht öffnen',
    message:
      'Es wurde nichts gelöscht. Bitte erneut versuchen oder das Gerät neu starten.',
  },
  databaseTooNew: {
    title: 'App-Update nötig',
    message:
      'Die Daten stammen aus einer neueren Version und bleiben unverändert. Bitte Stundensiegel aktualisieren.',
  },
  duplicateJobNumber: {
    title: 'Auftragsnummer bereits vorhanden',
    message: 'Jede Auftragsnummer lässt sich nur einmal speichern.',
  },
  timesheetNotFound: {
    title: 'Stundenzettel nicht gefunden',
    message: 'Er wurde inzwischen gelöscht.',
  },
  timesheetIncomplete: {
    title: 'Angaben fehlen',
    message: 'Vor der Unterschrift bitte den Stundenzettel vervollständigen.',
  },
  pdfRenderFailed: {
    title: 'PDF konnte nicht erstellt werden',
    message: 'Die Daten sind unverändert.',
  },
  exportFileMissing: {
    title: 'PDF-Datei fehlt',
    message:
      'Sie liegt nicht mehr auf dem Gerät. Eine Sicherung kann sie zurückholen.',
  },
  reportTooLarge: {
    title: 'Zu viele Stundenzettel',
    message: `Ein Sammel-PDF fasst höchstens ${MAX_REPORT_TIMESHEET_COUNT} Stundenzettel. Bitte einen Kunden wählen oder die Tabelle teilen.`,
  },
  photoPermissionDenied: {
    title: 'Kein Zugriff auf Fotos',
    message:
      'Der Zugriff lässt sich in den Einstellungen des Geräts erlauben. Alles andere funktioniert auch ohne.',
  },
  imageUnreadable: {
    title: 'Bild nicht lesbar',
    message: 'Bitte ein anderes Bild wählen, am besten JPEG oder PNG.',
  },
  documentUnreadable: {
    title: 'Datei nicht lesbar',
    message: 'Liegt sie in einer Cloud, bitte zuerst auf das Gerät laden.',
  },
  pdfUnreadable: {
    title: 'PDF beschädigt',
    message: 'Die Datei ist unvollständig oder kein PDF.',
  },
  pdfPasswordProtected: {
    title: 'PDF ist passwortgeschützt',
    message:
      'Bitte eine Fassung ohne Passwort wählen oder das Formular fotografieren.',
  },
  formTooLarge: {
    title: 'PDF zu groß',
    message: `Ein Formular darf höchstens ${MAX_FORM_MEGABYTES} MB groß sein.`,
  },
  archiveUnreadable: {
    title: 'Datei unvollständig oder kein ZIP',
    message:
      'Bitte die Sicherung noch einmal vollständig auf das Gerät übertragen.',
  },
  backupForeign: {
    title: 'Keine Stundensiegel-Sicherung',
    message: 'Diese ZIP-Datei stammt nicht aus „Sicherung erstellen“.',
  },
  backupTooNew: {
    title: 'Sicherung aus neuerer Version',
    message:
      'Bitte Stundensiegel aktualisieren und die Sicherung dann einlesen.',
  },
  backupUnsafePath: {
    title: 'Unzulässiger Dateipfad',
    message:
      'Die Datei verweist auf einen Ort außerhalb der Sicherung und wird nicht eingelesen.',
  },
  backupTooLarge: {
    title: 'Sicherung zu groß',
    message: `Eine Sicherung darf höchstens ${formatNumber(MAX_BACKUP_MEGABYTES)} MB groß sein, eine Datei darin höchstens ${MAX_BACKUP_ENTRY_MEGABYTES} MB.`,
  },
  backupDamaged: {
    title: 'Sicherung beschädigt',
    message:
      'Teile fehlen oder wurden verändert. Bitte eine andere Sicherung wählen.',
  },
};

/** Returns `{ title, message }` for any error. */
export function getErrorMessage(error) {
  return ERROR_MESSAGES[error.code] ?? UNEXPECTED_ERROR_MESSAGE;
}
