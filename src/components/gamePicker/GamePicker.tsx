import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Chip, ChipStrip, MoreChip } from '#src/components/form/Chips';
import { SearchField } from '#src/components/form/Field';
import { AllPlatforms } from '#src/components/game/PlatformChips';
import { shortlistWith } from '#src/components/game/platformGroups';
import { Button } from '#src/components/ui/Button';
import { FormScroll, Stack } from '#src/components/ui/Layout';
import { useGamesInfiniteQuery } from '#src/utils/api/catalogue';
import { usePastedLines } from '#src/utils/device/pastedLines';
import { namedGame, type NamedGame } from '#src/utils/format/namedGame';
import { useDebounced } from '#src/utils/hooks/useDebounced';
import { useT } from '#src/utils/hooks/useT';
import { useStepBack } from '#src/utils/navigation/useStepBack';
import { platformName, type PlatformId } from '#src/utils/rules/game/platforms';
import { SPACE } from '#src/utils/theme/tokens';
import { GameResults } from './GameResults';
import { AnywayForm, RequestForm } from './MissingGameForms';
import { NotInList } from './NotInList';
import { PasteForm, type ListTaker } from './PasteForm';
import type { OnPick, Purpose } from './purposes';

export interface PickerHandle {
  /** Empties the field and puts the cursor in it, for a caller that keeps the picker open. */
  startOver: () => void;
}

interface Props {
  /** Without one, there is no way on for a game that the catalogue lacks. */
  purpose?: Purpose;
  /** That of the member's last ad. It narrows the list only until they type, so it never hides a game. */
  usualPlatform?: PlatformId | null;
  startText?: string;
  onPick: OnPick;
  /** With it, the picker also takes a whole list. */
  list?: ListTaker;
  ref?: Ref<PickerHandle>;
}

export function GamePicker({ purpose, usualPlatform, startText = '', onPick, list, ref }: Props): ReactNode {
  const t = useT();
  const [text, setText] = useState(startText);
  const [chosen, setChosen] = useState<PlatformId | 'all'>();
  const [showsPlatforms, setShowsPlatforms] = useState(false);
  const [form, setForm] = useState<'request' | 'anyway' | null>(null);
  const [pasted, setPasted] = useState<string | null>(null);
  const [requested, setRequested] = useState<NamedGame | null>(null);
  const q = useDebounced(text.trim());
  const filter = chosen === 'all' ? undefined : chosen;
  const platform = chosen || q ? filter : (usualPlatform ?? undefined);
  // A platform that is not in view at the start of the strip is put there.
  const [leading, setLeading] = useState(usualPlatform ? [usualPlatform] : []);
  const page = useGamesInfiniteQuery({ q, platform }).currentData?.pages[0];
  const typed = namedGame(
    text,
    filter,
    page?.items.map(game => game.title),
  );
  const field = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({
    startOver() {
      search('', chosen);
      setForm(null);
      field.current?.focus();
    },
  }));

  const typing = usePastedLines(field, next => search(next, chosen), list && setPasted);
  function leaveForm(): void {
    setForm(null);
    setPasted(null);
  }
  useStepBack(form || pasted !== null ? leaveForm : null);

  function search(newText: string, newChoice: typeof chosen): void {
    setText(newText);
    setChosen(newChoice);
    setShowsPlatforms(false);
    setRequested(null);
  }
  function chooseFromAll(id: PlatformId): void {
    setLeading([id]);
    search(text, id);
  }
  function showThanks(game: NamedGame): void {
    setRequested(game);
    setForm(null);
  }

  if (list && pasted !== null) return <PasteForm {...list} startText={pasted} onBack={leaveForm} />;
  if (form && purpose) {
    return form === 'request' ? (
      <RequestForm start={typed} onRequested={showThanks} onBack={leaveForm} />
    ) : (
      <AnywayForm start={typed} purpose={purpose} onPick={onPick} onBack={leaveForm} />
    );
  }
  return (
    <Stack fill gap="xs">
      <View style={styles.search}>
        <SearchField ref={field} label={t('picker.search')} autoFocus value={text} {...typing} />
      </View>
      {showsPlatforms ? (
        <FormScroll>
          <Button look="secondary" label={t('picker.allPlatforms')} onPress={() => search(text, 'all')} />
          <AllPlatforms role="checkbox" chosen={platform ? [platform] : []} onPress={chooseFromAll} />
        </FormScroll>
      ) : (
        <>
          <ChipStrip>
            <Chip label={t('picker.all')} isOn={!platform} onPress={() => search(text, 'all')} />
            {[...new Set([...leading, ...shortlistWith([])])].map(id => (
              <Chip
                key={id}
                label={platformName(t, id)}
                isOn={id === platform}
                onPress={() => search(text, id === platform ? 'all' : id)}
              />
            ))}
            <MoreChip label={t('game.morePlatforms')} onPress={() => setShowsPlatforms(true)} />
          </ChipStrip>
          <GameResults
            q={q}
            platform={platform}
            likelyPlatform={chosen ? undefined : usualPlatform}
            onPick={onPick}
            setText={setText}
            setPlatform={setChosen}
          />
          {purpose && (
            <NotInList
              purpose={purpose}
              // Text that finds games is likely the start of a title, so it is checked in the form first.
              ready={page?.items.length === 0 && q !== '' && typed.title === q ? typed : null}
              requested={requested}
              onRequested={showThanks}
              onOpen={setForm}
              onPaste={list && text === '' ? () => setPasted('') : undefined}
            />
          )}
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACE.l, paddingTop: SPACE.s } });
