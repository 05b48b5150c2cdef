import type { ServicingRefusal } from '@lepta/domain';
import type { RefusalWording } from './wording';

export const servicingRefusals: RefusalWording<ServicingRefusal> = {};
