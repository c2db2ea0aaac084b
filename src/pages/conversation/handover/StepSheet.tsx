import type { ReactNode } from 'react';
import type { z } from 'zod';
import { Button } from '#src/components/ui/Button';
import { BottomBar, FormScroll } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Sheet } from '#src/components/ui/Sheet';
import { Text } from '#src/components/ui/Text';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import { fieldErrors, type FieldErrors } from '#src/utils/rules/core/fields';
import type { Offer } from '#src/utils/rules/offer/offerViews';

/** What has been typed is held by the caller, so that it outlives a closed sheet. */
export interface StepProps<Form = object> {
  offer: Offer;
  typed: Partial<Form> | undefined;
  onType: (changes: Partial<Form>) => void;
  onSend: (body: object) => Promise<void>;
  onClose: () => void;
}

interface Props extends Pick<StepProps, 'onSend' | 'onClose'> {
  title: string;
  note: string;
  sendLabel: string;
  schema: z.ZodType<object>;
  values: Record<string, unknown>;
  children: (errors: FieldErrors) => ReactNode;
}

/** A form for one step of the handover, checked by the server's own schema. */
export function StepSheet({ title, note, sendLabel, schema, values, onSend, onClose, children }: Props): ReactNode {
  const t = useT();
  const { busy, errors, summary, submit } = useSubmit(values);

  async function send(): Promise<FieldErrors | void> {
    const { data, error } = schema.safeParse(values);
    if (!data) return fieldErrors(t, error);
    await onSend(data);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <FormScroll>
        {children(errors)}
        <Text size="small" tone="muted">
          {note}
        </Text>
      </FormScroll>
      <BottomBar>
        <Notice isError>{summary}</Notice>
        <Button label={sendLabel} busy={busy} onPress={() => submit(send)} />
      </BottomBar>
    </Sheet>
  );
}
