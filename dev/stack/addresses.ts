export const DEMO_PROJECT = 'demo-lepta';
export const LOOPBACK = '127.0.0.1';

const BASE_PORTS = {
  app: 8081,
  backoffice: 8082,
  console: 8083,
  firestore: 8080,
  auth: 9099,
  functions: 5001,
  smtp: 8084,
  hub: 8085,
  logging: 8086,
  websocket: 8087,
  inspector: 8088,
  eventarc: 8089,
  tasks: 8090,
  editorHook: 8091,
};

type PortName = keyof typeof BASE_PORTS;
export type Ports = Record<PortName, number>;
export type WebApp = 'app' | 'backoffice';

export const portsAt = (offset: number): Ports =>
  Object.fromEntries(Object.entries(BASE_PORTS).map(([name, port]) => [name, port + offset])) as Ports;

/** Ports shift together, so an app finds the others from its own, and one build serves any stack. */
export const portsBeside = (name: PortName, port: number): Ports => portsAt(port - BASE_PORTS[name]);

export const urlOf = (port: number, host: string = LOOPBACK): string => `http://${host}:${port}`;
