import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { showTab, useAppNavigation } from '#src/utils/navigation/routes';
import { SITE } from '#src/utils/rules/core/site';
import type { Miss } from '#src/utils/rules/search/searchViews';
import { filtersChanged, NO_FILTERS, type Search, textChanged } from '#src/utils/state/browse';
import { useAppDispatch } from '#src/utils/state/store';
import { activeCount } from './filters';
import { missText, searchOf, wayText } from './miss';
import { WishForMiss } from './WishForMiss';

/** Why a search found nothing, and the ways on from there. */
export function NoAds({ search, miss }: { search: Search; miss?: Miss }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  function show({ text, filters }: Search): void {
    dispatch(textChanged(text));
    dispatch(filtersChanged(filters));
  }
  const reset = (): void => show({ text: '', filters: NO_FILTERS });
  const pickWish = (): void => showTab(navigation, { screen: 'Wishlist', params: { add: '' } });

  if (search.text && miss) {
    return (
      <EmptyState icon="search" message={missText(miss, search)}>
        <Stack gap="s">
          {miss.waysOn.map((way, index) => (
            <Button
              key={wayText(way)}
              look={index === 0 ? 'primary' : 'secondary'}
              label={wayText(way)}
              onPress={() => show(searchOf(way, search.filters))}
            />
          ))}
          <WishForMiss search={search} miss={miss} />
          {miss.waysOn.length === 0 && <Button look="secondary" label="Show all ads" onPress={reset} />}
        </Stack>
      </EmptyState>
    );
  }
  return search.text || activeCount(search.filters) > 0 ? (
    <EmptyState icon="search" message="No ads match these filters">
      <Button label="Reset filters" onPress={reset} />
    </EmptyState>
  ) : (
    <EmptyState icon="tag" message={SITE.purpose}>
      <Text tone="muted" style={styles.invitation}>
        Nothing is for sale yet. Post the first ad, or name a game that you want and hear when it turns up.
      </Text>
      <Stack gap="s">
        <Button label="Sell a game" onPress={() => navigation.navigate('Wizard')} />
        <Button look="secondary" icon="heart" label="Wish for a game" onPress={pickWish} />
      </Stack>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ invitation: { textAlign: 'center', maxWidth: 320 } });
