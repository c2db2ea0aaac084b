import type { ReactNode } from 'react';
import { ContentFields } from '../../components/adForm/ContentFields';
import type { FormProps } from '../../components/adForm/formProps';
import { GameFields } from '../../components/adForm/GameFields';
import { Button } from '../../components/Button';
import { BottomBar, FormScroll } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';

/** What few rows need, and so has no place on the list: photos, a description, another platform, an edition. */
export function DetailsSheet({ onClose, ...fields }: FormProps & { onClose: () => void }): ReactNode {
  return (
    <Sheet tall title="Your copy" onClose={onClose}>
      <FormScroll>
        <GameFields {...fields} />
        <ContentFields {...fields} />
      </FormScroll>
      <BottomBar>
        <Button label="Done" onPress={onClose} />
      </BottomBar>
    </Sheet>
  );
}
