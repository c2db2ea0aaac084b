import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PagedList, type PagedQuery } from '#src/components/list/PagedList';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import type { IconName } from '#src/components/ui/Icon';
import { useT } from '#src/utils/hooks/useT';
import { SPACE } from '#src/utils/theme/tokens';
import { column, themed } from '#src/utils/theme/useTheme';

interface Props<Item> {
  query: PagedQuery<Item>;
  empty: { icon: IconName; message: string };
  children: (item: Item) => ReactNode;
}

/** Ruled rows, which fit more on a screen than cards. It is never polled, so no row moves under a finger. */
export function Queue<Item extends { id: string }>({ query, empty, children }: Props<Item>): ReactNode {
  const t = useT();
  const styles = useStyles();
  return (
    <PagedList
      query={query}
      initialNumToRender={16}
      renderItem={({ item }) => <View style={styles.row}>{children(item)}</View>}
      contentContainerStyle={styles.list}
      empty={
        <EmptyState {...empty}>
          <Button
            look="secondary"
            label={t('moderationPage.checkAgain')}
            busy={query.isFetching}
            onPress={() => query.refetch()}
          />
        </EmptyState>
      }
    />
  );
}

const useStyles = themed(colors => ({
  list: { ...column('page'), paddingHorizontal: SPACE.l },
  row: { borderBottomWidth: 1, borderColor: colors.fill },
}));
