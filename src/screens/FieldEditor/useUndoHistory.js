import { useState } from 'react';

/** `pushValue` starts an undoable step; `replaceValue` continues it, as a drag does. */
export function useUndoHistory(initialValue) {
  const [values, setValues] = useState([initialValue]);
  return {
    value: values.at(-1),
    canUndo: values.length > 1,
    pushValue: value => setValues(previousValues => [...previousValues, value]),
    replaceValue: value =>
      setValues(previousValues => [...previousValues.slice(0, -1), value]),
    undoChange: () => setValues(values.slice(0, -1)),
  };
}
