import { sectionErrors, type Section } from '#src/utils/drafts/adForm';
import { fieldsOf } from '#src/utils/drafts/draftMerge';
import type { AdForm } from '#src/utils/drafts/drafts';
import type { FieldErrors } from '#src/utils/rules/core/fields';
import type { Translator } from '#src/utils/text/translator';

function errorsIn(t: Translator, sections: Section[], form: AdForm, isUploading: boolean): FieldErrors {
  return Object.assign({}, ...sections.map(section => sectionErrors(t, section, form, isUploading)));
}

export function rowErrors(t: Translator, form: AdForm, isUploading: boolean): FieldErrors {
  return errorsIn(t, ['game', 'condition', 'price', 'content'], form, isUploading);
}

export function termErrors(t: Translator, form: AdForm): FieldErrors {
  return errorsIn(t, ['handover', 'exchange'], form, false);
}

/** What all the rows of a shelf have in common. */
export function termsOf(form: AdForm): Partial<AdForm> {
  return { ...fieldsOf('handover', form), ...fieldsOf('place', form), ...fieldsOf('exchange', form) };
}

export function hasAny(errors: FieldErrors): boolean {
  return Object.keys(errors).length > 0;
}
