import { nanoid } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import { Field, TextField } from '#src/components/form/Field';
import { Button } from '#src/components/ui/Button';
import { Row, Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { pickPhotos } from '#src/utils/device/photos';
import type { PhotoSource } from '#src/utils/device/photoTypes';
import { toastError } from '#src/utils/device/toast';
import { isPhotoAdvised, waitingText } from '#src/utils/drafts/adForm';
import type { DraftPhoto } from '#src/utils/drafts/drafts';
import { uploadPhoto } from '#src/utils/drafts/uploadPhoto';
import { useT } from '#src/utils/hooks/useT';
import { LIMITS } from '#src/utils/rules/core/limits';
import { useAppDispatch, useAppSelector } from '#src/utils/state/store';
import type { FormProps } from './formProps';
import { PhotoTile } from './PhotoTile';

export function ContentFields({ draftId, form, errors, onChange }: FormProps): ReactNode {
  const { game, photos, description } = form;
  const waiting = useAppSelector(({ drafts }) =>
    photos.find(photo => !photo.uploaded && !photo.refusal && !(photo.key in drafts.uploads)),
  );
  const t = useT();
  const dispatch = useAppDispatch();
  const room = Math.max(0, LIMITS.photosPerAd - photos.length);
  const upload = ({ key, local }: DraftPhoto): unknown => local && dispatch(uploadPhoto(draftId, key, local));

  async function add(source: PhotoSource): Promise<void> {
    const picked = await pickPhotos(source, room);
    if (picked.length > room) toastError(t('adForm.photosLeftOut', { max: LIMITS.photosPerAd }));
    const added = picked.slice(0, room).map(local => ({ key: nanoid(), local }));
    // Built on the latest list, since uploads may have finished while the picker was open.
    onChange(latest => ({ photos: [...latest.photos, ...added] }));
    added.forEach(upload);
  }
  const addFrom = (source: PhotoSource): unknown => add(source).catch((error: Error) => toastError(error.message));

  return (
    <>
      <Field
        label={t('adForm.photos', { count: photos.length, max: LIMITS.photosPerAd })}
        hint={t(game?.provisional ? 'adForm.neededPhotoHint' : 'adForm.photoHint')}
        error={errors.photos}
      >
        <Stack gap="s">
          {photos.length > 0 && (
            <Row wrap>
              {photos.map((photo, index) => (
                <PhotoTile
                  key={photo.key}
                  photo={photo}
                  number={index + 1}
                  onRetry={() => upload(photo)}
                  onRemove={() => onChange({ photos: photos.filter(other => other !== photo) })}
                />
              ))}
            </Row>
          )}
          {photos.map(
            ({ key, refusal }, index) =>
              refusal && (
                <Notice key={key} isError>
                  {t('adForm.photoRefused', { number: index + 1, reason: refusal })}
                </Notice>
              ),
          )}
          {waiting && !errors.photos && <Notice icon="upload-cloud">{waitingText(t, waiting)}</Notice>}
          {isPhotoAdvised(form) && !game?.provisional && <Notice icon="camera">{t('adForm.photoAdvice')}</Notice>}
          <Row wrap>
            <Button
              grow
              look="secondary"
              icon="camera"
              label={t('adForm.takePhoto')}
              disabled={room === 0}
              onPress={() => addFrom('camera')}
            />
            <Button
              grow
              look="secondary"
              icon="image"
              label={t('adForm.fromLibrary')}
              disabled={room === 0}
              onPress={() => addFrom('library')}
            />
          </Row>
        </Stack>
      </Field>
      <TextField
        label={t('adForm.description')}
        hint={t('adForm.descriptionHint')}
        multiline

        value={description}
        error={errors.description}
        onChangeText={text => onChange({ description: text })}
      />
    </>
  );
}
