export const jobLabels = {
  status: {
    scheduled: 'Geplant',
    on_site: 'Vor Ort',
    completed: 'Erledigt',
    follow_up: 'Folgetermin',
    customer_absent: 'Nicht angetroffen',
    measure_issue: 'Maßabweichung',
    cancelled: 'Storniert',
  },
  step: {
    arrived: 'Angekommen',
    completed: 'Erledigt',
    follow_up: 'Folgetermin',
    customer_absent: 'Kunde nicht angetroffen',
    measure_differs: 'Maße weichen ab',
  },
  priority: { normal: 'Normal', urgent: 'Dringend', emergency: 'Notdienst' },
};
