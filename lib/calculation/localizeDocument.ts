import type { DecimalSeparator } from '../units/numberLocale';
import { localizeNumberText } from '../units/quantity';
import type { FieldOwner, SystemDocument } from './document';
import type { Fields } from './fields';

/** The same numbers, written for a phone with another decimal separator. */
export function localizeDocument(
  document: SystemDocument,
  decimalSeparator: DecimalSeparator,
): SystemDocument {
  if (document.decimalSeparator === decimalSeparator) return document;

  function localizeOwner<Owner extends FieldOwner>(owner: Owner): Owner {
    const fields: Fields = Object.fromEntries(
      Object.entries(owner.fields).map(([name, quantity]) => [
        name,
        quantity && {
          ...quantity,
          text: localizeNumberText(quantity.text, document.decimalSeparator, decimalSeparator),
        },
      ]),
    );
    return { ...owner, fields };
  }

  return {
    ...document,
    decimalSeparator,
    system: localizeOwner(document.system),
    pipes: document.pipes.map(localizeOwner),
    devices: document.devices.map(localizeOwner),
    outlets: document.outlets.map(localizeOwner),
  };
}
