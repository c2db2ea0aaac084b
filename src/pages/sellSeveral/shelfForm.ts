import type { FieldErrors } from '../../utils/rules/fields';
import { type Section, sectionErrors } from '../../utils/state/adForm';
import { fieldsOf } from '../../utils/state/draftMerge';
import type { AdForm } from '../../utils/state/drafts';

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
