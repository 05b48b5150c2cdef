export const OLDEST_FIRST = [['createdAt', 'asc']] as const;
export const NEWEST_FIRST = [['createdAt', 'desc']] as const;
export const PENDING = [['status', '==', 'pending']] as const;

/** Firestore refuses an empty `in`, so no ids are asked for as one that nobody has. */
export const anyOf = (ids: string[]): string[] => (ids.length > 0 ? ids : ['']);
