import { useIsFocused } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineDraftNotice } from '#src/components/adForm/DraftSaved';
import { GamePicker } from '#src/components/gamePicker/GamePicker';
import { Button } from '#src/components/ui/Button';
import { ConfirmSheet } from '#src/components/ui/ConfirmSheet';
import { BottomBar, FormScroll, Row, Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { choosing } from '#src/utils/drafts/adForm';
import type { Draft } from '#src/utils/drafts/drafts';
import { addPasted } from '#src/utils/drafts/fillShelf';
import { useT } from '#src/utils/hooks/useT';
import { showTab, useAppNavigation } from '#src/utils/navigation/routes';
import { useStepBack } from '#src/utils/navigation/useStepBack';
import type { Ad } from '#src/utils/rules/ad/adViews';
import { LIMITS } from '#src/utils/rules/core/limits';
import type { ResolvedList } from '#src/utils/rules/list/listViews';
import { useAppDispatch, useAppSelector, useIsOffline, useUser } from '#src/utils/state/store';
import { SPACE } from '#src/utils/theme/tokens';
import { column } from '#src/utils/theme/useTheme';
import { itemNotice, offersQuestion } from './itemChange';
import { SellSeveralButton } from './SellSeveralButton';
import { StepBar } from './StepBar';
import { STEPS } from './steps/steps';
import { UnsavedChanges } from './UnsavedChanges';
import { useWizard } from './useWizard';

/** `ad` is the one being edited, as the server has it. */
export function Wizard({ start, ad }: { start: Draft; ad?: Ad }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const { adId } = start;
  const isStored = useAppSelector(state => start.id in state.drafts.byId);
  // An edit that is stored before its first change here is an earlier one.
  const [isResumed, setResumed] = useState(isStored);
  if (isResumed && !isStored) setResumed(false);
  const dispatch = useAppDispatch();
  const user = useUser();
  const isFocused = useIsFocused();
  const { step, failure, isPublishing, isDone, isUploading, offersAtStake, keepOffers, goTo, publish, ...stepProps } =
    useWizard(start, ad);
  useStepBack(step > 0 && !isPublishing ? () => goTo(step - 1) : null);
  // An answer that comes after the seller has left moves nothing.
  useEffect(() => {
    if (!isDone || !isFocused || !navigation.isFocused()) return;
    if (adId) navigation.popTo('Ad', { id: adId });
    else showTab(navigation, { screen: 'MyAds', params: { tab: 'active' } });
  }, [isDone, isFocused, adId, navigation]);
  const { form, onChange } = stepProps;
  const { Fields, section } = STEPS[step];
  const isLast = step === STEPS.length - 1;

  const stepBar = (
    <StepBar step={step} disabled={isPublishing} onGo={goTo}>
      {step === 0 && !adId && <SellSeveralButton start={start} />}
    </StepBar>
  );

  function sellPasted(list: ResolvedList): void {
    const shelfId = nanoid();
    if (user) dispatch(addPasted(shelfId, user, list));
    navigation.replace('SellSeveral', { draft: shelfId });
  }

  if (!form.game) {
    return (
      <Stack fill style={column('form')}>
        <View style={styles.abovePicker}>{stepBar}</View>
        <GamePicker
          purpose="sell"
          usualPlatform={form.platformId}
          onPick={(game, platformId) => onChange(choosing(form, game, platformId))}
          list={{ limit: LIMITS.gamesOnShelf, onList: sellPasted }}
        />
      </Stack>
    );
  }
  return (
    <>
      {/* The step bar scrolls away with the fields, to leave them room above a keyboard. */}
      <FormScroll key={step}>
        {stepBar}
        {ad && (isResumed || isLast) && <UnsavedChanges draftId={start.id} ad={ad} />}
        {ad && (section === 'game' || section === 'condition') && <Notice>{itemNotice(t, ad)}</Notice>}
        <Fields {...stepProps} />
      </FormScroll>
      <BottomBar>
        {isOffline && <OfflineDraftNotice />}
        {isLast && form.photos.some(photo => photo.refusal) && <Notice>{t('wizardPage.photosLeftOut')}</Notice>}
        <Notice isError>{failure}</Notice>
        <Row>
          {step > 0 && (
            <Button look="secondary" label={t('ui.back')} disabled={isPublishing} onPress={() => goTo(step - 1)} />
          )}
          {isLast ? (
            <Button
              grow
              label={isUploading ? t('adForm.uploading') : adId ? t('wizardPage.saveChanges') : t('wizardPage.publish')}
              busy={isPublishing}
              disabled={isOffline || isUploading}
              onPress={() => publish()}
            />
          ) : (
            <Button grow label={t('ui.next')} onPress={() => goTo(step + 1)} />
          )}
        </Row>
      </BottomBar>
      {offersAtStake > 0 && (
        <ConfirmSheet
          {...offersQuestion(t, offersAtStake)}
          onConfirm={() => void publish({ declinesOffers: true })}
          onClose={keepOffers}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ abovePicker: { padding: SPACE.l, paddingBottom: SPACE.s } });
