import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList, type PagedQuery } from '#src/components/list/PagedList';
import { EmptyState } from '#src/components/ui/EmptyState';
import { Sheet } from '#src/components/ui/Sheet';
import { useT } from '#src/utils/hooks/useT';
import type { Rating } from '#src/utils/rules/member/memberViews';
import { SPACE } from '#src/utils/theme/tokens';
import { RatingRow } from './RatingRow';

interface Props {
  name: string;
  query: PagedQuery<Rating>;
  onClose: () => void;
}

export function AllRatings({ name, query, onClose }: Props): ReactNode {
  const t = useT();
  return (
    <Sheet tall title={t('memberPage.ratingsOf', { name })} onClose={onClose}>
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <RatingRow rating={item} />
          </View>
        )}
        empty={<EmptyState icon="thumbs-up" message={t('member.noRatings')} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s } });
