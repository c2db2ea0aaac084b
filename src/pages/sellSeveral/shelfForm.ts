import { sectionErrors, type Section } from '#src/utils/drafts/adForm';
import type { AdForm } from '#src/utils/drafts/drafts';
import type { FieldErrors } from '#src/utils/rules/core/fields';
import type { Translator } from '#src/utils/text/translator';

function errorsIn(t: Translator, sections: Section[], form: AdForm, isUploading: boolean): FieldErrors {
  return Object.assign({}, ...sections.map(section => sectionErrors(t, section, form, isUploading)));
}

export function rowErrors(t: Translator, form: AdForm, isUploading: boolean): FieldErrors {
  return errorsIn(t, ['game', 'condition', 'price', 'exchange', 'content'], form, isUploading);
}

export function termErrors(t: Translator, form: AdForm): FieldErrors {
  return errorsIn(t, ['handover'], form, false);
}

export function hasAny(errors: FieldErrors): boolean {
  return Object.keys(errors).length > 0;
}
