import { jobLabels } from '@glazeday/domain/labels/en';

export const jobs = {
  ...jobLabels,
  today: 'Today',
  tomorrow: 'Tomorrow',
  fromYesterday: 'From yesterday',
  unsent: '{{count}} not sent yet',
  change: { new: 'New', moved: 'Moved', cancelled: 'Just cancelled' },
  empty: {
    title: 'No jobs assigned today',
    message: 'New jobs appear here as soon as the office assigns them.',
  },
  notLoaded: {
    title: 'Jobs not loaded yet',
    message: 'Connect to a network once. After that, your jobs are available offline.',
  },
  missing: {
    title: 'This job is no longer on your phone',
    message: 'The office moved it or gave it to someone else. What you recorded is still sent.',
  },
  notices: {
    newEmergency: 'New emergency',
    removed: 'The office took this job off your list',
    dismiss: 'OK',
  },
  detail: {
    title: 'Job {{reference}}',
    fallbackTitle: 'Job',
    site: 'Address and contact',
    openInMaps: 'Open in maps',
    call: 'Call',
    callContact: 'Call {{name}}',
    noPhone: 'No phone number',
    workDescription: 'Work',
    notes: 'Office notes',
    earlierVisits: 'Earlier visits',
  },
  documents: {
    photos: 'Photos',
    photoCount_zero: 'None yet',
    photoCount_one: '{{count}} photo',
    photoCount_other: '{{count}} photos',
    signature: 'Signature',
    signed: 'Signed',
    unsigned: 'Not signed yet',
    required: 'Needed for “{{step}}”',
  },
  history: {
    title: 'History',
    empty: 'Nothing reported yet.',
    fromWatch: 'Watch',
    earlierVisit: 'Earlier visit',
    reservations: 'With reservations: {{text}}',
    extraWork: 'Extra work: {{text}}',
  },
} as const;
