import { operatorSettings, useDocument } from '@lepta/client';
import type { Operator } from '@lepta/domain';
import type { UseQueryResult } from '@tanstack/react-query';

/** Null until staff have set the operator up. It holds an INN and an account, so it is not kept offline. */
export const useOperator = (): UseQueryResult<Operator | null> => useDocument(operatorSettings());
