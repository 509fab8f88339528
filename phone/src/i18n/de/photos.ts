import type { photos as english } from '../en/photos';
import type { Translation } from '../translation';

export const photos: Translation<typeof english> = {
  title: 'Fotos',
  position: '{{position}} von {{total}}',
  take: 'Aufnehmen',
  pick: 'Aus Galerie',
  preparing: 'Foto {{position}} von {{total}} wird vorbereitet',
  openSettings: 'Einstellungen öffnen',
  limitReached: 'Dieser Auftrag hat die Höchstzahl von {{limit}} Fotos.',
  unavailable: 'Lädt, sobald Netz da ist',
  missing: 'Datei nicht verfügbar',
  description: 'Foto {{position}}: {{category}}, {{syncState}}',
  category: { damage: 'Schaden', installation: 'Montage' },
  empty: {
    title: 'Noch keine Fotos',
    message: 'Fotografieren Sie Schäden vor Arbeitsbeginn und die Montage, wenn sie fertig ist.',
  },
  review: {
    title_one: 'Foto prüfen',
    title_other: 'Fotos prüfen',
    preview: 'Neues Foto {{position}} von {{total}}',
    category_one: 'Was zeigt das Foto?',
    category_other: 'Was zeigen die Fotos?',
    retake: 'Wiederholen',
    remove: 'Entfernen',
    save_one: 'Foto speichern',
    save_other: '{{count}} Fotos speichern',
    slotReserved: 'Der letzte der {{limit}} Plätze bleibt für ein Montagefoto frei.',
    discardTitle_one: 'Foto verwerfen?',
    discardTitle_other: '{{count}} Fotos verwerfen?',
    discardMessage: 'Nur gespeicherte Fotos erreichen das Büro.',
    keep: 'Behalten',
  },
  viewer: { previous: 'Vorheriges Foto', next: 'Nächstes Foto' },
  problem: {
    camera_denied:
      'Glazeday darf die Kamera nicht verwenden. Erlauben Sie es in den Einstellungen oder wählen Sie Fotos aus der Galerie.',
    picker_failed: 'Kein Foto lesbar. Versuchen Sie es erneut und wählen Sie nur Bilder aus.',
    capture_lost:
      'Die App wurde beendet, bevor das letzte Foto gespeichert war. Bitte fügen Sie es erneut hinzu.',
    not_an_image: 'Nicht hinzugefügt: Das ist kein lesbares Bild.',
    truncated_image: 'Nicht hinzugefügt: Das Bild ist unvollständig.',
    too_large: 'Nicht hinzugefügt: Die Datei ist größer als 50 MB.',
    too_many_pixels: 'Nicht hinzugefügt: Das Bild hat mehr als 50 Megapixel.',
    encoding_failed: 'Nicht hinzugefügt: Das Bild ist beschädigt oder der Speicher ist voll.',
    photo_limit: 'Ein Auftrag fasst bis zu {{limit}} Fotos. Die übrigen wurden nicht hinzugefügt.',
    unknown_job: 'Dieser Auftrag ist nicht mehr auf diesem Telefon. Bitte rufen Sie das Büro an.',
    storage_failed: '$t(common.saveFailed)',
  },
};
