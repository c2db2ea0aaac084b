import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TextField } from '#src/components/form/Field';
import { Button } from '#src/components/ui/Button';
import { BottomBar, FormScroll, Row } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { useResolveListMutation } from '#src/utils/api/catalogue';
import { pickTextFile } from '#src/utils/device/textFile';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import { fieldErrors } from '#src/utils/rules/core/fields';
import { pastedList } from '#src/utils/rules/list/listInput';
import type { ResolvedList } from '#src/utils/rules/list/listViews';

export interface ListTaker {
  /** How many copies there is room for. */
  limit: number;
  onList: (list: ResolvedList) => void;
}

/** Takes a list as text or as a file. One that it starts with is read at once. */
export function PasteForm({
  startText,
  limit,
  onList,
  onBack,
}: ListTaker & { startText: string; onBack: () => void }): ReactNode {
  const t = useT();
  const [text, setText] = useState(startText);
  const [resolveList] = useResolveListMutation();
  const { busy, errors, failure, submit } = useSubmit({ text });

  const read = (listed: () => Promise<string | null>): void =>
    submit(async () => {
      const given = await listed();
      if (given === null) return;
      const { data, error } = pastedList.safeParse({ text: given, limit });
      if (!data) return fieldErrors(t, error);
      const list = await resolveList(data).unwrap();
      if (list.items.length === 0) return { text: t('picker.noGameInList') };
      onList(list);
    });
  const readTyped = (): void => read(async () => text);
  const start = useEffectEvent(() => startText && readTyped());
  useEffect(() => void start(), []);

  return (
    <>
      <FormScroll>
        <TextField
          multiline
          autoCorrect={false}
          autoFocus={!startText}
          label={t('picker.yourList')}
          hint={t('picker.listHint')}
          value={text}
          error={errors.text}
          onChangeText={setText}
          style={styles.list}
        />
        <Button look="secondary" icon="file-text" label={t('picker.chooseFile')} onPress={() => read(pickTextFile)} />
      </FormScroll>
      <BottomBar>
        <Notice isError>{failure}</Notice>
        <Row>
          <Button look="secondary" label={t('ui.back')} onPress={onBack} />
          <Button grow label={t('picker.readList')} busy={busy} onPress={readTyped} />
        </Row>
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({ list: { height: 200 } });
