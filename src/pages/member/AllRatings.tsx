import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { PagedList, type PagedQuery } from '../../components/PagedList';
import { Sheet } from '../../components/Sheet';
import type { Rating } from '../../utils/rules/memberViews';
import { SPACE } from '../../utils/theme/tokens';
import { RatingRow } from './RatingRow';

interface Props {
  name: string;
  query: PagedQuery<Rating>;
  onClose: () => void;
}

export function AllRatings({ name, query, onClose }: Props): ReactNode {
  return (
    <Sheet tall title={`Ratings of ${name}`} onClose={onClose}>
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <RatingRow rating={item} />
          </View>
        )}
        empty={<EmptyState icon="thumbs-up" message="No ratings yet" />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s } });
