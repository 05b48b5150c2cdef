import { moscowDay, type Day, type Instant } from '@lepta/domain';
import { createContext, use } from 'react';

export const Clock = createContext<() => Instant>(Date.now);

export const useNow = (): Instant => use(Clock)();

export const useToday = (): Day => moscowDay(useNow());
