import { DEFAULT_FUNCTIONS_REGION } from '@glazeday/domain/api/region';

export const HOST = '127.0.0.1';
export const PROJECT_ID = 'demo-glazeday';
export const FIREBASE_OPTIONS = { apiKey: 'demo-api-key', projectId: PROJECT_ID };

const PORT_OFFSETS = {
  hub: 0,
  phone: 1,
  office: 2,
  phoneProxy: 3,
  auth: 4,
  firestore: 5,
  functions: 6,
  firestoreWebSocket: 7,
  emulatorHub: 8,
  logging: 9,
  eventarc: 10,
  tasks: 11,
};

export type ServiceName = keyof typeof PORT_OFFSETS;
export type Ports = Record<ServiceName, number>;

export function getPorts(basePort: number): Ports {
  const entries = Object.entries(PORT_OFFSETS).map(([name, offset]) => [name, basePort + offset]);
  return Object.fromEntries(entries) as Ports;
}

/** Lets a page derive the other ports from its own, so that one build serves every base port. */
export function getPortsFromService(service: ServiceName, port: number): Ports {
  return getPorts(port - PORT_OFFSETS[service]);
}

export function getOrigin(port: number, host = HOST): string {
  return `http://${host}:${port}`;
}

export function getFunctionsUrl(port: number, host = HOST): string {
  return `${getOrigin(port, host)}/${PROJECT_ID}/${DEFAULT_FUNCTIONS_REGION}`;
}
