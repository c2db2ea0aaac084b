import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Screen } from '#src/components/shell/Screen';
import { TopNavigation } from '#src/components/shell/TabBar';
import { ErrorState } from '#src/components/ui/EmptyState';
import { Stack } from '#src/components/ui/Layout';
import { Spinner } from '#src/components/ui/Spinner';
import { Text } from '#src/components/ui/Text';
import { useLegalPageQuery } from '#src/utils/api/legal';
import type { StackParams } from '#src/utils/navigation/routes';
import { LEGAL_PAGES, type LegalScreen } from '#src/utils/rules/core/legalViews';
import { SPACE } from '#src/utils/theme/tokens';
import { column } from '#src/utils/theme/useTheme';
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
