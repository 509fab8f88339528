export const members = {
  title: 'Office members',
  description:
    'Members can see and change everything in this console. They sign in with a link sent by e-mail.',
  email: 'E-mail address',
  createdAt: 'Member since',
  you: 'You',
  add: {
    title: 'Add member',
    description:
      'No invitation is sent. Ask your colleague to open {{origin}} and sign in with this address.',
    submit: 'Grant access',
    success: '{{email}} can now sign in',
  },
  remove: {
    open: 'Remove',
    openLabel: 'Remove {{email}}',
    title: 'Remove {{email}}?',
    description: 'They lose access at once. Their earlier changes stay in the history.',
    ownDescription:
      'This is your own access. You lose it at once, and only another member can add you again.',
    confirm: 'Remove member',
    success: '{{email}} removed',
  },
};
