import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ErrorState } from '../../components/EmptyState';
import { Stack } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { TopNavigation } from '../../components/TabBar';
import { Text } from '../../components/Text';
import { useLegalPageQuery } from '../../utils/api/legal';
import type { StackParams } from '../../utils/navigation/routes';
import { LEGAL_PAGES, type LegalScreen } from '../../utils/rules/legalViews';
import { SPACE } from '../../utils/theme/tokens';
import { column } from '../../utils/theme/useTheme';
import { PageBlock } from './PageBlock';

export function LegalPage({ route }: StackScreenProps<StackParams, LegalScreen>): ReactNode {
  const { data: page, error, isFetching, refetch } = useLegalPageQuery(LEGAL_PAGES[route.name]);
  return (
    <>
      <TopNavigation />
      <Screen title={route.name} leave="back" width="form">
        {page ? (
          // A page may have no link to focus, and must still scroll by keyboard.
          <ScrollView tabIndex={0}>
            <Stack gap="m" style={styles.page}>
              {page.blocks.map((block, index) => (
                <PageBlock key={index} {...block} />
              ))}
              <Text selectable size="small" tone="muted">{`Version ${page.version}`}</Text>
            </Stack>
          </ScrollView>
        ) : error && !isFetching ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <Spinner />
        )}
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({ page: { ...column('form'), padding: SPACE.l, paddingBottom: SPACE.xxl } });
