import stringify from 'fast-json-stable-stringify';

/** Like `formState.isDirty`, without the subscription that renders the whole form on a keystroke. */
export function hasChangedValues(form) {
  return (
    stringify(form.getValues()) !== stringify(form.formState.defaultValues)
  );
}
