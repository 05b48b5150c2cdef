import type { Kopecks } from '../money';

export type WalletRefusal = { reason: 'insufficient-balance'; available: Kopecks };

export const walletCommands = {};
