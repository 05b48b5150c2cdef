import type { Scene } from '../support/scene';

export const scenes: Scene[] = [
  { name: 'welcome', app: 'phone', as: null, path: '/', states: ['loading', 'error', 'offline'] },
  { name: 'statistics', app: 'phone', as: null, path: '/statistics', states: ['loading', 'error'] },
];
