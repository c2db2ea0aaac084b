import type { ReactNode } from 'react';
import type { PagedQuery } from '#src/components/list/PagedList';
import { Button } from '#src/components/ui/Button';
import { ErrorState } from '#src/components/ui/EmptyState';
import { Row, Stack } from '#src/components/ui/Layout';
import { Spinner } from '#src/components/ui/Spinner';
import { Heading } from '#src/components/ui/Text';
import { useT } from '#src/utils/hooks/useT';
import type { Rating } from '#src/utils/rules/member/memberViews';
import { RADIUS, SPACE } from '#src/utils/theme/tokens';
import { themed, useIsWide } from '#src/utils/theme/useTheme';
import { RatingRow } from './RatingRow';

interface Props {
  query: PagedQuery<Rating>;
  total: number;
  onShowAll: () => void;
}

/** Few enough to leave the ads in view. */
export function LatestRatings({ query, total, onShowAll }: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  const isWide = useIsWide();
  const shown = isWide ? 3 : 2;
  const latest = query.currentData?.pages[0].items.slice(0, shown);

  return (
    <Stack gap="s">
      <Row>
        <Stack fill>
          <Heading>{t('memberPage.ratings')}</Heading>
        </Stack>
        {total > shown && <Button look="quiet" label={t('memberPage.allRatings')} onPress={onShowAll} />}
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
