export const settings = {
  title: 'Settings',
  description: 'These apply to the whole company. Phones get them on their next sync.',
  company: 'Company',
  region: 'Region and language',
  saved: 'Settings saved',
  fields: {
    name: 'Company name',
    address: 'Address',
    officePhone: 'Office phone',
    country: 'Country',
    timeZone: 'Time zone',
    documentLanguage: 'Document language',
  },
  hints: {
    name: 'Customers see it when they sign, and on reports.',
    address: 'Printed at the top of each report.',
    officePhone: 'Installers call this number from the app.',
    country: 'For phone numbers typed without a country code.',
    timeZone: 'Decides when a day begins, for the office and every phone.',
    documentLanguage:
      'For reports, exports and code messages. Screens follow each device’s language.',
  },
  languages: {
    en: 'English',
    de: 'German',
  },
};
