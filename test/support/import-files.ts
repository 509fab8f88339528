import Papa from 'papaparse';

/** Returns one row of an import sheet, keyed by heading. */
export function buildSheetRecord(overrides = {}) {
  return {
    'Order number': 'G-310',
    Installer: 'Jonas Keller',
    Date: '2027-05-18',
    Start: '07:30',
    End: '09:00',
    Street: 'Bärensteiner Straße 8',
    Postcode: '01277',
    City: 'Dresden',
    Contact: 'Łucja Żółć',
    Phone: '+493023125010',
    Priority: 'Normal',
    Work: 'Replace the shop window',
    Notes: 'Key at the kiosk',
    ...overrides,
  };
}

export function toSheetCells(records) {
  return [Object.keys(records[0]), ...records.map(Object.values)];
}

export function toCsv(records, options = {}) {
  return Papa.unparse(toSheetCells(records), options);
}
