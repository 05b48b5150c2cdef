import type { IdentityRefusal } from '@lepta/domain';
import type { RefusalWording } from './wording';

export const identityRefusals: RefusalWording<IdentityRefusal> = {};
