export { useNow, useToday } from './useClock';
export * from './useCommandForm';
export { useStaff } from './useStaff';
export * from './useUrlState';
export { useGo } from '../navigation/routes';
