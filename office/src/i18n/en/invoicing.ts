export const invoicing = {
  title: 'Invoicing',
  description:
    'Download finished visits as a ZIP: a list for Excel, and for each job a PDF report with its original photos and signatures.',
  exportJob: 'Export',
  exportVisits_one: 'Export {{count, number}} visit',
  exportVisits_other: 'Export {{count, number}} visits',
  selection_one: '{{selectedCount, number}} of {{count, number}} visit selected.',
  selection_other:
    '{{selectedCount, number}} of {{count, number}} visits selected. The visits of one order are always exported together.',
  selectAll: 'Select all visits',
  selectOrder: 'Select order {{reference}}',
  columns: {
    reference: 'Order',
    visit: 'Visit',
    customer: 'Customer',
    installer: 'Installer',
    status: 'Outcome',
    export: 'Export',
  },
  state: { never: 'Not exported', exported: 'Exported', changed: 'Changed since export' },
  ready: {
    title: 'Ready to invoice',
    emptyTitle: 'Nothing is waiting to be invoiced',
    emptyHint: 'A visit appears here once it has ended. To export one again, use “Date range”.',
  },
  range: {
    title: 'Date range',
    results: 'Visits in this date range',
    from: 'From',
    to: 'To',
    lastMonth: 'Last month',
    thisMonth: 'This month',
    emptyTitle: 'No visits ended on these days',
    emptyHint: 'Choose other dates.',
    problem: {
      incomplete: 'Enter a complete date for both “From” and “To”.',
      reversed: '“To” must not be before “From”.',
      too_long: '“From” and “To” can be one year apart at most.',
    },
  },
  dialog: {
    title: { pending: 'Exporting…', success: 'Export finished', error: 'Export stopped' },
    preparing: 'Collecting the jobs…',
    progress_one: '{{doneCount, number}} of {{count, number}} job',
    progress_other: '{{doneCount, number}} of {{count, number}} jobs',
    keepOpen: 'Keep this tab open. The download starts when the ZIP is complete.',
    exported_one: '{{count, number}} job exported',
    exported_other: '{{count, number}} jobs exported',
    verified: 'Every photo and signature matches what the phone sent.',
    downloaded: 'In your browser’s downloads',
    pending_one:
      '{{count, number}} job is still in progress or receiving documents. It will be under “Ready to invoice” for another export.',
    pending_other:
      '{{count, number}} jobs are still in progress or receiving documents. They will be under “Ready to invoice” for another export.',
    storageFailed:
      'The browser could not store the ZIP. Free some disk space, and do not use a private window.',
    failedHint:
      'Jobs count as exported only once their ZIP is complete. Until then they stay under “Ready to invoice”.',
    done: 'Done',
  },
  missing: {
    title_one: '{{count, number}} file is missing or damaged',
    title_other: '{{count, number}} files are missing or damaged',
    notMarked_one: 'Everything else is in the ZIP. This job does not count as exported yet.',
    notMarked_other: 'Everything else is in the ZIP. These jobs do not count as exported yet.',
    marked_one: 'This job now counts as exported.',
    marked_other: 'These jobs now count as exported.',
    markAnyway: 'Mark as exported anyway',
  },
};
