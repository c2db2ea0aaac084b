import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '#src/components/ui/Button';
import { useFollow } from '#src/components/wishlist/useFollow';
import { useSavedSearchesQuery, useSaveSearchMutation } from '#src/utils/api/saved';
import { useT } from '#src/utils/hooks/useT';
import { showTab, useAppNavigation } from '#src/utils/navigation/routes';
import { isSameSearch, searchToSave } from '#src/utils/rules/search/savedSearch';
import type { Search, ViewerLocation } from '#src/utils/state/browse';
import { useUser } from '#src/utils/state/store';
import { searchParams } from './filters';

export function SaveSearch({ search, location }: { search: Search; location: ViewerLocation | null }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const [saveSearch] = useSaveSearchMutation();
  const { follow, busy, sheet } = useFollow(t('browse.saveSearch'), t('browse.signInToSave'));
  const { currentData } = useSavedSearchesQuery(undefined, { skip: !useUser() });
  const { data: terms } = searchToSave.safeParse({
    ...searchParams(search.text, search.filters, location),
    label: location?.label,
  });
  if (!terms) return null;

  const isSaved = currentData?.items.some(saved => isSameSearch(saved, terms));
  return (
    <>
      <Button
        look={isSaved ? 'muted' : 'quiet'}
        icon={isSaved ? 'check' : 'bell'}
        label={t(isSaved ? 'browse.searchIsSaved' : 'browse.saveSearch')}
        busy={busy}
        onPress={() =>
          isSaved ? showTab(navigation, { screen: 'Wishlist', params: {} }) : follow(() => saveSearch(terms))
        }
        style={styles.button}
      />
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: 0 } });
