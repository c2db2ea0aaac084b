import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/EmptyState';
import { Row, Stack } from '../../components/Layout';
import type { PagedQuery } from '../../components/PagedList';
import { Spinner } from '../../components/Spinner';
import { Heading } from '../../components/Text';
import type { Rating } from '../../utils/rules/memberViews';
import { RADIUS, SPACE } from '../../utils/theme/tokens';
import { themed, useIsWide } from '../../utils/theme/useTheme';
import { RatingRow } from './RatingRow';

interface Props {
  query: PagedQuery<Rating>;
  total: number;
  onShowAll: () => void;
}

/** Few enough to leave the ads in view. */
export function LatestRatings({ query, total, onShowAll }: Props): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const shown = isWide ? 3 : 2;
  const latest = query.currentData?.pages[0].items.slice(0, shown);

  return (
    <Stack gap="s">
      <Row>
        <Stack fill>
          <Heading>Ratings</Heading>
        </Stack>
        {total > shown && <Button look="quiet" label="Show all ratings" onPress={onShowAll} />}
      </Row>
      {latest ? (
        <Stack gap={isWide ? 'xl' : 's'} style={isWide && styles.columns}>
          {latest.map(rating => (
            <Stack key={rating.id} fill={isWide} style={styles.panel}>
              <RatingRow rating={rating} />
            </Stack>
          ))}
        </Stack>
      ) : query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <Spinner />
      )}
    </Stack>
  );
}

const useStyles = themed(colors => ({
  columns: { flexDirection: 'row' },
  panel: { padding: SPACE.l, paddingTop: SPACE.xs, borderRadius: RADIUS.sheet, backgroundColor: colors.surface },
}));
