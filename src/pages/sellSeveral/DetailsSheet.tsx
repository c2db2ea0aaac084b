import type { ReactNode } from 'react';
import { ContentFields } from '#src/components/adForm/ContentFields';
import type { FormProps } from '#src/components/adForm/formProps';
import { GameFields } from '#src/components/adForm/GameFields';
import { Button } from '#src/components/ui/Button';
import { BottomBar, FormScroll } from '#src/components/ui/Layout';
import { Sheet } from '#src/components/ui/Sheet';
import { useT } from '#src/utils/hooks/useT';

/** What few rows need, and so has no place on the list: photos, a description, another platform, an edition. */
export function DetailsSheet({ onClose, ...fields }: FormProps & { onClose: () => void }): ReactNode {
  const t = useT();
  return (
    <Sheet tall title={t('sellSeveralPage.yourCopy')} onClose={onClose}>
      <FormScroll>
        <GameFields {...fields} />
        <ContentFields {...fields} />
      </FormScroll>
      <BottomBar>
        <Button label={t('ui.done')} onPress={onClose} />
      </BottomBar>
    </Sheet>
  );
}
