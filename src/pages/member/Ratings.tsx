import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { Row, Stack } from '../../components/Layout';
import { PagedList, type PagedQuery } from '../../components/PagedList';
import { Sheet } from '../../components/Sheet';
import { Spinner } from '../../components/Spinner';
import { Heading } from '../../components/Text';
import type { Member, Rating } from '../../utils/rules/memberViews';
import { RADIUS, SPACE } from '../../utils/theme/tokens';
import { themed, useIsWide } from '../../utils/theme/useTheme';
import { RatingRow } from './RatingRow';

/** The latest few, which leave the ads in view, and all of them in a sheet. */
export function Ratings({ member, query }: { member: Member; query: PagedQuery<Rating> }): ReactNode {
  const { panel } = usePanelStyles();
  const isWide = useIsWide();
  const [isOpen, setOpen] = useState(false);
  const firstPage = query.currentData?.pages[0].items;
  const latest = firstPage?.slice(0, isWide ? 3 : 2);
  const hasMore = firstPage?.length !== latest?.length;

  return (
    <Stack gap="s">
      <Row>
        <Stack fill>
          <Heading>Ratings</Heading>
        </Stack>
        {hasMore && <Button look="quiet" label="Show all ratings" onPress={() => setOpen(true)} />}
      </Row>
      {latest ? (
        <Stack gap={isWide ? 'xl' : 's'} style={isWide && styles.columns}>
          {latest.map(rating => (
            <Stack key={rating.id} fill={isWide} style={panel}>
              <RatingRow rating={rating} />
            </Stack>
          ))}
        </Stack>
      ) : query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <Spinner />
      )}
      {isOpen && (
        <Sheet tall title={`Ratings of ${member.displayName}`} onClose={() => setOpen(false)}>
          <PagedList
            query={query}
            renderItem={({ item }) => (
              <View style={styles.listed}>
                <RatingRow rating={item} />
              </View>
            )}
            empty={<EmptyState icon="thumbs-up" message="No ratings yet" />}
          />
        </Sheet>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  listed: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
});

const usePanelStyles = themed(colors => ({
  panel: { padding: SPACE.l, paddingTop: SPACE.xs, borderRadius: RADIUS.sheet, backgroundColor: colors.surface },
}));
