import { useQrStore } from '../../stores';
import type { QrFormError } from './validateQrForm';

/** Returns the `TextField` props that bind it to one text field of the form. */
export function useFormField(field: QrFormError['field']) {
  const value = useQrStore((state) => state.form[field]);
  const error = useQrStore((state) => state.formError);
  const updateForm = useQrStore((state) => state.updateForm);
  return {
    value,
    onChangeText: (text: string) => updateForm({ [field]: text }),
    errorMessage: error?.field === field ? error.message : null,
  };
}
