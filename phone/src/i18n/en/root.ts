export const root = {
  crash: {
    title: 'Something went wrong',
    message: 'Everything you saved is still on this phone and will be sent to the office.',
  },
  notFound: {
    title: 'Page not found',
    message: 'This link does not lead anywhere in Glazeday.',
    action: 'Go to the start',
  },
  unavailable: {
    title: 'Cannot open your data',
    message:
      'Nothing was deleted. Unlock the phone, check that it has free storage, and try again.',
  },
} as const;
