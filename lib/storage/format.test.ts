import * as v from 'valibot';

import { decodeValue, encodeValue, type StoredFormat } from './format';

const FORMAT: StoredFormat<{ lengthIn: number }> = {
  version: 3,
  schema: v.object({ lengthIn: v.number() }),
  migrations: {
    1: (old) => ({ lengthFt: v.parse(v.object({ lengthYd: v.number() }), old).lengthYd * 3 }),
    2: (old) => ({ lengthIn: v.parse(v.object({ lengthFt: v.number() }), old).lengthFt * 12 }),
  },
};

it('writes the version of the format', () => {
  expect(encodeValue(FORMAT, { lengthIn: 5 })).toBe('{"schemaVersion":3,"lengthIn":5}');
});

it.each([
  ['{"schemaVersion":1,"lengthYd":2}', 72],
  ['{"schemaVersion":2,"lengthFt":2}', 24],
  ['{"schemaVersion":3,"lengthIn":2}', 2],
])('migrates %s to the current version', (text, lengthIn) => {
  expect(decodeValue(FORMAT, text)).toEqual({ status: 'read', value: { lengthIn } });
});

it('keeps unknown fields', () => {
  expect(decodeValue(FORMAT, '{"schemaVersion":3,"lengthIn":2,"label":"A"}')).toEqual({
    status: 'read',
    value: { lengthIn: 2, label: 'A' },
  });
});

it.each([
  [null, 'absent'],
  ['{"schemaVersion":4,"lengthIn":2}', 'newer'],
  ['', 'unreadable'],
  ['null', 'unreadable'],
  ['[]', 'unreadable'],
  ['{"schemaVersion":3,"len', 'unreadable'],
  ['{"lengthIn":2}', 'unreadable'],
  ['{"schemaVersion":0,"lengthIn":2}', 'unreadable'],
  ['{"schemaVersion":1,"lengthIn":2}', 'unreadable'],
  ['{"schemaVersion":3,"lengthIn":"2"}', 'unreadable'],
])('decodes %j as %s', (text, status) => {
  expect(decodeValue(FORMAT, text)).toEqual({ status });
});
