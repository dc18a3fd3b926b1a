import type { FormikContextType } from 'formik';
import { useEffect } from 'react';

/**
 * Shows newer `savedValues`, which must be memoized, while the form has no edits.
 * Formik's `enableReinitialize` would discard the edits.
 */
export function useSavedValuesSync<Values>(
  { dirty, resetForm }: FormikContextType<Values>,
  savedValues: Values,
): void {
  useEffect(() => {
    if (!dirty) resetForm({ values: savedValues });
  }, [dirty, resetForm, savedValues]);
}
