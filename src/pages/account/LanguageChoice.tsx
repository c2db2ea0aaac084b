import type { ReactNode } from 'react';
import { ChooseOne } from '#src/components/form/Chips';
import { Field } from '#src/components/form/Field';
import { useSaveProfileMutation } from '#src/utils/api/account';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import { languageChosen } from '#src/utils/state/language';
import { profileChanged } from '#src/utils/state/session';
import { useAppDispatch, useUser } from '#src/utils/state/store';
import { LANGUAGE_NAMES, type Language } from '#src/utils/text/catalogues';
import { firstSpoken, LANGUAGES } from '#src/utils/text/translator';

/** A member's choice is saved in their account, and so holds for their mail and their other devices too. */
export function LanguageChoice(): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const user = useUser();
  const [saveProfile] = useSaveProfileMutation();
  const { failure, submit } = useSubmit();
  const mailLanguage = user && firstSpoken([user.language]);

  const choose = (language: Language): void =>
    submit(async () => {
      if (user) dispatch(profileChanged(await saveProfile({ language }).unwrap()));
      dispatch(languageChosen(language));
    });

  return (
    <Field
      hint={
        mailLanguage && mailLanguage !== t.language && !user.isLanguageChosen
          ? t('accountPage.mailLanguage', { language: LANGUAGE_NAMES[mailLanguage] })
          : undefined
      }
    >
      <ChooseOne
        label={t('accountPage.language')}
        options={LANGUAGES}
        nameOf={language => LANGUAGE_NAMES[language]}
        value={t.language}
        error={failure ?? undefined}
        onChange={choose}
      />
    </Field>
  );
}
