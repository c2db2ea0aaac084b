import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { Screen } from '#src/components/shell/Screen';
import { TopNavigation } from '#src/components/shell/TabBar';
import { ErrorState } from '#src/components/ui/EmptyState';
import { Spinner } from '#src/components/ui/Spinner';
import { useLegalPageQuery } from '#src/utils/api/legal';
import { useT } from '#src/utils/hooks/useT';
import type { StackParams } from '#src/utils/navigation/routes';
import { LEGAL_PAGES, type LegalScreen } from '#src/utils/rules/core/legalViews';
import { PageText } from './PageText';

export function LegalPage({ route }: StackScreenProps<StackParams, LegalScreen>): ReactNode {
  const t = useT();
  const { data: page, error, isFetching, refetch } = useLegalPageQuery(LEGAL_PAGES[route.name]);
  return (
    <>
      <TopNavigation />
      <Screen title={t(`screen.${route.name}`)} leave="back" width="form">
        {page ? (
          <PageText page={page} />
        ) : error && !isFetching ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <Spinner />
        )}
      </Screen>
    </>
  );
}
