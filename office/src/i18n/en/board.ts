export const board = {
  schedule: 'Schedule',
  newJob: 'New job',
  addJobFor: 'Add a job for {{name}}',
  today: 'Today',
  day: 'Day',
  previousDay: 'Previous day',
  nextDay: 'Next day',
  now: 'Now, {{time}}',
  late: 'Late',
  inactive: 'Not active',
  jobCount_zero: 'No jobs',
  jobCount_one: '{{count}} job',
  jobCount_other: '{{count}} jobs',
  noJobs: 'Nothing planned for this day. Click a free hour to add a job.',
  openFromYesterday: 'Open from yesterday',
  fromPreviousNight: 'From the night before',
  noInstallers: {
    title: 'No active installers',
    description: 'Each installer gets a row here, with their jobs along the hours.',
    action: 'Open installers',
  },
  setup: {
    title: 'Set up Glazeday',
    done: 'Done',
    settings: {
      title: 'Your company',
      description:
        'Name and address appear on every report. The time zone decides what “today” is.',
      action: 'Enter company details',
    },
    rules: {
      title: 'Step rules',
      description: 'Phones offer only the steps that you allow. A starter set is one click away.',
      action: 'Choose step rules',
    },
    installers: {
      title: 'Installers',
      description: 'Add an installer and issue the code that unlocks their phone.',
      action: 'Add an installer',
    },
  },
};
