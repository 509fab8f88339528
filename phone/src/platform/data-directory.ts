/** The subdirectory of the document directory that holds all job data. Backups exclude it. */
export const DATA_DIRECTORY_NAME = 'job-data';
