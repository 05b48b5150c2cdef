export { announce } from './Announcement';
export * from './CommandButton';
export * from './download';
export * from './Form';
export * from './Link';
export * from './Page';
export * from './PagedTable';
export * from './Queue';
export * from './Table';
