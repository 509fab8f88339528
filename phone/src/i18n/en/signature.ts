export const signature = {
  title: 'Signature',
  alreadySigned: '{{name}} signed at {{time}}. A new signature is kept in addition.',
  summary: {
    label: 'Summary of the work',
    reference: 'Order {{reference}}',
    defaultDescription: 'Glazing work at this address',
    extraWork: 'Extra work or material',
    addExtraWork: 'Add extra work or material',
    lockHint: 'Once signed, this can be changed only after clearing the signature.',
  },
  acceptance: {
    label: 'Acceptance',
    accepted: 'Accepted',
    with_reservations: 'With reservations',
  },
  reservations: 'Reservations',
  reservationsHint: 'Describe what is missing or not in order.',
  signerName: 'Signer’s name',
  signerRole: {
    label: 'Signing as',
    client: 'Client',
    authorised_agent: 'Authorised agent',
    tenant: 'Tenant',
    other: 'Other',
  },
  statement: {
    accepted: 'I accept the work described above.',
    with_reservations: 'I accept the work described above, subject to the reservations stated.',
  },
  pad: {
    label: 'Signature pad',
    prompt: 'Sign here with your finger',
    clear: 'Clear',
    required: 'Please sign in the box.',
  },
  save: 'Save signature',
  refusal: {
    open: 'Customer will not sign',
    title: 'No signature',
    message: 'Call the office to agree how to go on, or report one of the steps below.',
  },
} as const;
