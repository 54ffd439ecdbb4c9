const { format } = require('node:util');

const { afterEach, beforeEach, expect } = require('@jest/globals');

// React reports act warnings, duplicate keys and caught render errors only through the console.
// A test that expects output replaces the method with `jest.spyOn`.
let messages = [];

beforeEach(() => {
  messages = [];
  for (const level of ['error', 'warn']) {
    console[level] = (...parameters) => messages.push(`console.${level}: ${format(...parameters)}`);
  }
});

afterEach(() => {
  expect(messages).toEqual([]);
});
