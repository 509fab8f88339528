export const rules = {
  title: 'Step rules',
  description:
    'Choose which steps an installer can report in each status, and what each one needs.',
  discard: 'Discard changes',
  saved: 'Step rules saved',
  starter: {
    title: 'There are no rules yet, so installers cannot report anything',
    description: 'The starter rules cover a usual glazing job. You can change them at any time.',
    apply: 'Use the starter rules',
    restore: 'Load the starter rules',
  },
  conflict: {
    title: 'Someone else has changed the rules in the meantime',
    description: 'Saving replaces their rules with yours. Discard your changes to see theirs.',
  },
  grid: {
    status: 'In status',
    cell: '{{step}} in status {{status}}',
    allowed: 'Allowed',
    toStatus: 'leads to',
    showPreview: 'Show this status in the preview',
  },
  requirements: {
    requiresNote: 'Needs a note',
    requiresPhoto: 'Needs a photo',
    requiresSignature: 'Needs a signature',
  },
  preview: {
    title: 'On the phone',
    hint: 'Select a row to see its buttons.',
    noActions: 'No actions – contact office',
    needs: 'Needs {{items, list}}',
    requiresNote: 'a note',
    requiresPhoto: 'a photo',
    installationPhoto: 'an installation photo',
    requiresSignature: 'a signature',
  },
  warnings: {
    title: 'An installer can get stuck',
    no_steps: '“{{status}}” allows no step.',
    cannot_complete: 'No steps lead from “{{status}}” to “Completed”.',
  },
};
