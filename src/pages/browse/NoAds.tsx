import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GameLink } from '#src/components/game/GameLink';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { useT } from '#src/utils/hooks/useT';
import { showTab, useAppNavigation } from '#src/utils/navigation/routes';
import type { Miss } from '#src/utils/rules/search/searchViews';
import { filtersChanged, NO_FILTERS, textChanged, type Search } from '#src/utils/state/browse';
import { useAppDispatch } from '#src/utils/state/store';
import { activeCount } from './filters';
import { missText, searchOf, wayText } from './miss';
import { WishForMiss } from './WishForMiss';

/** Why a search found nothing, and the ways on from there. */
export function NoAds({ search, miss }: { search: Search; miss?: Miss }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  function show({ text, filters }: Search): void {
    dispatch(textChanged(text));
    dispatch(filtersChanged(filters));
  }
  const reset = (): void => show({ text: '', filters: NO_FILTERS });
  const pickWish = (): void => showTab(navigation, { screen: 'Wishlist', params: { add: '' } });

  const ways = miss?.waysOn.filter(way => search.text || way.kind === 'distance') ?? [];
  const waysOn = ways.map((way, index) => (
    <Button
      key={wayText(t, way)}
      look={index === 0 ? 'primary' : 'secondary'}
      label={wayText(t, way)}
      onPress={() => show(searchOf(way, search.filters))}
    />
  ));

  if (search.text && miss) {
    return (
      <EmptyState icon="search" message={missText(t, miss, search)}>
        <Stack gap="s">
          {waysOn}
          <WishForMiss search={search} miss={miss} />
          {miss.waysOn.length === 0 && <Button look="secondary" label={t('browse.showAll')} onPress={reset} />}
          {miss.game && (
            <Row style={styles.link}>
              <GameLink gameId={miss.game.id} label={t('browse.aboutGame', { title: miss.game.title })} />
            </Row>
          )}
        </Stack>
      </EmptyState>
    );
  }
  return search.text || activeCount(search.filters) > 0 ? (
    <EmptyState icon="search" message={t('browse.noFilteredAds.any')}>
      <Stack gap="s">
        {waysOn}
        <Button look={ways.length > 0 ? 'secondary' : 'primary'} label={t('browse.resetFilters')} onPress={reset} />
      </Stack>
    </EmptyState>
  ) : (
    <EmptyState icon="tag" message={t('site.purpose')}>
      <Text tone="muted" style={styles.invitation}>
        {t('browse.nothingYet')}
      </Text>
      <Stack gap="s">
        <Button label={t('screen.Wizard')} onPress={() => navigation.navigate('Wizard')} />
        <Button look="secondary" icon="heart" label={t('browse.wishForAGame')} onPress={pickWish} />
      </Stack>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  invitation: { textAlign: 'center', maxWidth: 320 },
  link: { justifyContent: 'center' },
});
