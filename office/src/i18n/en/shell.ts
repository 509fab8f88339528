export const shell = {
  skipToContent: 'Skip to content',
  navigation: 'Main navigation',
  openMenu: 'Open menu',
  sections: { work: 'Work', company: 'Company' },
  pages: {
    board: 'Day board',
    jobs: 'Jobs',
    invoicing: 'Invoicing',
    installers: 'Installers',
    members: 'Office members',
    rules: 'Step rules',
    settings: 'Settings',
  },
  search: {
    label: 'Find a job',
    placeholder: 'Find a job by order number, contact or street',
    shortcut: 'Ctrl K',
  },
  offline: 'No connection. What you see may be out of date, and changes cannot be saved.',
  notFound: {
    title: 'Page not found',
    message: 'There is nothing at this address',
    hint: 'The link may be incomplete or out of date.',
    openBoard: 'Open the day board',
  },
  crash: {
    title: 'This page could not be shown',
    hint: 'Everything that was saved is safe. Check your connection and reload the page.',
    reload: 'Reload',
  },
};
