export const jobList = {
  title: 'Jobs',
  columns: {
    slot: 'Slot',
    address: 'Address',
    contact: 'Contact',
    status: 'Status',
  },
  filters: {
    label: 'Filters',
    search: 'Order number, contact or street',
    all: 'All',
    from: 'From',
    to: 'Until',
    clear: 'Reset',
  },
  pages: {
    label: 'Pages',
    previous: 'Previous',
    next: 'Next',
  },
  noJobs: {
    title: 'No jobs yet',
    description: 'Create the first job, or import a spreadsheet.',
  },
  noMatch: {
    title: 'No job matches',
    description: 'Try the beginning of one name, street or order number, or reset the filters.',
  },
};
