import { useField } from 'formik';

interface FormField<Value> {
  value: Value;
  /** The validation message, once the field has been touched or the form submitted. */
  error: string | undefined;
  setValue: (value: Value) => void;
  markTouched: () => void;
}

/** Binds a control to the Formik field `name`. The schema's messages must already be translated. */
export function useFormField<Value>(name: string): FormField<Value> {
  const [{ value }, { touched, error }, helpers] = useField<Value>(name);

  return {
    value,
    error: touched ? error : undefined,
    setValue: (nextValue) => void helpers.setValue(nextValue),
    markTouched: () => void helpers.setTouched(true),
  };
}
