import type { queue as english } from '../en/queue';
import type { Translation } from '../translation';

export const queue: Translation<typeof english> = {
  title: 'Warteschlange',
  openHint: 'Öffnet die Warteschlange',
  retry: 'Jetzt erneut senden',
  lastSynced: 'Letzter Abgleich: {{time}}',
  attempts_zero: 'Noch kein Versuch',
  attempts_one: '{{count}} Versuch',
  attempts_other: '{{count}} Versuche',
  status: {
    synced: 'Synchronisiert',
    syncing: 'Abgleich läuft',
    pending: '{{count}} ausstehend',
    offline: 'Offline',
    offlinePending: 'Offline · {{count}} ausstehend',
  },
  empty: {
    title: 'Alles ist gesendet',
    message:
      'Ohne Netz warten Ihre Rückmeldungen, Fotos und Unterschriften hier und werden später von selbst gesendet.',
  },
  photo: {
    damage_one: 'Schadensfoto',
    damage_other: '{{count}} Schadensfotos',
    installation_one: 'Montagefoto',
    installation_other: '{{count}} Montagefotos',
  },
  signature: 'Unterschrieben von {{name}}',
  wait: {
    next: 'Auf diesem Telefon gespeichert und gleich an der Reihe.',
    sending: 'Auf dem Weg ins Büro.',
    network: 'Keine Verbindung. Wird gesendet, sobald wieder Netz da ist.',
    timeout: 'Die Verbindung ist zu langsam. Die App versucht es weiter.',
    server: 'Der Server nimmt es gerade nicht an. Die App versucht es weiter.',
    sign_in: 'Das Telefon meldet sich neu an und sendet danach.',
    earlier_item: 'Ein früherer Eintrag dieses Auftrags wird zuerst gesendet.',
  },
  rejection: {
    job_changed: 'Das Büro hat diesen Auftrag geändert; Aktion nicht übernommen',
    refused: 'Der Server hat das nicht angenommen. Rufen Sie das Büro an.',
    file_missing: 'Die Datei ist nicht mehr auf diesem Telefon. Bitte fügen Sie sie erneut hinzu.',
    invalid_request: 'Der Server konnte die Datei nicht lesen. Bitte fügen Sie sie erneut hinzu.',
    not_an_image: 'Diese Datei ist kein Bild. Bitte wählen Sie eine andere.',
    truncated_image: 'Dieses Bild ist unvollständig. Bitte fügen Sie es erneut hinzu.',
    too_large: 'Dieses Bild ist größer als 10 MB. Bitte wählen Sie ein kleineres.',
    too_many_pixels: 'Dieses Bild hat mehr als 50 Megapixel. Bitte wählen Sie ein kleineres.',
    photo_limit: 'Für dieses Foto ist im Auftrag kein Platz mehr. Die Grenze liegt bei 40.',
    id_conflict: 'Das Büro hat dafür schon eine andere Datei. Bitte fügen Sie sie erneut hinzu.',
    not_assigned: 'Dieser Auftrag ist Ihnen nicht zugewiesen. Rufen Sie das Büro an.',
  },
};
