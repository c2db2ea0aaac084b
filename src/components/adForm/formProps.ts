import type { FieldErrors } from '../../utils/rules/fields';
import type { AdForm } from '../../utils/state/drafts';

export interface FormProps {
  draftId: string;
  form: AdForm;
  errors: FieldErrors;
  onChange: (changes: Partial<AdForm> | ((latest: AdForm) => Partial<AdForm>)) => void;
}
