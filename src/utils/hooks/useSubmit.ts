import { useRef, useState } from 'react';
import { apiError } from '#src/utils/api/http';
import type { FieldErrors } from '#src/utils/rules/core/fields';
import { useRevealErrors } from './revealErrors';
import { useT } from './useT';

export interface Submission {
  busy: boolean;
  errors: FieldErrors;
  /** A failure that belongs to none of the form's fields. */
  failure: string | null;
  /** For beside the button of a form so long that a field's error can be out of view. */
  summary: string | null;
  /** Runs the work once at a time. It may return field errors, or throw the server's refusal. */
  submit: (work: () => Promise<FieldErrors | void>) => void;
  clear: () => void;
}

/** `values` has the form's fields by name. A field's error lasts until that field changes, any other until one does. */
export function useSubmit(values: Record<string, unknown> = {}): Submission {
  const t = useT();
  const running = useRef(false);
  const revealErrors = useRevealErrors();
  const [busy, setBusy] = useState(false);
  const [refused, setRefused] = useState<{ errors: FieldErrors; values: typeof values }>({ errors: {}, values });
  const setErrors = (errors: FieldErrors): void => setRefused({ errors, values });

  async function run(work: () => Promise<FieldErrors | void>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      setErrors((await work()) ?? {});
    } catch (error) {
      const { message, fields } = apiError(error);
      setErrors(Object.keys(fields).length > 0 ? fields : { '': message });
    }
    running.current = false;
    setBusy(false);
    revealErrors();
  }

  const changed = Object.keys(values).filter(name => values[name] !== refused.values[name]);
  const stands = (name: string): boolean => (name in values ? !changed.includes(name) : changed.length === 0);
  const errors = Object.fromEntries(Object.entries(refused.errors).filter(([name]) => stands(name)));
  const failure = Object.entries(errors).find(([name]) => !(name in values))?.[1] ?? null;
  const summary = failure ?? (Object.keys(errors).length > 0 ? t('ui.fieldAbove') : null);
  return { busy, errors, failure, summary, submit: work => void run(work), clear: () => setErrors({}) };
}
