import type { AdForm } from '#src/utils/drafts/drafts';
import type { FieldErrors } from '#src/utils/rules/core/fields';

export interface FormProps {
  draftId: string;
  form: AdForm;
  errors: FieldErrors;
  onChange: (changes: Partial<AdForm> | ((latest: AdForm) => Partial<AdForm>)) => void;
}
