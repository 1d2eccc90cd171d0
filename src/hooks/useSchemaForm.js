import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** A react-hook-form form that validates with the zod `schema` on save, and again on each change after that. */
export function useSchemaForm(schema, defaultValues, options) {
  return useForm({ resolver: zodResolver(schema), defaultValues, ...options });
}
