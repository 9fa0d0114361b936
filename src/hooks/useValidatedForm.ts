import { joiResolver } from '@hookform/resolvers/joi';
import type Joi from 'joi';
import { useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { ApiError } from '../api/errors';

export interface Submission {
  submitForm(): void;
  isSubmitting: boolean;
  /** Why the last attempt failed, unless a field shows the reason. */
  error: unknown;
}

interface FormOptions<Values> {
  schema: Joi.ObjectSchema<Values>;
  defaultValues: DefaultValues<Values>;
  /** Receives validated, trimmed values. When it rejects, the form keeps what was typed. */
  onSubmit(values: Values): Promise<unknown>;
}

/** A form whose errors, from the schema or from the server, appear beside their fields. */
export function useValidatedForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: FormOptions<Values>): UseFormReturn<Values> & { submission: Submission } {
  const form = useForm<Values>({ resolver: joiResolver(schema), defaultValues });
  const [error, setError] = useState<unknown>(null);
  const isInFlightRef = useRef(false);

  function showFailure(failure: unknown, values: Values) {
    const fieldErrors = failure instanceof ApiError ? Object.entries(failure.fieldErrors) : [];
    const visibleErrors = fieldErrors.filter(([name]) => typeof values[name] === 'string');
    visibleErrors.forEach(([name, message]) =>
      form.setError(name as FieldPath<Values>, { message }, { shouldFocus: true }),
    );
    setError(visibleErrors.length > 0 ? null : failure);
  }

  async function submitForm() {
    if (isInFlightRef.current) {
      return;
    }
    isInFlightRef.current = true;
    setError(null);
    await form.handleSubmit(async values => {
      try {
        await onSubmit(values);
      } catch (failure) {
        showFailure(failure, values);
      }
    })();
    isInFlightRef.current = false;
  }

  return { ...form, submission: { submitForm, isSubmitting: form.formState.isSubmitting, error } };
}
