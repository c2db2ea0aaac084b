import { useEffect, useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { SearchField } from '#src/components/form/Field';
import { Button } from '#src/components/ui/Button';
import { Stack } from '#src/components/ui/Layout';
import { whenSearchIsHandedOver } from '#src/utils/device/servedPage';
import { useT } from '#src/utils/hooks/useT';
import { textChanged } from '#src/utils/state/browse';
import { useAppDispatch, useAppSelector, useIsOffline } from '#src/utils/state/store';
import { dotted } from '#src/utils/text/isolate';
import { activeCount } from './filters';

/** The search field and the way to the filters, for a row. */
export function SearchBar({ text, onFilter }: { text: string; onFilter: () => void }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const filterCount = useAppSelector(state => activeCount(state.browse.filters));
  const field = useRef<TextInput>(null);
  useEffect(
    () =>
      whenSearchIsHandedOver(typed => {
        dispatch(textChanged(typed));
        field.current?.focus();
      }),
    [dispatch],
  );
  return (
    <>
      <Stack fill>
        <SearchField
          ref={field}
          label={t('browse.search')}
          value={text}
          readOnly={isOffline}
          onChangeText={typed => dispatch(textChanged(typed))}
        />
      </Stack>
      <Button
        look={filterCount ? 'primary' : 'secondary'}
        icon="sliders"
        label={dotted(t('browse.filters'), filterCount)}
        disabled={isOffline}
        onPress={onFilter}
      />
    </>
  );
}
