import { hashKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** For a form that is filled in from a live record, which a colleague may save meanwhile. */
export interface Editing<Typed> {
  /** Each field's text, by its label. */
  describe(values: Typed): Record<string, string>;
  /** Under this key, what is typed outlasts the form. It must name the member and the record. */
  draftKey?: string;
}

/** A colleague's save that differs from what is typed. */
export interface EditConflict {
  /** The fields that either has changed. `mine` is null where nothing was typed. */
  fields: { label: string; theirs: string; mine: string | null }[];
  keepMine(): void;
  takeTheirs(): void;
}

const drafts = new Map<string, { start: FieldValues; typed: FieldValues }>();

const isGroup = (value: unknown): value is FieldValues =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** The saved values, under whatever has been typed since `start`. */
function merged<Values>(start: Values, typed: Values, saved: Values): Values {
  if (!isGroup(start) || !isGroup(typed) || !isGroup(saved))
    return hashKey([start]) === hashKey([typed]) ? saved : typed;
  const names = Object.keys({ ...saved, ...typed });
  return Object.fromEntries(
    names.map((name) => [name, merged(start[name], typed[name], saved[name])]),
  ) as Values;
}

function refill<Typed extends FieldValues>(
  { reset }: Pick<UseFormReturn<Typed>, 'reset'>,
  start: Typed,
  typed: Typed,
): void {
  reset(start);
  reset(typed, { keepDefaultValues: true });
}

/** Keeps a form in step with its record for as long as that costs nothing typed, and otherwise gives the conflict. */
export function useEditedRecord<Typed extends FieldValues, Parsed>(
  form: UseFormReturn<Typed, unknown, Parsed>,
  schema: z.ZodType<Parsed, Typed>,
  saved: Typed,
  editing: Editing<Typed> | undefined,
): EditConflict | null {
  const draftKey = editing?.draftKey ?? '';
  const start = form.formState.defaultValues as Typed;
  const typed = useWatch({ control: form.control, disabled: !editing }) as Typed;

  const meaningOf = (values: Typed): string => hashKey([schema.safeParse(values).data ?? values]);
  const isSaved = (values: Typed): boolean => meaningOf(values) === meaningOf(saved);
  const overtaken = editing !== undefined && !isSaved(start);
  const agreed = overtaken && isSaved(merged(start, typed, saved));

  const keepDraft = useEffectEvent(() => void drafts.set(draftKey, { start, typed: form.getValues() }));
  useEffect(() => {
    if (!draftKey) return;
    const draft = drafts.get(draftKey);
    if (draft) refill(form, draft.start as Typed, draft.typed as Typed);
    return () => keepDraft();
  }, [form, draftKey]);

  const follow = useEffectEvent(() => form.reset(saved));
  useEffect(() => {
    if (agreed) follow();
  }, [agreed]);

  if (!overtaken || agreed) return null;
  const [before, mine] = [editing.describe(start), editing.describe(typed)];
  return {
    fields: Object.entries(editing.describe(saved))
      .map(([label, theirs]) => ({
        label,
        theirs,
        mine: mine[label] === before[label] ? null : (mine[label] ?? ''),
      }))
      .filter((field) => field.mine !== null || field.theirs !== before[field.label]),
    keepMine: () => refill(form, saved, merged(start, typed, saved)),
    takeTheirs: () => form.reset(saved),
  };
}
