import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { GamePicker } from '../../components/GamePicker';
import { BottomBar, FormScroll, Row, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { toast } from '../../utils/device/toast';
import { showTab, useAppNavigation } from '../../utils/navigation/routes';
import type { Draft } from '../../utils/state/drafts';
import { useIsOffline } from '../../utils/state/store';
import { SPACE } from '../../utils/theme/tokens';
import { column } from '../../utils/theme/useTheme';
import { StepBar } from './StepBar';
import { STEPS } from './steps/steps';
import { useWizard } from './useWizard';

export function Wizard({ start }: { start: Draft }): ReactNode {
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const { adId } = start;
  const { step, failure, isPublishing, isUploading, goTo, publish, ...stepProps } = useWizard(start, () => {
    toast(adId ? 'Changes saved' : 'Your ad is live');
    if (adId) navigation.popTo('Ad', { id: adId });
    else showTab(navigation, { screen: 'MyAds', params: { tab: 'active' } });
  });
  const { form, onChange } = stepProps;
  const { Fields } = STEPS[step];
  const isLast = step === STEPS.length - 1;

  const stepBar = <StepBar step={step} onGo={goTo} />;

  if (!form.game) {
    return (
      <Stack fill style={column('form')}>
        <View style={styles.abovePicker}>{stepBar}</View>
        <GamePicker initialPlatform={form.platformId} onPick={(game, platformId) => onChange({ game, platformId })} />
      </Stack>
    );
  }
  return (
    <>
      {/* The step bar scrolls away with the fields, to leave them room above a keyboard. */}
      <FormScroll key={step}>
        {stepBar}
        <Fields {...stepProps} />
      </FormScroll>
      <BottomBar>
        {isOffline && <Notice icon="wifi-off">You’re offline. Your draft is saved on this device.</Notice>}
        <Notice isError>{failure}</Notice>
        <Row>
          {step > 0 && <Button look="secondary" label="Back" onPress={() => goTo(step - 1)} />}
          {isLast ? (
            <Button
              grow
              label={isUploading ? 'Uploading photos…' : adId ? 'Save changes' : 'Publish'}
              busy={isPublishing}
              disabled={isOffline || isUploading}
              onPress={publish}
            />
          ) : (
            <Button grow label="Next" onPress={() => goTo(step + 1)} />
          )}
        </Row>
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({ abovePicker: { padding: SPACE.l, paddingBottom: SPACE.s } });
