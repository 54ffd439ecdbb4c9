import * as v from 'valibot';

export const preparerSchema = v.object({
  name: v.string(),
  company: v.string(),
  licenseNumber: v.string(),
});

/** The "Prepared by" details of a PDF. */
export type Preparer = v.InferOutput<typeof preparerSchema>;

export function isPreparerBlank({ name, company, licenseNumber }: Preparer): boolean {
  return (name + company + licenseNumber).trim() === '';
}
