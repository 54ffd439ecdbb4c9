/** Text on the baseline. A variable is set in italics. */
export interface Atom {
  kind: 'variable' | 'constant' | 'operator';
  text: string;
  subscript?: string;
  superscript?: string;
}

/** The renderers align a fraction's bar on the assumption that `numerator` holds no fraction. */
export interface Fraction {
  kind: 'fraction';
  numerator: Atom[];
  denominator: Term[];
}

/** Terms between brackets that are as tall as one fraction. */
export interface Group {
  kind: 'group';
  bracket: 'round' | 'square';
  terms: Term[];
  superscript?: string;
}

export type Term = Atom | Fraction | Group;

type Scripts = Pick<Atom, 'subscript' | 'superscript'>;

export function createVariable(text: string, scripts?: Scripts): Atom {
  return { kind: 'variable', text, ...scripts };
}

export function createConstant(text: string, scripts?: Scripts): Atom {
  return { kind: 'constant', text, ...scripts };
}

export function createOperator(text: string): Atom {
  return { kind: 'operator', text };
}

export function createFraction(numerator: Atom[], denominator: Term[]): Fraction {
  return { kind: 'fraction', numerator, denominator };
}

export function createGroup(bracket: Group['bracket'], terms: Term[], superscript?: string): Group {
  return { kind: 'group', bracket, terms, superscript };
}

export function raiseToPower(base: Atom, superscript: string): Atom {
  return { ...base, superscript };
}

export function hasFraction(term: Term): boolean {
  return term.kind === 'fraction' || (term.kind === 'group' && term.terms.some(hasFraction));
}

/** Every atom of `terms`, in reading order. */
export function listAtoms(terms: readonly Term[]): Atom[] {
  return terms.flatMap((term) => {
    if (term.kind === 'fraction') return listAtoms([...term.numerator, ...term.denominator]);
    return term.kind === 'group' ? listAtoms(term.terms) : term;
  });
}
