/** The reasons that iOS shows in its permission dialogs. */
export const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription:
      'Glazeday uses the camera to photograph damage and finished work for the office.',
    NSPhotoLibraryUsageDescription: 'Glazeday adds the photos that you choose to a job.',
  },
  de: {
    NSCameraUsageDescription:
      'Glazeday nutzt die Kamera, um Schäden und fertige Arbeiten für das Büro zu fotografieren.',
    NSPhotoLibraryUsageDescription:
      'Glazeday fügt die Fotos, die Sie auswählen, einem Auftrag hinzu.',
  },
};
