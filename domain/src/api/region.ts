export const DEFAULT_FUNCTIONS_REGION = 'europe-west3';
