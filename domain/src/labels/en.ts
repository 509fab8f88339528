/** The terms that must read the same on the phone, in the console and in documents. */
export const jobLabels = {
  status: {
    scheduled: 'Scheduled',
    on_site: 'On site',
    completed: 'Completed',
    follow_up: 'Follow-up',
    customer_absent: 'Customer absent',
    measure_issue: 'Measuring issue',
    cancelled: 'Cancelled',
  },
  step: {
    arrived: 'Arrived',
    completed: 'Completed',
    follow_up: 'Follow-up appointment',
    customer_absent: 'Customer not found',
    measure_differs: 'Measurements differ',
  },
  priority: { normal: 'Normal', urgent: 'Urgent', emergency: 'Emergency' },
};
