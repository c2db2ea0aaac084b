import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '#src/components/ui/Button';
import { Row } from '#src/components/ui/Layout';
import { PageLink } from '#src/components/ui/PageLink';
import { useModerationLogInfiniteQuery } from '#src/utils/api/moderation';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { useOnReturn } from '#src/utils/navigation/useOnReturn';
import { casePath } from '#src/utils/rules/core/pagePaths';
import type { LogEntry } from '#src/utils/rules/moderation/moderationViews';
import { SPACE } from '#src/utils/theme/tokens';
import { LogLine } from './LogLine';
import { Queue } from './Queue';
import { undoing, type Ruling } from './rulings';
import { useRulingSheet } from './useRulingSheet';

export function LogList(): ReactNode {
  const t = useT();
  const query = useModerationLogInfiniteQuery();
  const { ask, sheet } = useRulingSheet();
  useOnReturn(query.refetch);
  return (
    <>
      <Queue query={query} empty={{ icon: 'list', message: t('moderationPage.emptyLog') }}>
        {entry => <LogRow entry={entry} onUndo={ask} />}
      </Queue>
      {sheet}
    </>
  );
}

function LogRow({ entry, onUndo }: { entry: LogEntry; onUndo: (ruling: Ruling) => void }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const { reportId: id, title, memberName } = entry;
  const undo = undoing(t, entry);
  const line = <LogLine entry={entry} />;
  return (
    <Row>
      {id ? (
        <PageLink path={casePath(id)} onOpen={() => navigation.navigate('Case', { id })} style={styles.line}>
          {line}
        </PageLink>
      ) : (
        <View style={styles.line}>{line}</View>
      )}
      {undo && (
        <Button
          look="secondary"
          label={undo.label}
          aria-label={`${undo.label}: ${title ?? memberName}`}
          onPress={() => onUndo(undo)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ line: { flex: 1, paddingVertical: SPACE.s } });
