import type { JobFields } from '@glazeday/domain/commands/jobs';

// The phone numbers are from a Berlin range that is reserved for fiction.

export const SAMPLE_SETTINGS = {
  name: 'Glaserei Lindner',
  address: 'Werkstraße 12, 01159 Dresden',
  officePhone: '030 23125 000',
  country: 'DE',
  timeZone: 'Europe/Berlin',
  documentLanguage: 'en',
} as const;

export interface SampleJob
  extends
    Pick<
      JobFields,
      'slotStart' | 'slotEnd' | 'street' | 'postcode' | 'contactName' | 'workDescription'
    >,
    Partial<Pick<JobFields, 'priority' | 'notes'>> {
  dayOffset?: number;
  /** Reported if the slot has ended when the day is seeded. */
  finalStep?: 'completed' | 'measure_differs';
  /** Defaults to `contactName`. */
  signerName?: string;
}

export interface SampleInstaller {
  id: string;
  displayName: string;
  email: string;
  mobile: string;
  jobs: SampleJob[];
}

/** The installer whose activation code is in the inbox. */
export const PHONE_INSTALLER: SampleInstaller = {
  id: '0b0e7c52-6a53-4f0e-9d55-0c1f6f1a0001',
  displayName: 'Jonas Keller',
  email: 'jonas@glaserei.example',
  mobile: '030 23125 201',
  jobs: [
    {
      slotStart: '08:00',
      slotEnd: '10:00',
      street: 'Lindenallee 12',
      postcode: '01309',
      contactName: 'Petra Vogel',
      workDescription: 'Replace two misted double-glazed units in the living room.',
      notes: 'Second floor, no lift. Park in the courtyard.',
    },
    {
      slotStart: '10:30',
      slotEnd: '12:00',
      street: 'Am Elbhang 3',
      postcode: '01326',
      contactName: 'Hausverwaltung Brandt',
      priority: 'urgent',
      workDescription: 'Replace the cracked wired glass in the basement door.',
      notes: 'No signal in the basement. The caretaker has the key.',
    },
    {
      slotStart: '13:00',
      slotEnd: '15:30',
      street: 'Gartenstraße 48',
      postcode: '01277',
      contactName: 'Familie Yılmaz',
      workDescription: 'Fit a walk-in shower screen of 10 mm toughened glass.',
    },
    {
      slotStart: '16:00',
      slotEnd: '17:30',
      street: 'Marktgasse 7',
      postcode: '01067',
      contactName: 'Apotheke am Markt',
      priority: 'emergency',
      workDescription: 'Secure the shop window after a break-in and measure for the new pane.',
      notes: 'The insurer wants photos of the damage before anything is removed.',
    },
    {
      dayOffset: 1,
      slotStart: '07:00',
      slotEnd: '08:00',
      street: 'Birkenweg 21',
      postcode: '01324',
      contactName: 'Dr. Anna Sommer',
      workDescription: 'Hang a made-to-measure hall mirror.',
    },
  ],
};

export const SAMPLE_INSTALLERS: SampleInstaller[] = [
  PHONE_INSTALLER,
  {
    id: '0b0e7c52-6a53-4f0e-9d55-0c1f6f1a0002',
    displayName: 'Marta Kowalczyk',
    email: 'marta@glaserei.example',
    mobile: '030 23125 202',
    jobs: [
      {
        slotStart: '07:30',
        slotEnd: '10:30',
        street: 'Hafenstraße 5',
        postcode: '01097',
        contactName: 'Café Morgenrot',
        signerName: 'Miriam Seidel',
        workDescription: 'Replace the laminated glass of the shop front.',
        finalStep: 'completed',
      },
      {
        slotStart: '11:00',
        slotEnd: '14:00',
        street: 'Schillerplatz 2',
        postcode: '01309',
        contactName: 'Kanzlei Roth & Partner',
        signerName: 'Dr. Felix Roth',
        workDescription: 'Build a glass partition with a sliding door.',
        finalStep: 'completed',
      },
      {
        slotStart: '15:00',
        slotEnd: '17:00',
        street: 'Uferweg 16',
        postcode: '01139',
        contactName: 'Thomas Neumann',
        workDescription: 'Fit a glass splashback in the kitchen.',
        finalStep: 'completed',
      },
    ],
  },
  {
    id: '0b0e7c52-6a53-4f0e-9d55-0c1f6f1a0003',
    displayName: 'Emre Demir',
    email: 'emre@glaserei.example',
    mobile: '030 23125 203',
    jobs: [
      {
        dayOffset: -1,
        slotStart: '17:00',
        slotEnd: '18:30',
        street: 'Bergstraße 9',
        postcode: '01069',
        contactName: 'Lukas Richter',
        workDescription: 'Replace a broken pane of the balcony door.',
        finalStep: 'completed',
      },
      {
        slotStart: '08:30',
        slotEnd: '11:30',
        street: 'Weinbergstraße 30',
        postcode: '01129',
        contactName: 'Sabine Hartmann',
        workDescription: 'Replace three roof panes of the conservatory.',
        finalStep: 'measure_differs',
      },
      {
        slotStart: '14:00',
        slotEnd: '16:30',
        street: 'Schulstraße 1',
        postcode: '01187',
        contactName: 'Grundschule Südhöhe',
        signerName: 'Uwe Krause',
        priority: 'urgent',
        workDescription: 'Replace the safety glass in the gym door.',
        notes: 'Sign in at the school office first.',
        finalStep: 'completed',
      },
    ],
  },
  {
    id: '0b0e7c52-6a53-4f0e-9d55-0c1f6f1a0004',
    displayName: 'Nina Berger',
    email: 'nina@glaserei.example',
    mobile: '030 23125 204',
    jobs: [
      {
        slotStart: '08:00',
        slotEnd: '10:00',
        street: 'Rosenweg 14',
        postcode: '01159',
        contactName: 'Karl Winter',
        workDescription: 'Replace the smashed pane of the kitchen window.',
        finalStep: 'completed',
      },
      {
        slotStart: '10:30',
        slotEnd: '13:00',
        street: 'Mühlenstraße 8',
        postcode: '01257',
        contactName: 'Olga Petrova',
        workDescription: 'Fit a glass balustrade on the stairs.',
        finalStep: 'completed',
      },
      {
        slotStart: '13:30',
        slotEnd: '16:00',
        street: 'Parkstraße 22',
        postcode: '01069',
        contactName: 'Jan Albrecht',
        workDescription: 'Replace the glass canopy over the entrance.',
        finalStep: 'completed',
      },
    ],
  },
];
