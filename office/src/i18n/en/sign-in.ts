export const signIn = {
  tagline: 'Plan the day, follow the work on site, and have the documents ready for the invoice.',
  title: 'Sign in to the office',
  description: 'There is no password. We send you a link that signs you in.',
  email: 'E-mail address',
  sendLink: 'Send sign-in link',
  signingIn: 'Signing you in…',
  signOut: 'Sign out',
  waitingForConnection: 'No connection. The console opens as soon as you are back online.',
  linkSent: {
    title: 'Check your inbox',
    description:
      'If {{email}} has access, a sign-in link is on its way. It works once. Look in your spam folder if it does not arrive.',
    back: 'Send again or change the address',
  },
  confirm: {
    title: 'Confirm your address',
    description:
      'To finish signing in with this browser, enter the address that received the link.',
    submit: 'Sign in',
  },
  notMember: {
    title: 'No access yet',
    description:
      '{{email}} is not an office member. Ask a colleague to add you under Office members.',
  },
  removed: {
    title: 'Your access was removed',
    description: '{{email}} is no longer an office member. A colleague can add you again.',
  },
  loadFailed: {
    title: 'The console could not start',
    description: 'You are signed in as {{email}}, but the company’s data could not be loaded.',
  },
  failures: {
    link_expired: 'This link has expired or was already used. Request a new one.',
    email_mismatch: 'The link was sent to a different address.',
    no_account: 'This address has no access. Ask a colleague to add you under Office members.',
    rate_limited: 'Too many sign-in attempts. Please try again later.',
    offline: 'No connection. Signing in needs a network.',
    unexpected: 'Signing in did not work. Please try again.',
  },
};
