/** Writes the texts of a tapped suggestion into their fields, and clears their errors. */
export function setFieldValues(form, valuesByName) {
  for (const [name, value] of Object.entries(valuesByName)) {
    form.setValue(name, value);
    form.clearErrors(name);
  }
}
