export * from './contract';
export * from './forms';
export * from './investment';
export * from './limitForecast';
export * from './limits';
export * from './model';
