import { type Section, sectionErrors } from '#src/utils/drafts/adForm';
import { fieldsOf } from '#src/utils/drafts/draftMerge';
import type { AdForm } from '#src/utils/drafts/drafts';
import type { FieldErrors } from '#src/utils/rules/core/fields';

function errorsIn(sections: Section[], form: AdForm, isUploading: boolean): FieldErrors {
  return Object.assign({}, ...sections.map(section => sectionErrors(section, form, isUploading)));
}

export function rowErrors(form: AdForm, isUploading: boolean): FieldErrors {
  return errorsIn(['game', 'condition', 'price', 'content'], form, isUploading);
}

export function termErrors(form: AdForm): FieldErrors {
  return errorsIn(['handover', 'exchange'], form, false);
}

/** What all the rows of a shelf have in common. */
export function termsOf(form: AdForm): Partial<AdForm> {
  return { ...fieldsOf('handover', form), ...fieldsOf('place', form), ...fieldsOf('exchange', form) };
}

export function hasAny(errors: FieldErrors): boolean {
  return Object.keys(errors).length > 0;
}
